import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { renderMealEditor } from "@test/helpers/meals";
import { pressButton, typeText, waitUntilIdle } from "@test/helpers/renderApp";

async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitUntilIdle();
}

beforeEach(async () => {
  await renderMealEditor();
  await typeText("Meal name", "Soup");
});

it("returns from the picker to the draft on the back button", async () => {
  await pressButton("Add ingredient");

  await pressHardwareBack();

  expect(screen.getByRole("heading", { name: "New meal" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Meal name")).toHaveDisplayValue("Soup");
});

it("asks before the back button discards the draft", async () => {
  await pressHardwareBack();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
