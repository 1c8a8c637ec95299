import { useSyncExternalStore } from "react";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

import { App } from "@/App";

import type { DevEnvironment } from "./createDevEnvironment";

// @gorhom/bottom-sheet passes dependency arrays to hooks, and Reanimated warns about each.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** The app on a dev entry's services. It restarts when `environment` asks. */
export function DevApp({ environment }: { environment: DevEnvironment }) {
  const state = useSyncExternalStore(environment.subscribe, environment.getState);
  if (state.isLoadingScenario) return null;
  return <App key={state.launchCount} services={environment.services} />;
}
