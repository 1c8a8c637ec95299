import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, pressButton, pressControl, renderApp, waitUntilIdle } from "./renderApp";

const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const SHEET_ANIMATION_MS = 1000;

export function querySheet() {
  return screen.queryByLabelText(/^(Stool log|Daily check-in)$/);
}

/** A sheet neither opens nor closes until it has the sizes that a phone's layout would report. */
async function emitSheetLayout() {
  const findAll = (predicate) => screen.container.queryAll(({ props }) => predicate(props));
  const [container] = findAll((props) => props.onLayout && props.pointerEvents === "box-none");
  await fireEvent(container, "layout", { nativeEvent: { layout: SCREEN_LAYOUT } });
  const handle = findAll((props) => props.onLayout).at(-1);
  await fireEvent(handle, "layout", { nativeEvent: { layout: { ...SCREEN_LAYOUT, height: 25 } } });
  const scrollView = findAll((props) => props.onContentSizeChange).at(-1);
  await fireEvent(scrollView, "contentSizeChange", SCREEN_LAYOUT.width, 600);
}

export async function waitForSheetAnimation() {
  await advanceTime(SHEET_ANIMATION_MS);
  await waitUntilIdle();
}

export async function openSheet(buttonName) {
  // Mocked native views have no node handle, and the sheet's scroll view warns without one.
  jest.spyOn(jest.requireActual("react-native"), "findNodeHandle", "get").mockReturnValue(() => 1);
  await pressButton(buttonName);
  await emitSheetLayout();
  await waitForSheetAnimation();
}

/** Presses a button that closes the sheet, and waits until it has. */
export async function submitSheet(buttonName) {
  await pressButton(buttonName);
  await waitForSheetAnimation();
}

export async function logStool(bristolType) {
  await openSheet("Stool");
  await pressControl("radio", new RegExp(`^Type ${bristolType}`));
  await submitSheet(`Save type ${bristolType}`);
}

export function getSlider(name) {
  return screen.getByRole("slider", { name });
}

/** Adjusts a slider or a chart as a screen reader does: "increment" or "decrement". */
export async function adjustSlider(name, actionName) {
  await fireEvent(getSlider(name), "accessibilityAction", { nativeEvent: { actionName } });
  await waitUntilIdle();
}

export async function renderInsights(options) {
  const app = await renderApp(options);
  await pressControl("tab", "Insights");
  return app;
}
