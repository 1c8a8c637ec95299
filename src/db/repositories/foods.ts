import type { Food } from "@understory/catalog";

import { createFoodRecord, type FoodRecord, type SavedFood } from "@/domain/savedFood";

import { TABLES } from "../schemas/tables";
import type { SqlConnection, SqlValue } from "../SqlConnection";

import { selectRecords, upsertRecords } from "./records";

const lastUseRowSchema = TABLES.entries.pick({ serving: true, count: true, createdAt: true });

async function selectFoodRecords(connection: SqlConnection, clauses: string, params: SqlValue[]) {
  const rows = await connection.getAllAsync<{ createdAt: string | null }>(
    `SELECT food, correction, isPinned, serving, count, createdAt
     FROM foods LEFT JOIN entries ON entries.rowid = (
       SELECT rowid FROM entries WHERE foodId = foods.id ORDER BY createdAt DESC LIMIT 1
     ) ${clauses}`,
    params,
  );
  return rows.map((row): FoodRecord => {
    if (row.createdAt === null) return { ...TABLES.foods.parse(row), lastUse: null };
    const { createdAt, ...portion } = lastUseRowSchema.parse(row);
    return { ...TABLES.foods.parse(row), lastUse: { usedAt: createdAt, portion } };
  });
}

/** Returns every saved food, the most recently logged first. */
export function listFoodRecords(connection: SqlConnection): Promise<FoodRecord[]> {
  return selectFoodRecords(connection, "ORDER BY createdAt DESC, foods.id", []);
}

export async function findFoodRecord(connection: SqlConnection, id: string) {
  const [record] = await selectFoodRecords(connection, "WHERE foods.id = ?", [id]);
  return record ?? null;
}

/** Stores `food` with `changes`. A stored pin or correction stays unless `changes` names it. */
export async function saveFood(
  connection: SqlConnection,
  food: Food,
  changes: Partial<Omit<SavedFood, "food">> = {},
) {
  const [stored] = await selectRecords(connection, "foods", "WHERE id = ?", [food.id]);
  await upsertRecords(connection, "foods", [
    { ...(stored ?? createFoodRecord(food)), ...changes, food },
  ]);
}

export async function deleteFood(connection: SqlConnection, id: string) {
  await connection.runAsync("DELETE FROM foods WHERE id = ?", [id]);
}
