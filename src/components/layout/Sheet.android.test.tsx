import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { openSheet, querySheet, waitForSheetAnimation } from "@test/helpers/gutJournal";
import { renderApp, typeText } from "@test/helpers/renderApp";

async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitForSheetAnimation();
}

beforeEach(async () => {
  await renderApp();
  await openSheet("Stool");
});

it("closes on the back button", async () => {
  await pressHardwareBack();

  expect(querySheet()).toBeNull();
});

it("asks before the back button discards a typed note", async () => {
  await typeText("Note", "after coffee");

  await pressHardwareBack();

  expect(screen.getByText("Discard your note?")).toBeOnTheScreen();
});
