import { cleanText } from "./names.ts";
import { memoize } from "./memoize.ts";

const MAX_LABEL_LENGTH = 40;

/** Publishers' unit codes and spellings, in the order that they are tried. */
const UNIT_SPELLINGS: [pattern: RegExp, unit: string][] = [
  [/\b(?:(?:fl|fluid)\.? ?(?:oza?|onz|ounces?)|oza)\b\.?/g, "fl oz"],
  [/\b(?:onz|ounces?|oz)\b\.?/g, "oz"],
  [
    /\b(?:table ?spoons?|tbspoons?|tbl?sps?|tbs|tbl)\b\.?|\bc\.? ?à (?:soupe|table|s\b\.?)/g,
    "tbsp",
  ],
  [/\b(?:tea ?spoons?|tsps?)\b\.?|\bc\.? ?à (?:thé|café)/g, "tsp"],
  [/\b(?:de )?tasses?\b|(?<=^[\d./ ]+)c\b\.?(?! ?à)/g, "cup"],
  [/\b(?:pcs?|pces?)\b\.?|(?<=^[\d./ ]+)(?:each|ea|count|ct|units?)\b\.?$/g, "piece"],
  [/\b(?:pkgs?|pk)\b\.?/g, "package"],
  [/\bpkt\b\.?/g, "packet"],
  [/\b(?:lbr|lbs?|pounds?)\b\.?(?! cake)/g, "lb"],
];

/** The app shows the metric amount itself, from the serving's own field. */
const METRIC_AMOUNT =
  /(?<![\d/])\d*[.,]?\d+ ?(?:g|gr|grm|gm|gra?ms?|grammes?|mg|kg|ml|mlt|millilit(?:er|re)s?|cl|l|ltr|lit(?:er|re)s?)\b\.?/g;
const FILLER =
  /\b(?:about|abt|approx(?:imately)?|aprox|null|none|amount|per serving|per container|serving size)\b\.?|^ ?(?:per|pour|par)\b|[~*]/g;
/** What follows a slash repeats the measure in another unit or language. A lone "g" is a remnant. */
const SECOND_MEASURE = /(?<=\p{L}\.?)(?: \/ .*| ?\/ ?\d.*| g *$)/u;
const AMOUNT_AND_UNIT =
  /^(\d+ \d+\/\d+|\d+\/\d+|\d*\.?\d+)\.?[ -]*(?:of (?:an? |the )?|one |per )?(\p{L}.+)$/u;

const COUNTABLE_UNIT =
  /^(bar|chip|cookie|cracker|cup|cupcake|link|package|packet|piece|portion|scoop|serving|slice)s?(?=$|,)/;
const KITCHEN_DENOMINATORS = [2, 3, 4];
/** Publishers round or cut fractions to two decimals: 1/6 is 0.16 or 0.17. */
const FRACTION_TOLERANCE = 0.045;

/** The least and the most g or ml that one unit of any food can measure. */
const UNIT_SIZE_RANGES: [unit: RegExp, minimum: number, maximum: number][] = [
  [/^(fl )?oz$/, 21, 42],
  [/^cups?$/, 5, 400],
  [/^tbsp$/, 1, 35],
  [/^tsp$/, 0.2, 12],
];

const normalizeLabel = memoize((text: string): string => {
  const label = cleanText(text)
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKC").replace("⁄", "/")}`)
    .replace(/\|.*|\([^)]*\)?/g, " ")
    .replace(/(\d) ?\/ ?(\d+)(?: ?(?:th|rd)\b)?/g, "$1/$2")
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/(\d)(?=\p{L})/gu, "$1 ")
    .replace(METRIC_AMOUNT, " ")
    .replace(FILLER, " ")
    .replace(SECOND_MEASURE, "")
    .replace(/ *[,;](?: *[,;])* */g, ", ")
    .replace(/^[-,/:= ]+|[-,./:=) ]+$/g, "")
    .replace(/ +/g, " ");
  return UNIT_SPELLINGS.reduce((result, [pattern, unit]) => result.replace(pattern, unit), label);
});

/** Returns the value of "2", "0.5", "1/2" or "1 1/2". */
function parseAmount(text: string): number {
  return text.split(" ").reduce((sum, term) => {
    const [numerator, denominator = 1] = term.split("/");
    return sum + Number(numerator) / Number(denominator);
  }, 0);
}

/** Returns `amount` as a kitchen fraction where it is one: 0.333 is "1/3", 1.5 is "1 1/2". */
function formatAmount(amount: number, unit: string): string {
  const decimal = String(Number(amount.toPrecision(3)));
  if (Number.isInteger(amount) || /^(fl oz|oz|lb|inch)\b/.test(unit)) return decimal;

  const whole = Math.floor(amount);
  const remainder = amount - whole;
  // A share of a whole, such as 1/12 cake, can have any denominator.
  const denominators =
    whole === 0 ? [Math.round(1 / amount), ...KITCHEN_DENOMINATORS] : KITCHEN_DENOMINATORS;
  for (const denominator of denominators) {
    const numerator = Math.round(remainder * denominator);
    const isClose = Math.abs(numerator / denominator / remainder - 1) < FRACTION_TOLERANCE;
    if (isClose && numerator < denominator) {
      return `${whole || ""} ${numerator}/${denominator}`.trim();
    }
  }
  return decimal;
}

function contradictsSize(amount: number, unit: string, size: number): boolean {
  return UNIT_SIZE_RANGES.some(
    ([pattern, minimum, maximum]) =>
      pattern.test(unit) && (size < amount * minimum || size > amount * maximum),
  );
}

/**
 * Returns the household measure in `text`: "0.25 CUP | ABOUT (30 GRM)" is "1/4 cup". Returns `null`
 * when there is none, or when it contradicts `size`, the serving's g or ml.
 */
export function formatServingLabel(text: string, size: number | null): string | null {
  const label = normalizeLabel(text);
  const [, amountText, unit] = AMOUNT_AND_UNIT.exec(label) ?? [];
  if (amountText === undefined || unit === undefined || label.length > MAX_LABEL_LENGTH)
    return null;

  const amount = parseAmount(amountText);
  if (!(amount > 0 && Number.isFinite(amount))) return null;
  if (size !== null && contradictsSize(amount, unit, size)) return null;
  const inflectedUnit = unit.replace(COUNTABLE_UNIT, (_, noun: string) =>
    amount > 1 ? `${noun}s` : noun,
  );
  return `${formatAmount(amount, unit)} ${inflectedUnit}`;
}
