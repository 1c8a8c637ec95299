import { createFoodIndex, getBarcodeForms, normalizeBarcode, type Food } from "@understory/catalog";

import type { Journal } from "@/db/Journal";
import { listFoodRecords } from "@/db/repositories/foods";
import { createFoodRecord, getCorrectedFood, type FoodRecord } from "@/domain/savedFood";

/** The user's foods at one moment. */
export interface UserFoods {
  /** The most recently logged first. */
  records: FoodRecord[];
  /** Returns the saved record of `food`, else a new one. */
  getRecord(food: Food): FoodRecord;
  search(query: string): FoodRecord[];
  findByBarcode(code: string): FoodRecord | null;
}

function indexUserFoods(records: FoodRecord[]): UserFoods {
  const recordsById = new Map(records.map((record) => [record.food.id, record]));
  const getRecord = (food: Food) => recordsById.get(food.id) ?? createFoodRecord(food);
  let searchIndex: ReturnType<typeof createFoodIndex> | undefined;

  return {
    records,
    getRecord,
    search(query) {
      searchIndex ??= createFoodIndex(records.map(getCorrectedFood));
      return searchIndex.search(query).map(getRecord);
    },
    findByBarcode(code) {
      const forms = getBarcodeForms(code);
      const matches = records.filter(
        ({ food }) => food.barcode !== null && forms.includes(normalizeBarcode(food.barcode)),
      );
      return matches.find(({ food }) => food.source === "manual") ?? matches[0] ?? null;
    },
  };
}

/** Returns a loader that reads the user's foods once and again after each write to `journal`. */
export function createUserFoodsLoader(journal: Journal): () => Promise<UserFoods> {
  let cachedFoods: UserFoods | null = null;
  journal.addWriteListener(() => {
    cachedFoods = null;
  });
  return () =>
    journal.read(async (connection) => {
      cachedFoods ??= indexUserFoods(await listFoodRecords(connection));
      return cachedFoods;
    });
}
