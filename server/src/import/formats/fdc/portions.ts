import type { Serving } from "@understory/catalog";
import { formatUsdaServingLabel } from "@understory/catalog/usda";
import { computeServingFiber } from "../../cleaning/fiber.ts";
import { cleanText } from "../../cleaning/names.ts";
import { parseNumber, roundToHundredths } from "../../cleaning/numbers.ts";

/** A row of food_portion.csv, with the name of its measure unit. */
export interface Portion {
  amount: string;
  unit: string | null;
  portion_description: string;
  modifier: string;
  gram_weight: string;
}

/** The survey's weight for a respondent who gave no amount, which is a typical serving. */
const UNSPECIFIED_PORTION_CODE = "90000";
/** Measures for the survey's interviewers, which nobody would log. */
const INTERVIEW_MEASURE = /^Guideline amount|surface inch|yields?\b/i;

/** Returns a survey portion's label: "1 6 oz container, NFS" is "1 container (6 oz)". */
function formatSurveyLabel({ portion_description: description, modifier }: Portion): string {
  if (modifier === UNSPECIFIED_PORTION_CODE) return "1 serving";
  if (INTERVIEW_MEASURE.test(description)) return "";
  return cleanText(description)
    .replace(/,? \(?NFS\b\)?|,? NS as to .*/g, "")
    .replace(/^1 ([\d.]+ (?:fl oz|oz|calorie)) (.+)/, "1 $2 ($1)")
    .replace(/\bdia(?:meter)?\b/, "across");
}

/** Returns the label of an SR Legacy or Foundation portion, from its amount, unit and modifier. */
function formatReferenceLabel(portion: Portion): string {
  const amount = parseNumber(portion.amount) || 1;
  const unit = portion.unit === "undetermined" ? "" : (portion.unit ?? "");
  const detail = portion.modifier || portion.portion_description;
  const measure = unit === "each" && detail ? detail : [unit, detail].filter(Boolean).join(", ");
  return measure && formatUsdaServingLabel(cleanText(`${amount} ${measure}`));
}

function formatPortionLabel(portion: Portion, isSurvey: boolean): string {
  return (isSurvey ? formatSurveyLabel(portion) : formatReferenceLabel(portion))
    .replace(/\bRACC\b/, "serving")
    .replace(/\btablespoons?\b/, "tbsp")
    .replace(/\bteaspoons?\b/, "tsp")
    .replace(/\bmilliliters?\b/, "ml");
}

/** Returns a serving for each portion that has a weight and a label of its own. */
export function createPortionServings(
  portions: Portion[],
  fiberPer100g: number | null,
  isSurvey: boolean,
): Serving[] {
  const servings: Serving[] = [];
  let typicalGrams: number | undefined;
  for (const portion of portions) {
    const label = formatPortionLabel(portion, isSurvey);
    const grams = roundToHundredths(parseNumber(portion.gram_weight) ?? 0);
    if (isSurvey && portion.modifier === UNSPECIFIED_PORTION_CODE) typicalGrams = grams;
    if (label === "" || grams <= 0 || servings.some((other) => other.label === label)) continue;
    servings.push({ label, grams, fiberG: computeServingFiber(fiberPer100g, grams) });
  }

  // The typical serving is the default, under a portion's name when one has its weight.
  const typicalServings = servings.filter((serving) => serving.grams === typicalGrams);
  const namedServings = typicalServings.filter((serving) => serving.label !== "1 serving");
  return [
    ...(namedServings.length > 0 ? namedServings : typicalServings),
    ...servings.filter((serving) => serving.grams !== typicalGrams),
  ];
}
