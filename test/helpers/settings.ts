import { screen } from "@testing-library/react-native";

import { buildEntry } from "./builders";
import { pressButton, pressControl, renderApp } from "./renderApp";

/** Takes the options of `renderApp`. */
export async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl("tab", "Settings");
  return app;
}

export async function deleteAllData() {
  await pressButton("Delete all data");
  await pressButton("Delete everything");
}

/** Deletes an entry on Today, then returns to Settings while its Undo is still offered. */
export async function renderSettingsWithPendingUndo() {
  const app = await renderSettings({
    records: { entries: [buildEntry({ label: "Barley salad" })] },
  });
  await pressControl("tab", "Today");
  await pressButton(/^Barley salad/);
  await pressButton(/^Delete/);
  await pressControl("tab", "Settings");
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  return app;
}
