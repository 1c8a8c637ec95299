export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  /** ISO 8601 instant; `null` when access does not expire or was never bought. */
  expiresAt: string | null;
  inTrial: boolean;
  /** ISO 8601 instant of the store's answer. */
  lastVerifiedAt: string;
}

/** Returns whether `entitlement` grants Pro at `now`. Access ends at `expiresAt` exactly. */
export function hasProAccess(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  return entitlement.expiresAt === null || now.getTime() < Date.parse(entitlement.expiresAt);
}
