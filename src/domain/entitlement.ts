import { z } from "zod";

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  /** `null` when access does not expire or was never bought. */
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  inTrial: z.boolean(),
  /** The instant of the store's answer. */
  lastVerifiedAt: z.iso.datetime({ offset: true }),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Returns whether `entitlement` grants Pro at `now`. Access ends at `expiresAt` exactly. */
export function hasProAccess(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  return entitlement.expiresAt === null || now.getTime() < Date.parse(entitlement.expiresAt);
}

export type ProStatus = "free" | "trial" | "active" | "lapsed";

export function getProStatus(entitlement: Entitlement | null, now: Date): ProStatus {
  if (entitlement === null) return "free";
  if (hasProAccess(entitlement, now)) return entitlement.inTrial ? "trial" : "active";
  return entitlement.productId === null && entitlement.expiresAt === null ? "free" : "lapsed";
}
