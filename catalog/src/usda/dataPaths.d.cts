export const DESCRIPTIONS_PATH: string;
export const NUTRIENTS_PATH: string;
