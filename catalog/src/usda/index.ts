// Node only: the phone bundle must not import this entry point.
export { formatUsdaServingLabel } from "./formatUsdaServingLabel.ts";
export { parseUsdaDescription } from "./parseUsdaDescription.ts";
export { readSr28Foods } from "./readSr28Foods.ts";
