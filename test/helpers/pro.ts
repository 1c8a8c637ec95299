import { screen } from "@testing-library/react-native";

import { NOW } from "./builders";
import { advanceTime, pressButton, waitUntilIdle } from "./renderApp";

const REMAINING_ACCESS_MS = 60_000;

/** Returns `renderApp` options: Pro is cached for one more minute, and the store is unreachable. */
export function buildExpiringOptions({ records = {} } = {}) {
  const entitlement = {
    isPro: true,
    productId: "understory.pro.yearly",
    expiresAt: new Date(NOW.getTime() + REMAINING_ACCESS_MS).toISOString(),
    inTrial: false,
    lastVerifiedAt: NOW.toISOString(),
  };
  return {
    entitlement: "expired",
    records: { ...records, entitlement: [entitlement] },
    configureServices: (services) => services.billing.setReachable(false),
  };
}

/** Advances the clock past the expiry of `buildExpiringOptions`. */
export async function advancePastExpiry() {
  await advanceTime(REMAINING_ACCESS_MS);
  await waitUntilIdle();
}

/** Returns the Paywall's restore button when the Paywall is the visible screen, else `null`. */
export function queryPaywall() {
  return screen.queryByText("Restore");
}

/** Buys the selected plan on the open Paywall. */
export function purchasePro() {
  return pressButton(/^(Start 3-day free trial|Subscribe)$/);
}
