import { cleanText } from "./names.ts";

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
const AMOUNT_AND_UNIT =
  /^(\d+ \d+\/\d+|\d+\/\d+|\d*\.?\d+)\.?[ -]*(?:of (?:an? |the )?)?(\p{L}.+)$/u;

const COUNTABLE_UNIT = /^(cup|piece|slice|package|packet|serving|cookie|chip|bar|scoop)s?\b/;
const FRACTION_DENOMINATORS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 15, 16, 18, 20, 24];

/** The least and the most g or ml that one unit of any food can measure. */
const UNIT_SIZE_RANGES: [unit: RegExp, minimum: number, maximum: number][] = [
  [/^(fl )?oz$/, 21, 42],
  [/^cups?$/, 5, 400],
  [/^tbsp$/, 1, 35],
  [/^tsp$/, 0.2, 12],
];

function normalizeLabel(text: string): string {
  const label = cleanText(text)
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKC").replace("⁄", "/")}`)
    .replace(/\|.*|\([^)]*\)?/g, " ")
    .replace(/(\d) ?\/ ?(\d+)(?:th|rd)?/g, "$1/$2")
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/(\d)(?=\p{L})/gu, "$1 ")
    .replace(METRIC_AMOUNT, " ")
    .replace(FILLER, " ")
    .replace(/ *[,;](?: *[,;])* */g, ", ")
    .replace(/^[-,/:= ]+|[-,./:=) ]+$/g, "")
    .replace(/ +/g, " ");
  return UNIT_SPELLINGS.reduce((result, [pattern, unit]) => result.replace(pattern, unit), label);
}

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
  for (const denominator of FRACTION_DENOMINATORS) {
    const numerator = Math.round(remainder * denominator);
    const isFamiliar = denominator <= 4 || (whole === 0 && (numerator === 1 || denominator === 8));
    const isClose = Math.abs(numerator / denominator / remainder - 1) < 0.025;
    if (isFamiliar && isClose && numerator < denominator) {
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
