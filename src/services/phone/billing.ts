import type { Billing } from "../Billing";

async function rejectAsUnreachable(): Promise<never> {
  throw new Error("The store is unreachable: this build has no store adapter");
}

/** Never grants Pro. To sell subscriptions, replace this module with a store adapter. */
export const billing: Billing = {
  getPlans: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
};
