import { addDays, addMonths, addYears } from "date-fns";

import { type Entitlement, hasProAccess } from "@/domain/entitlement";
import type { Billing, BillingPlan } from "@/services/Billing";
import type { Clock } from "@/services/Services";

export const ENTITLEMENT_PRESETS = ["free", "trial", "pro", "expired"] as const;
export type EntitlementPreset = (typeof ENTITLEMENT_PRESETS)[number];

export const YEARLY_PLAN_ID = "understory.pro.yearly";
export const MONTHLY_PLAN_ID = "understory.pro.monthly";
const TRIAL_DAYS = 3;

const PLANS: Omit<BillingPlan, "trialDays">[] = [
  { id: YEARLY_PLAN_ID, period: "year", price: 23.99, currencyCode: "USD" },
  { id: MONTHLY_PLAN_ID, period: "month", price: 3.99, currencyCode: "USD" },
];

interface Subscription {
  productId: string;
  expiresAt: Date;
  isTrial: boolean;
}

export interface FakeBilling extends Billing {
  /** Replaces the store account. Only a `free` account can still start the trial. */
  setEntitlement(preset: EntitlementPreset): void;
  /** While `isReachable` is false, every call rejects. */
  setReachable(isReachable: boolean): void;
  /** Makes the next call reject as if the store were unreachable. */
  failNextCall(): void;
  setNextPurchaseStatus(status: "cancelled" | "failed"): void;
  /** Adds a yearly subscription that takes effect only after `restore()`. */
  addRestorablePurchase(): void;
}

function createPresetSubscription(preset: EntitlementPreset, now: Date): Subscription | null {
  switch (preset) {
    case "free":
      return null;
    case "trial":
      return { productId: YEARLY_PLAN_ID, expiresAt: addDays(now, TRIAL_DAYS), isTrial: true };
    case "pro":
      return { productId: YEARLY_PLAN_ID, expiresAt: addYears(now, 1), isTrial: false };
    case "expired":
      return { productId: YEARLY_PLAN_ID, expiresAt: addDays(now, -1), isTrial: false };
  }
}

/** Returns an in-memory app store. Its subscriptions expire by `clock` and never renew. */
export function createFakeBilling(
  clock: Clock,
  initialPreset: EntitlementPreset = "free",
): FakeBilling {
  let subscription = createPresetSubscription(initialPreset, clock.getNow());
  let restorableSubscription: Subscription | null = null;
  let nextPurchaseStatus: "cancelled" | "failed" | null = null;
  let isStoreReachable = true;
  let shouldFailNextCall = false;

  function assertReachable(): void {
    const shouldFail = shouldFailNextCall || !isStoreReachable;
    shouldFailNextCall = false;
    if (shouldFail) throw new Error("The fake store is unreachable");
  }

  function isTrialAvailable(): boolean {
    return subscription === null && restorableSubscription === null;
  }

  function buildEntitlement(): Entitlement {
    const now = clock.getNow();
    const purchased: Entitlement = {
      isPro: subscription !== null,
      productId: subscription?.productId ?? null,
      expiresAt: subscription?.expiresAt.toISOString() ?? null,
      inTrial: subscription?.isTrial ?? false,
      lastVerifiedAt: now.toISOString(),
    };
    return hasProAccess(purchased, now)
      ? purchased
      : { ...purchased, isPro: false, inTrial: false };
  }

  function createSubscription(planId: string): Subscription {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new RangeError(`planId must come from getPlans(), received "${planId}"`);
    const now = clock.getNow();
    const isTrial = isTrialAvailable();
    const periodEnd = addMonths(now, plan.period === "year" ? 12 : 1);
    return {
      productId: planId,
      expiresAt: isTrial ? addDays(now, TRIAL_DAYS) : periodEnd,
      isTrial,
    };
  }

  return {
    async getPlans() {
      assertReachable();
      return PLANS.map((plan) => ({ ...plan, trialDays: isTrialAvailable() ? TRIAL_DAYS : 0 }));
    },
    async purchase(planId) {
      assertReachable();
      const status = nextPurchaseStatus;
      nextPurchaseStatus = null;
      if (status !== null) return { status };
      subscription = createSubscription(planId);
      return { status: "purchased", entitlement: buildEntitlement() };
    },
    async restore() {
      assertReachable();
      subscription = restorableSubscription ?? subscription;
      restorableSubscription = null;
      return buildEntitlement();
    },
    async getEntitlement() {
      assertReachable();
      return buildEntitlement();
    },
    setEntitlement(preset) {
      subscription = createPresetSubscription(preset, clock.getNow());
      restorableSubscription = null;
    },
    setReachable(isReachable) {
      isStoreReachable = isReachable;
    },
    failNextCall() {
      shouldFailNextCall = true;
    },
    setNextPurchaseStatus(status) {
      nextPurchaseStatus = status;
    },
    addRestorablePurchase() {
      restorableSubscription = createPresetSubscription("pro", clock.getNow());
    },
  };
}
