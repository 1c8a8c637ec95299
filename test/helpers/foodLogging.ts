import { act, screen } from "@testing-library/react-native";

import { pressButton, renderApp, typeText, waitUntilIdle } from "./renderApp";

/** Returns Today's character when it shows `progress`, such as "6.5 of 25 g". */
export function getCharacter(progress) {
  return screen.getByRole("progressbar", { name: `Mushroom: ${progress} fiber` });
}

export async function renderAddFood(options) {
  const app = await renderApp(options);
  await pressButton("Add food");
  return app;
}

export function searchFoods(query) {
  return typeText("Search foods", query);
}

export async function renderScanner(options) {
  const app = await renderAddFood({ entitlement: "pro", ...options });
  await pressButton("Scan");
  return app;
}

export async function scanBarcode(app, code, frameCount = 2) {
  await act(() => app.services.camera.scan(code, frameCount));
  await waitUntilIdle();
}
