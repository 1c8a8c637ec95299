const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_DECIMAL = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

/** Returns the number in `text`, which may have thousands separators, or `null` for none. */
export function parseNumber(text: string): number | null {
  if (GROUPED_DECIMAL.test(text)) return Number(text.replaceAll(",", ""));
  return DECIMAL.test(text) ? Number(text) : null;
}

/** Returns the non-negative integer in `text`, which may read "71.0", or `null` for none. */
export function parseInteger(text: string): number | null {
  const value = parseNumber(text);
  if (value === null || !Number.isInteger(value)) return null;
  return value >= 0 && value <= MAX_POSTGRES_INTEGER ? value : null;
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
