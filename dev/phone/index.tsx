import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createPhoneServices } from "@/services/phone/createPhoneServices";

import { createDevEnvironment } from "../menu/createDevEnvironment";
import { DevApp } from "../menu/DevApp";
import { DEFAULT_DEV_SETTINGS } from "../menu/devSettings";
import { DevMenuModal } from "./DevMenuModal";

void preventAutoHideAsync();

// `npm run dev` serves the API from the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";
const environment = createDevEnvironment(createPhoneServices(), {
  ...DEFAULT_DEV_SETTINGS,
  api: DEFAULT_DEV_SETTINGS.api.replace("127.0.0.1", metroHost),
});

registerRootComponent(() => (
  <>
    <DevApp environment={environment} />
    <DevMenuModal environment={environment} />
  </>
));
