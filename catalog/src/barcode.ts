const BARCODE_PATTERN = /^\d{6,14}$/;
const EAN_13_LENGTH = 13;
const SHORT_CODE_LENGTH = 8;

/** Returns whether `text` is 6 to 14 digits. Data sets hold codes that fail their check digit. */
export function isBarcode(text: string): boolean {
  return BARCODE_PATTERN.test(text);
}

/** Returns `code` padded or trimmed to 13 digits. A 14-digit code without a leading 0 is kept. */
export function normalizeBarcode(code: string): string {
  return code.replace(/^0+/, "").padStart(EAN_13_LENGTH, "0");
}

/** Returns the UPC-A form of an 8-digit UPC-E code, or `null` when `code` cannot be UPC-E. */
function expandUpcE(code: string): string | null {
  if (!/^[01]\d{7}$/.test(code)) return null;
  const [system, a, b, c, d, e, mode, checkDigit] = code;
  switch (mode) {
    case "0":
    case "1":
    case "2":
      return `${system}${a}${b}${mode}0000${c}${d}${e}${checkDigit}`;
    case "3":
      return `${system}${a}${b}${c}00000${d}${e}${checkDigit}`;
    case "4":
      return `${system}${a}${b}${c}${d}00000${e}${checkDigit}`;
    default:
      return `${system}${a}${b}${c}${d}${e}0000${mode}${checkDigit}`;
  }
}

/** Returns the UPC-E code that expands to the normalized `code`, or `null` when there is none. */
function compressToUpcE(code: string): string | null {
  const upcA = code.slice(1);
  const bodies = [
    upcA.slice(1, 3) + upcA.slice(8, 11) + upcA.slice(3, 4),
    upcA.slice(1, 4) + upcA.slice(9, 11) + "3",
    upcA.slice(1, 5) + upcA.slice(10, 11) + "4",
    upcA.slice(1, 6) + upcA.slice(10, 11),
  ];
  const candidates = bodies.map((body) => upcA.slice(0, 1) + body + upcA.slice(11));
  return candidates.find((candidate) => `0${expandUpcE(candidate)}` === code) ?? null;
}

function matchesGtinCheckDigit(code: string): boolean {
  const weightedSum = [...code]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Returns the UPC-A form of `code` when it is a UPC-E code with a valid check digit. */
function expandValidUpcE(code: string): string | null {
  const expanded = expandUpcE(code.replace(/^0+/, "").padStart(SHORT_CODE_LENGTH, "0"));
  return expanded !== null && matchesGtinCheckDigit(expanded) ? expanded : null;
}

/** Returns whether `code` is a valid EAN-13, EAN-8, UPC-A or UPC-E code. */
export function hasValidCheckDigit(code: string): boolean {
  return isBarcode(code) && (matchesGtinCheckDigit(code) || expandValidUpcE(code) !== null);
}

/**
 * Returns the normalized forms under which `code` may be stored, the form as given first.
 * Data sets store UPC-E both short and expanded, and its digits can also be a valid EAN-8.
 */
export function getBarcodeForms(code: string): string[] {
  const normalized = normalizeBarcode(code);
  const alternative = expandValidUpcE(code) ?? compressToUpcE(normalized);
  return alternative === null ? [normalized] : [normalized, normalizeBarcode(alternative)];
}
