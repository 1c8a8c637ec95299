import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { DevApp } from "../menu/DevApp";
import { startPreview } from "./startPreview";
import { Workbench } from "./Workbench";

const MIN_WORKBENCH_WIDTH = 860;

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  registerRootComponent(Workbench);
} else {
  const environment = startPreview();
  registerRootComponent(() => <DevApp environment={environment} />);
}
