import { TextInput } from "react-native";
import { z } from "zod";

import { createFakeCamera } from "../fakes/createFakeCamera";
import { createDevEnvironment, type DevEnvironment } from "../menu/createDevEnvironment";
import { DEFAULT_DEV_SETTINGS, type DevSettings, devSettingsSchema } from "../menu/devSettings";
import { SCENARIO_NAMES } from "../scenarios";
import { createBrowserServices } from "./services/createBrowserServices";
import { DrawnBarcode } from "./services/DrawnBarcode";

declare global {
  interface Window {
    /** The running preview, for the workbench's menu and for Playwright. */
    preview?: DevEnvironment;
  }
}

const parametersSchema = devSettingsSchema.extend({ scenario: z.enum(SCENARIO_NAMES).optional() });

/** The window that has the address bar: the workbench, when the app is in its frame. */
const addressWindow = window.frameElement ? window.parent : window;

function readParameters() {
  const parameters = new URLSearchParams(addressWindow.location.search);
  return parametersSchema.parse(Object.fromEntries(parameters));
}

/** Keeps `settings` for a reload. It drops `scenario`, so that a reload keeps the journal too. */
function writeParameters(settings: DevSettings): void {
  const url = new URL(addressWindow.location.pathname, addressWindow.location.origin);
  for (const name of devSettingsSchema.keyof().options) {
    if (settings[name] !== DEFAULT_DEV_SETTINGS[name]) {
      url.searchParams.set(name, String(settings[name]));
    }
  }
  addressWindow.history.replaceState(null, "", url);
}

/** Returns the environment that the URL describes, and starts loading its scenario. */
export function startPreview(): DevEnvironment {
  // @gorhom/bottom-sheet calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const { scenario, ...settings } = readParameters();
  const camera = createFakeCamera(settings.camera, DrawnBarcode);
  const environment = createDevEnvironment(createBrowserServices(camera), settings, camera);
  environment.subscribe(() => writeParameters(environment.getState().settings));
  if (scenario) void environment.loadScenario(scenario);
  window.preview = environment;
  return environment;
}
