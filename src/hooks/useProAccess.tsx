import { useEffect, useEffectEvent, type ReactNode } from "react";

import { saveEntitlement } from "@/db/repositories/entitlement";
import { hasProAccess, type Entitlement } from "@/domain/entitlement";
import { FREE_CHARACTER_ID, type CharacterId } from "@/domain/profile";

import { createRequiredContext } from "./createRequiredContext";
import { useNow } from "./useNow";
import { useProfile } from "./useProfile";
import { useServices } from "./useServices";
import { useStorage } from "./useStorage";

interface ProAccess {
  isPro: boolean;
  /** The store's last answer; `null` when it has given none. */
  entitlement: Entitlement | null;
}

const [ProAccessContext, useProAccess] = createRequiredContext<ProAccess>("ProAccessProvider");
export { useProAccess };

interface ProAccessProviderProps {
  entitlement: Entitlement | null;
  children: ReactNode;
}

/** Derives access from the cached `entitlement` and the clock, and keeps the cache fresh. */
export function ProAccessProvider({ entitlement, children }: ProAccessProviderProps) {
  const { billing } = useServices();
  const { journal } = useStorage();
  const now = useNow(entitlement?.expiresAt);
  const cacheEntitlement = useEffectEvent((answer: Entitlement) =>
    journal.write((connection) => saveEntitlement(connection, answer)),
  );

  // `now` changes on resume and at expiry, so the store is asked then and at launch.
  useEffect(() => {
    let isCurrent = true;
    billing
      .getEntitlement()
      .then((answer) => (isCurrent ? cacheEntitlement(answer) : undefined))
      .catch(() => undefined); // An unreachable store leaves the cached entitlement in force.
    return () => {
      isCurrent = false;
    };
  }, [billing, now]);

  const access = { isPro: hasProAccess(entitlement, now), entitlement };
  return <ProAccessContext value={access}>{children}</ProAccessContext>;
}

/** Returns the character to show. Without Pro it is the free one; the choice is remembered. */
export function useShownCharacterId(): CharacterId {
  const { profile } = useProfile();
  return useProAccess().isPro ? profile.characterId : FREE_CHARACTER_ID;
}
