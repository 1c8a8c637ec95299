import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";

import { saveEntitlement } from "@/db/repositories/entitlement";
import { getProStatus, hasProAccess, type Entitlement, type ProStatus } from "@/domain/entitlement";
import { FREE_CHARACTER_ID, type CharacterId } from "@/domain/profile";

import { createRequiredContext } from "./createRequiredContext";
import { useNow } from "./useNow";
import { useProfile } from "./useProfile";
import { useServices } from "./useServices";
import { useStorage } from "./useStorage";

interface ProAccess {
  isPro: boolean;
  status: ProStatus;
  /** The store's last answer; `null` when it has given none. */
  entitlement: Entitlement | null;
  /** Applies and caches an answer of the store. A refresh that is in flight is dropped. */
  applyEntitlement(answer: Entitlement): void;
}

const [ProAccessContext, useProAccess] = createRequiredContext<ProAccess>("ProAccessProvider");
export { useProAccess };

interface ProAccessProviderProps {
  /** The cached entitlement, which holds until the store answers. */
  entitlement: Entitlement | null;
  children: ReactNode;
}

/** Derives access from the entitlement and the clock, and keeps the cache fresh. */
export function ProAccessProvider({ entitlement: cached, children }: ProAccessProviderProps) {
  const { billing } = useServices();
  const { journal } = useStorage();
  const [lastAnswer, setLastAnswer] = useState<Entitlement | null>(null);
  const entitlement = lastAnswer ?? cached;
  const now = useNow(entitlement?.expiresAt);
  // Closing the store's payment sheet resumes the app, so a refresh can race with a purchase.
  const pendingRefresh = useRef<AbortController | null>(null);

  function applyEntitlement(answer: Entitlement) {
    pendingRefresh.current?.abort();
    setLastAnswer(answer);
    // A failed write must not withhold a purchase. The next refresh writes again.
    journal.write((connection) => saveEntitlement(connection, answer)).catch(() => undefined);
  }
  const onRefreshed = useEffectEvent(applyEntitlement);

  // `now` changes on resume and at expiry, so the store is asked then and at launch.
  useEffect(() => {
    const refresh = new AbortController();
    pendingRefresh.current = refresh;
    billing
      .getEntitlement()
      .then((answer) => (refresh.signal.aborted ? undefined : onRefreshed(answer)))
      .catch(() => undefined); // An unreachable store leaves the cached entitlement in force.
    return () => refresh.abort();
  }, [billing, now]);

  const access: ProAccess = {
    isPro: hasProAccess(entitlement, now),
    status: getProStatus(entitlement, now),
    entitlement,
    applyEntitlement,
  };
  return <ProAccessContext value={access}>{children}</ProAccessContext>;
}

/** Returns the character to show. Without Pro it is the free one; the choice is remembered. */
export function useShownCharacterId(): CharacterId {
  const { profile } = useProfile();
  return useProAccess().isPro ? profile.characterId : FREE_CHARACTER_ID;
}
