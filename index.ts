import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/App";
import { createPhoneServices } from "@/services/phone/createPhoneServices";

// <App> hides the splash screen once its fonts and databases are ready.
void preventAutoHideAsync();

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
