import "@test/native/mockNativeModules";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { getDefaultCameraDevice, VisionCamera } from "react-native-vision-camera";

import { camera } from "./camera";

async function renderViewfinder(device, props = {}) {
  getDefaultCameraDevice.mockImplementation(async () => {
    if (device instanceof Error) throw device;
    return device;
  });
  const handlers = { onRead: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn() };
  await render(<camera.Viewfinder isActive isTorchOn={false} {...handlers} {...props} />);
  return handlers;
}

const getCamera = () => screen.getByTestId("camera");

it.each([
  ["not-determined", "undetermined"],
  ["authorized", "granted"],
  ["denied", "denied"],
  ["restricted", "denied"],
])("reports the %s permission as %s", (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(camera.getPermission()).toBe(expected);
});

it.each([
  [true, "granted"],
  [false, "denied"],
])("reports the prompt's answer %s as %s", async (answer, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(answer);

  expect(await camera.requestPermission()).toBe(expected);
});

it("reports whether the back camera has a torch", async () => {
  const { onReady } = await renderViewfinder({ hasTorch: true });

  expect(onReady.mock.calls).toEqual([[{ hasTorch: true }]]);
});

it.each([undefined, new Error("no camera service")])("is unavailable for %s", async (device) => {
  const { onUnavailable } = await renderViewfinder(device);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId("camera")).toBeNull();
});

it("reads the product formats of its platform", async () => {
  await renderViewfinder({ hasTorch: true });

  expect(getCamera().props.outputs[0].formats).toEqual(
    Platform.OS === "ios" ? ["ean-13", "ean-8", "upc-e"] : ["ean-13", "ean-8", "upc-a", "upc-e"],
  );
});

it("reports one code for each frame that has one", async () => {
  const { onRead } = await renderViewfinder({ hasTorch: true });

  for (const codes of [[], [undefined], ["4311501062449", "04252614"]]) {
    getCamera().props.outputs[0].emitFrame(codes);
  }

  expect(onRead.mock.calls).toEqual([["4311501062449"]]);
});

it("sets the torch only while the session runs", async () => {
  await renderViewfinder({ hasTorch: true }, { isTorchOn: true });
  expect(getCamera().props.torchMode).toBeUndefined();

  await fireEvent(getCamera(), "started");
  expect(getCamera().props.torchMode).toBe("on");

  await fireEvent(getCamera(), "stopped");
  expect(getCamera().props.torchMode).toBeUndefined();
});

it("sends no torch command to a camera without one", async () => {
  await renderViewfinder({ hasTorch: false });

  await fireEvent(getCamera(), "started");

  expect(getCamera().props.torchMode).toBeUndefined();
});

it("is unavailable when the session fails to start", async () => {
  const { onUnavailable } = await renderViewfinder({ hasTorch: true });

  await fireEvent(getCamera(), "error", new Error("configuration failed"));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it("stays available after an error in a running session", async () => {
  const { onUnavailable } = await renderViewfinder({ hasTorch: true });

  await fireEvent(getCamera(), "started");
  await fireEvent(getCamera(), "error", new Error("torch refused"));

  expect(onUnavailable).not.toHaveBeenCalled();
});
