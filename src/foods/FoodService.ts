import { hasKnownFiber, type Food } from "@understory/catalog";

import type { FoodSource } from "@/api/FoodSource";
import type { BundledCatalog } from "@/db/bundledCatalog";
import type { Journal } from "@/db/Journal";
import { deleteFood, saveFood } from "@/db/repositories/foods";
import { getCorrectedFood, type FoodRecord, type SavedFood } from "@/domain/savedFood";

import { createManualFood, isSameManualFood, type ManualFoodFields } from "./manualFood";
import { runLookup, type LookupOutcome } from "./runLookup";
import { createUserFoodsLoader } from "./userFoods";

const MAX_RECENT_COUNT = 30;
const MAX_BUNDLED_MATCH_COUNT = 30;
/** NDB numbers of everyday foods rich in fiber: pear, black beans, raspberries, oats, almonds. */
const STARTER_FOOD_IDS = ["09252", "16015", "09302", "08120", "12061"];

export type SearchScope = "catalog" | "restaurants";

export interface FoodSuggestions {
  pinned: FoodRecord[];
  recent: FoodRecord[];
  /** Everyday foods that are neither pinned nor recent. */
  starters: FoodRecord[];
}

export interface LocalMatches {
  userFoods: FoodRecord[];
  bundledFoods: FoodRecord[];
}

interface FoodServiceOptions {
  journal: Journal;
  bundledCatalog: BundledCatalog;
  foodSource: FoodSource;
  createId(): string;
}

export type FoodService = ReturnType<typeof createFoodService>;

/** Finds foods in three layers: the user's foods, the bundled catalog, then `foodSource`. */
export function createFoodService({
  journal,
  bundledCatalog,
  foodSource,
  createId,
}: FoodServiceOptions) {
  const loadUserFoods = createUserFoodsLoader(journal);

  /** Replaces the saved copies that differ from `foods`. Pins and corrections stay. */
  async function refreshSavedFoods(foods: Food[]) {
    const { getRecord } = await loadUserFoods();
    const changedFoods = foods.filter(
      (food) => JSON.stringify(getRecord(food).food) !== JSON.stringify(food),
    );
    if (changedFoods.length === 0) return;
    await journal.write(async (connection) => {
      for (const food of changedFoods) await saveFood(connection, food);
    });
  }

  async function getRecord(food: Food): Promise<FoodRecord> {
    return (await loadUserFoods()).getRecord(food);
  }

  return {
    getRecord,

    async listSuggestions(scope: SearchScope): Promise<FoodSuggestions> {
      const userFoods = await loadUserFoods();
      const records = userFoods.records.filter((record) => isInScope(record, scope));
      const starters = scope === "catalog" ? await bundledCatalog.findByIds(STARTER_FOOD_IDS) : [];
      return {
        pinned: records
          .filter(({ isPinned }) => isPinned)
          .sort((a, b) => a.food.name.localeCompare(b.food.name)),
        recent: records
          .filter(({ isPinned, lastUse }) => !isPinned && lastUse)
          .slice(0, MAX_RECENT_COUNT),
        starters: starters
          .map(userFoods.getRecord)
          .filter(({ isPinned, lastUse }) => !isPinned && !lastUse),
      };
    },

    /**
     * Searches the phone only. A food appears in one of the two lists. Weak bundled matches are
     * included only while `isOffline`, because they would be listed above better remote ones.
     */
    async searchLocal(query: string, scope: SearchScope, isOffline = false): Promise<LocalMatches> {
      const [userFoods, bundledFoods] = await Promise.all([
        loadUserFoods(),
        scope === "catalog"
          ? bundledCatalog.search(query, MAX_BUNDLED_MATCH_COUNT, { includeWeakMatches: isOffline })
          : [],
      ]);
      const userMatches = userFoods.search(query).filter((record) => isInScope(record, scope));
      const matchedIds = new Set(userMatches.map(({ food }) => food.id));
      return {
        userFoods: userMatches,
        bundledFoods: bundledFoods.filter(({ id }) => !matchedIds.has(id)).map(userFoods.getRecord),
      };
    },

    async searchRemote(
      query: string,
      scope: SearchScope,
      signal?: AbortSignal,
    ): Promise<LookupOutcome<FoodRecord[]>> {
      const outcome = await runLookup(
        (lookupSignal) =>
          scope === "catalog"
            ? foodSource.search(query, lookupSignal)
            : foodSource.restaurants(query, lookupSignal),
        signal,
      );
      if (outcome.status !== "answered") return outcome;
      await refreshSavedFoods(outcome.value);
      return { status: "answered", value: outcome.value.map((await loadUserFoods()).getRecord) };
    },

    /** Answers `null` for an unknown code. A product that is found is saved for offline scans. */
    async findByBarcode(
      code: string,
      signal?: AbortSignal,
    ): Promise<LookupOutcome<FoodRecord | null>> {
      const savedRecord = (await loadUserFoods()).findByBarcode(code);
      const savedOutcome = { status: "answered", value: savedRecord } as const;
      if (savedRecord && hasKnownFiber(getCorrectedFood(savedRecord))) return savedOutcome;

      const outcome = await runLookup(
        (lookupSignal) => foodSource.byBarcode(code, lookupSignal),
        signal,
      );
      if (outcome.status === "offline" && savedRecord) return savedOutcome;
      if (outcome.status !== "answered") return outcome;
      const food = outcome.value;
      if (food === null) return savedOutcome;
      await journal.write((connection) => saveFood(connection, food));
      return { status: "answered", value: await getRecord(food) };
    },

    /** Returns the user's food that has `fields`, else a new one, which is saved when it is used. */
    async resolveManualFood(fields: ManualFoodFields): Promise<Food> {
      const food = createManualFood(createId(), fields);
      const { records } = await loadUserFoods();
      return records.find((record) => isSameManualFood(record.food, food))?.food ?? food;
    },

    /** Saves `food`, with the pin or correction in `changes`. */
    saveFood(food: Food, changes?: Partial<Omit<SavedFood, "food">>): Promise<void> {
      return journal.write((connection) => saveFood(connection, food, changes));
    },

    /** Entries logged from the food stay as they are. */
    removeFood(food: Food): Promise<void> {
      return journal.write((connection) => deleteFood(connection, food.id));
    },
  };
}

function isInScope({ food }: FoodRecord, scope: SearchScope): boolean {
  return scope === "catalog" || food.source === "restaurant";
}
