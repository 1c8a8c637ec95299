import { INITIAL_SCHEMA } from "./001_initialSchema";

/** Migration n takes the schema from version n - 1 to n. Append; never edit a released one. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
