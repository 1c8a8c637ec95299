import type { Food } from "@understory/catalog";
import type { ImportReport } from "./importContext.ts";
import { runImport } from "./runImport.ts";
import { stageRecords } from "./stageRecords.ts";

/** Adds `foods` to a prepared catalog, with a lower precedence than any publisher's data set. */
export function importFoods(databaseUrl: string, foods: readonly Food[]): Promise<ImportReport> {
  const records = foods.map((food) => ({ food, dataset: "custom" as const }));
  return runImport({
    databaseUrl,
    label: "custom",
    load: (context) => stageRecords(context, records),
  });
}
