import AsyncStorage from "@react-native-async-storage/async-storage";
import { addDays } from "date-fns";

import { createHttpFoodSource } from "@/api/createHttpFoodSource";
import type { Services } from "@/services/Services";

import { createFakeBilling, type FakeBilling } from "../fakes/createFakeBilling";
import type { FakeCamera } from "../fakes/createFakeCamera";
import { createFakeFoodSource } from "../fakes/createFakeFoodSource";
import { simulateNetwork } from "../fakes/simulateNetwork";
import { applyScenario, type ScenarioName } from "../scenarios";
import type { DevSettings } from "./devSettings";

/** The services that a dev entry supplies. The environment adds the others. */
export type PlatformServices = Omit<Services, "billing" | "clock" | "foodSource">;

interface DevState {
  settings: DevSettings;
  /** The app's React key. The app reads the store and the clock again when it changes. */
  launchCount: number;
  isLoadingScenario: boolean;
}

/** The services of a dev entry, and the controls that the developer menu has over them. */
export interface DevEnvironment {
  services: Services;
  billing: FakeBilling;
  /** Absent on a phone, which uses its real camera. */
  camera?: FakeCamera;
  getState(): DevState;
  subscribe(listener: () => void): () => void;
  changeSettings(changes: Partial<Omit<DevSettings, "api">>): void;
  /** Replaces the stored data and restarts the app. */
  loadScenario(name: ScenarioName): Promise<void>;
}

export function createDevEnvironment(
  platformServices: PlatformServices,
  initialSettings: DevSettings,
  camera?: FakeCamera,
): DevEnvironment {
  let state: DevState = { settings: initialSettings, launchCount: 0, isLoadingScenario: false };
  const listeners = new Set<() => void>();

  const { api } = initialSettings;
  const foodSource = api ? simulateNetwork(createHttpFoodSource(api)) : createFakeFoodSource();
  const clock = { getNow: () => addDays(new Date(), state.settings.days) };
  const billing = createFakeBilling(clock);

  function updateState(changes: Partial<DevState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function changeSettings(changes: Partial<DevSettings>): void {
    const needsRestart =
      "entitlement" in changes || "days" in changes || changes.database === "failing";
    updateState({
      settings: { ...state.settings, ...changes },
      launchCount: state.launchCount + (needsRestart ? 1 : 0),
    });
    if (changes.entitlement) billing.setEntitlement(changes.entitlement);
    if (changes.store) billing.setReachable(changes.store === "online");
    if (changes.network) foodSource.setNetworkMode(changes.network);
    if (changes.camera) camera?.setState(changes.camera);
  }

  async function loadScenario(name: ScenarioName): Promise<void> {
    updateState({ isLoadingScenario: true });
    try {
      const journal = await platformServices.openJournal();
      const catalog = await platformServices.openBundledCatalog();
      await applyScenario(journal, catalog, name, clock.getNow());
      await AsyncStorage.clear();
    } finally {
      updateState({ isLoadingScenario: false });
    }
  }

  async function openJournal() {
    if (state.settings.database === "failing") throw new Error('database is set to "failing"');
    return platformServices.openJournal();
  }

  /** Records a purchase in the settings, so that the menu shows it and a reload keeps it. */
  async function purchase(planId: string) {
    const outcome = await billing.purchase(planId);
    if (outcome.status === "purchased") {
      const entitlement = outcome.entitlement.inTrial ? "trial" : "pro";
      updateState({ settings: { ...state.settings, entitlement } });
    }
    return outcome;
  }

  changeSettings(initialSettings);

  return {
    services: {
      ...platformServices,
      openJournal,
      foodSource,
      clock,
      billing: { ...billing, purchase },
    },
    billing,
    camera,
    changeSettings,
    loadScenario,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
