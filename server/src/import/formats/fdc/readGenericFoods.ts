import type { Food } from "@understory/catalog";
import { parseUsdaDescription } from "@understory/catalog/usda";
import type pg from "pg";
import { selectRows } from "../../../database/batches.ts";
import { cleanText } from "../../cleaning/names.ts";
import { parseInteger } from "../../cleaning/numbers.ts";
import type { ParsedRecord } from "../../foodRecord.ts";
import { createFoodQuery, type FdcFood, parseFdcFiber, parsePublicationDate } from "./fdcFood.ts";
import { createPortionServings, type Portion } from "./portions.ts";

const NDB_NUMBER_LENGTH = 5;

export const GENERIC_DATA_TYPES = [
  { table: "sr_legacy_food", dataset: "srLegacy", idColumn: "ndb_number" },
  { table: "foundation_food", dataset: "foundation", idColumn: "ndb_number" },
  { table: "survey_fndds_food", dataset: "survey", idColumn: "food_code" },
] as const;

type GenericDataType = (typeof GENERIC_DATA_TYPES)[number];

interface GenericFood extends FdcFood {
  food_number: string;
  portions: Portion[];
  synonyms: string[];
}

/** The survey names a chain after the item, in its own spelling: "Big Mac (McDonalds)". */
const SURVEY_CHAINS = new Map([
  ["McDonalds", "McDonald's"],
  ["Burger King", "Burger King"],
]);
/** "Not further specified" and "not specified as to", which mean nothing to a reader. */
const SURVEY_NOTE = /,? \(?NFS\b\)?|,? \(?NS as to [^,]*/g;

function parseSurveyDescription(description: string): Pick<Food, "name" | "brand" | "source"> {
  const [, itemName = "", chainName = ""] = /^(.+) \((.+)\)$/.exec(description) ?? [];
  const chain = SURVEY_CHAINS.get(chainName);
  return chain === undefined
    ? parseUsdaDescription(description.replace(SURVEY_NOTE, ""))
    : { name: parseUsdaDescription(itemName).name, brand: chain, source: "restaurant" };
}

function parseGenericFood(row: GenericFood, { dataset, idColumn }: GenericDataType): ParsedRecord {
  const foodNumber = parseInteger(row.food_number);
  if (foodNumber === null) return { skipReason: `invalid ${idColumn}` };

  const isSurvey = dataset === "survey";
  const parseDescription = isSurvey ? parseSurveyDescription : parseUsdaDescription;
  const { name, brand, source } = parseDescription(cleanText(row.description));
  if (name === "") return { skipReason: "no name" };

  const id = String(foodNumber).padStart(NDB_NUMBER_LENGTH, "0");
  const fiber = parseFdcFiber(row);
  const revisedAt = parsePublicationDate(row);
  return {
    dataset,
    recordNumber: row.fdc_id,
    revisedAt,
    unknownFiberReason: fiber.unknownReason,
    synonyms: row.synonyms.map(cleanText).filter(Boolean),
    food: {
      id,
      source,
      externalId: id,
      barcode: null,
      name,
      brand,
      fiberPer100g: fiber.grams,
      baseUnit: "g",
      servings: createPortionServings(row.portions, fiber.grams, isSurvey),
      publisher: "usda",
      year: source === "restaurant" ? (revisedAt?.getUTCFullYear() ?? null) : null,
    },
  };
}

export async function* readGenericFoods(
  client: pg.ClientBase,
  dataType: GenericDataType,
): AsyncGenerator<ParsedRecord> {
  const query = `
    SELECT food.*, ${dataType.idColumn} AS food_number,
      coalesce(portions, '[]') AS portions, coalesce(synonyms, '{}') AS synonyms
    FROM (${createFoodQuery(`fdc_${dataType.table}`)}) AS food
    LEFT JOIN (
      SELECT fdc_id, json_agg(portion ORDER BY seq_num, gram_weight, modifier) AS portions
      FROM (
        SELECT fdc_food_portion.*, name AS unit
        FROM fdc_food_portion LEFT JOIN fdc_measure_unit ON id = measure_unit_id
      ) AS portion GROUP BY fdc_id
    ) AS portion_lists USING (fdc_id)
    LEFT JOIN (
      SELECT fdc_id, array_agg(DISTINCT value) AS synonyms FROM fdc_food_attribute GROUP BY fdc_id
    ) AS synonym_lists USING (fdc_id)`;
  for await (const row of selectRows<GenericFood>(client, query)) {
    yield parseGenericFood(row, dataType);
  }
}
