const FRACTIONS: Record<string, string> = {
  ".083": "1/12",
  ".125": "1/8",
  ".167": "1/6",
  ".2": "1/5",
  ".25": "1/4",
  ".33": "1/3",
  ".333": "1/3",
  ".5": "1/2",
  ".667": "2/3",
  ".67": "2/3",
  ".75": "3/4",
};
const LABORATORY_NOTE =
  /,? *\( ?(?:1 )?(?:NLEA serving|yield from|include).*|,? (?:NFS|(?:serving size )?varied .*)$/i;

/** Returns a USDA portion as a label: ".25 cup,  (1 NLEA serving)" is "1/4 cup". */
export function formatUsdaServingLabel(portion: string): string {
  return portion
    .replace(LABORATORY_NOTE, "")
    .replace(/NLEA serving/i, "serving")
    .replace(/^0?(\.\d+)(?= )/, (amount, decimals: string) => FRACTIONS[decimals] ?? amount)
    .replace(/(^|[ (])\.(?=\d)/g, "$10.")
    .replace(
      /^(\S+ )([A-Z][a-z]+)/,
      (_, amount: string, unit: string) => amount + unit.toLowerCase(),
    )
    .replace(/\bdia\b\.?/g, "across")
    .replace(/,? +\( */g, " (")
    .replace(/ +\)/g, ")")
    .replace(/ +/g, " ")
    .replace(/[ ,]+$/, "");
}
