import { hasValidCheckDigit, isBarcode, normalizeBarcode } from "@understory/catalog";

/** The digit groups that a package prints: EAN-8 and UPC-E, UPC-A, EAN-13. */
const PRINTED_GROUPS = [
  /^0{5}(\d{4})(\d{4})$/,
  /^0(\d)(\d{5})(\d{5})(\d)$/,
  /^(\d)(\d{6})(\d{6})$/,
];

/** Returns `code` as it is printed under its bars: "0 12345 67890 5". */
export function formatBarcode(code: string): string {
  const normalized = normalizeBarcode(code);
  const match = PRINTED_GROUPS.map((pattern) => pattern.exec(normalized)).find(Boolean);
  return match ? match.slice(1).join(" ") : normalized;
}

/** Returns the code that the user typed, or a message for the user that names the fault. */
export function parseTypedBarcode(text: string): { code: string } | { error: string } {
  const code = text.normalize("NFKC").replace(/[\s-]/g, "");
  if (!isBarcode(code)) return { error: "Type the 8 to 13 digits printed under the bars." };
  if (!hasValidCheckDigit(code)) {
    return { error: "A digit is wrong or missing. Include the small ones at each end." };
  }
  return { code };
}
