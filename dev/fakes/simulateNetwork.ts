import type { FoodSource } from "@/api/FoodSource";

export const NETWORK_MODES = ["online", "offline", "timeout", "error"] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

export interface SimulatedFoodSource extends FoodSource {
  /** In `timeout` mode a lookup stays pending until its signal aborts it. */
  setNetworkMode(mode: NetworkMode): void;
}

function createAbortError(): Error {
  return Object.assign(new Error("The lookup was aborted"), { name: "AbortError" });
}

function rejectOnAbort(signal?: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener("abort", () => reject(createAbortError()), { once: true });
  });
}

/** Returns `source` behind a network that can be switched off, stalled or made to fail. */
export function simulateNetwork(
  source: FoodSource,
  initialMode: NetworkMode = "online",
): SimulatedFoodSource {
  let networkMode = initialMode;

  async function runLookup<Result>(lookUp: () => Promise<Result>, signal?: AbortSignal) {
    if (signal?.aborted) throw createAbortError();
    switch (networkMode) {
      case "online":
        return lookUp();
      case "offline":
        throw new TypeError("Network request failed");
      case "timeout":
        return rejectOnAbort(signal);
      case "error":
        throw new Error("The lookup API answered with status 500");
    }
  }

  return {
    search: (query, signal) => runLookup(() => source.search(query, signal), signal),
    byBarcode: (code, signal) => runLookup(() => source.byBarcode(code, signal), signal),
    restaurants: (query, signal) => runLookup(() => source.restaurants(query, signal), signal),
    setNetworkMode(mode) {
      networkMode = mode;
    },
  };
}
