import type { Entitlement } from "@/domain/entitlement";

export interface BillingPlan {
  id: string;
  period: "month" | "year";
  /** The price of one period, in major units of `currencyCode`. */
  price: number;
  /** ISO 4217 code. */
  currencyCode: string;
  /** The length of the free trial; 0 when the store account has already used it. */
  trialDays: number;
}

type PurchaseOutcome =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "cancelled" }
  | { status: "failed" };

/** The app store. Every method rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
