const MG_PER_G = 1000;
const ROUNDING_STEP_MG = 100;

/** Returns `grams` as integer milligrams, rounded half up to 0.1 g. */
export function roundToMilligrams(grams: number): number {
  // The inner rounding removes binary floating-point error, so that 1.15 g rounds to 1.2 g.
  const milligrams = Math.round(grams * MG_PER_G * 1e6) / 1e6;
  return Math.round(milligrams / ROUNDING_STEP_MG) * ROUNDING_STEP_MG;
}

export function toGrams(milligrams: number): number {
  return milligrams / MG_PER_G;
}

/** Returns `grams` with at most one decimal place and no unit: "8", "8.1". */
export function formatGrams(grams: number): string {
  return String(toGrams(roundToMilligrams(grams)));
}
