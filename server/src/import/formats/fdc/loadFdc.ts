import { openZip } from "../../files/openZip.ts";
import type { ImportContext } from "../../importContext.ts";
import { stageRecords } from "../../stageRecords.ts";
import { loadTable } from "./loadTable.ts";
import { readBrandedFoods } from "./readBrandedFoods.ts";
import { GENERIC_DATA_TYPES, readGenericFoods } from "./readGenericFoods.ts";

const DATA_TYPE_TABLES = [...GENERIC_DATA_TYPES.map(({ table }) => table), "branded_food"] as const;

/** Stages a FoodData Central CSV download, which may hold any of the four data types. */
export async function loadFdc(context: ImportContext, path: string): Promise<void> {
  const { client, onProgress } = context;
  using archive = await openZip(path, onProgress);

  const tables = DATA_TYPE_TABLES.filter((table) => archive.hasEntry(`${table}.csv`));
  if (tables.length === 0) {
    const fileNames = DATA_TYPE_TABLES.map((table) => `${table}.csv`).join(", ");
    throw new Error(
      `The zip file is not a FoodData Central CSV download: it needs one of ${fileNames}`,
    );
  }

  let foodCount = 0;
  for (const table of tables) foodCount += await loadTable(client, archive, table);
  await loadTable(client, archive, "food");
  await loadTable(client, archive, "food_nutrient");

  const genericDataTypes = GENERIC_DATA_TYPES.filter(({ table }) => tables.includes(table));
  if (genericDataTypes.length > 0) {
    for (const table of ["food_portion", "measure_unit", "food_attribute"] as const) {
      await loadTable(client, archive, table, { isOptional: true });
    }
  }

  const readers = genericDataTypes.map((dataType) => readGenericFoods(client, dataType));
  if (tables.includes("branded_food")) readers.push(readBrandedFoods(client));

  async function* readRecords() {
    let recordCount = 0;
    for (const reader of readers) {
      for await (const record of reader) {
        recordCount += 1;
        onProgress("Cleaning records", recordCount / foodCount);
        yield record;
      }
    }
  }
  await stageRecords(context, readRecords());
}
