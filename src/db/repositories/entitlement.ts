import type { Entitlement } from "@/domain/entitlement";

import type { SqlConnection } from "../SqlConnection";

import { selectRecords, upsertRecords } from "./records";

export async function findEntitlement(connection: SqlConnection): Promise<Entitlement | null> {
  const [entitlement] = await selectRecords(connection, "entitlement");
  return entitlement ?? null;
}

export function saveEntitlement(connection: SqlConnection, entitlement: Entitlement) {
  return upsertRecords(connection, "entitlement", [entitlement]);
}
