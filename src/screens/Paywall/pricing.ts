import type { BillingPlan } from "@/services/Billing";

const MONTHS_PER_PERIOD = { month: 1, year: 12 };

export const PLAN_NAMES = { month: "Monthly", year: "Yearly" };

/** Formats `amount` in the currency of `plan`, by the device's locale. */
export function formatPrice(plan: BillingPlan, amount = plan.price): string {
  const options = { style: "currency", currency: plan.currencyCode } as const;
  return new Intl.NumberFormat(undefined, options).format(amount);
}

/** Returns "$23.99 a year". */
export function formatRecurringPrice(plan: BillingPlan): string {
  return `${formatPrice(plan)} a ${plan.period}`;
}

export function computeMonthlyPrice(plan: BillingPlan): number {
  return plan.price / MONTHS_PER_PERIOD[plan.period];
}

/** Returns the whole percent that `plan` saves against the monthly plan; 0 when it saves none. */
export function computeSavingPercent(plan: BillingPlan, plans: readonly BillingPlan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === "month");
  if (!monthlyPlan || monthlyPlan.price === 0) return 0;
  return Math.max(Math.round(100 * (1 - computeMonthlyPrice(plan) / monthlyPlan.price)), 0);
}
