import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { App } from "@/App";
import { selectRecords, upsertRecords } from "@/db/repositories/records";
import { openNodeConnection } from "@dev/node/openNodeConnection";
import { applyScenario } from "@dev/scenarios";

import { NOW } from "./builders";
import { createTestServices } from "./createTestServices";
import { openCatalogConnection } from "./databases";

/** Long enough for queries, the search debounce and transitions; shorter than a snackbar. */
const SETTLE_DURATION_MS = 400;
const SETTLE_STEP_COUNT = 4;

afterEach(() => {
  jest.useRealTimers();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending timers and renders in steps, because each render can start further queries. */
export async function waitUntilIdle() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_DURATION_MS / SETTLE_STEP_COUNT);
  }
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function confirmDatePicker(value) {
  await fireEvent(screen.getByTestId("date-picker"), "confirm", value);
  await waitUntilIdle();
}

/**
 * Renders the whole app on a real SQLite journal, under fake timers that start at `now`.
 * `records` maps table names to records that are added to the scenario's.
 * `configureServices` can change the fakes before the first render.
 */
export async function renderApp({
  scenario = "empty",
  records = {},
  entitlement = "free",
  network = "online",
  camera = "granted",
  now = NOW,
  configureServices = () => {},
} = {}) {
  jest.useFakeTimers({ now });
  await AsyncStorage.clear();
  const appStateListeners = new Set();
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const connection = openNodeConnection();
  await applyScenario(connection, openCatalogConnection(), scenario, now);
  for (const [table, tableRecords] of Object.entries(records)) {
    await upsertRecords(connection, table, tableRecords);
  }
  const services = createTestServices({ connection, entitlement, network, camera });
  await configureServices(services, connection);

  async function launch() {
    await render(<App services={services} />);
    await waitUntilIdle();
  }
  await launch();

  return {
    services,
    connection,
    readTable: (table) => selectRecords(connection, table),
    /** Launches the app again on the same journal. */
    async restart() {
      await screen.unmount();
      await launch();
    },
    /** Returns the app to the foreground, at `time` when given. */
    async resume(time = new Date()) {
      jest.setSystemTime(time);
      await act(() => appStateListeners.forEach((listener) => listener("active")));
      await waitUntilIdle();
    },
  };
}
