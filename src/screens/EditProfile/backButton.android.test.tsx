import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { pressButton, typeText, waitUntilIdle } from "@test/helpers/renderApp";
import { renderSettings } from "@test/helpers/settings";

it("asks before the system's back button discards a change", async () => {
  await renderSettings();
  await pressButton("Edit profile");
  await typeText("Age", "51");

  await act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitUntilIdle();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
