import "./mockNativeModules";

import { act, render, screen } from "@testing-library/react-native";
import { registerDevMenuItems } from "expo-dev-client";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { AppRegistry } from "react-native";

import { waitUntilIdle } from "../helpers/renderApp";
import { mockCatalogAsset } from "./mockCatalogAsset";

jest.mock("expo-dev-client", () => ({ registerDevMenuItems: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

/** Evaluates the entry module at `modulePath`, and renders the component that it registers. */
async function launchEntry(modulePath) {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await mockCatalogAsset();
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent").mockReturnValue("main");
  jest.requireActual(modulePath);
  const Root = registerComponent.mock.lastCall[1]();
  await render(<Root />);
  await waitUntilIdle();
}

it("starts the production entry at onboarding, holding the splash screen until then", async () => {
  await launchEntry("../../index");

  expect(screen.getByRole("button", { name: "Find my fiber range" })).toBeOnTheScreen();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).toHaveBeenCalledTimes(1);
});

it("opens the developer menu of the phone's dev entry from the development build's", async () => {
  await launchEntry("../../dev/phone/index");
  const [[menuItem]] = registerDevMenuItems.mock.lastCall;

  await act(() => menuItem.callback());

  expect(screen.getByText("Developer menu")).toBeOnTheScreen();
});
