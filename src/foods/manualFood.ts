import { createFood, normalizeBarcode, type Food } from "@understory/catalog";

import { createPlainServing } from "@/domain/portion";

export interface ManualFoodFields {
  name: string;
  fiberG: number;
  barcode: string | null;
}

export function createManualFood(id: string, { name, fiberG, barcode }: ManualFoodFields): Food {
  return createFood({
    id,
    source: "manual",
    name,
    barcode: barcode && normalizeBarcode(barcode),
    servings: [createPlainServing(fiberG)],
  });
}

/** Returns whether two manual foods are the same but for their ids and the case of their names. */
export function isSameManualFood(a: Food, b: Food): boolean {
  return (
    a.source === b.source &&
    a.name.toLowerCase() === b.name.toLowerCase() &&
    a.barcode === b.barcode &&
    a.servings[0]?.fiberG === b.servings[0]?.fiberG
  );
}
