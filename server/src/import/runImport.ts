import type pg from "pg";
import { withClient } from "../database/withClient.ts";
import { refreshSearchIndex } from "../search/index.ts";
import type {
  CountsByReason,
  ImportContext,
  ImportReport,
  ProgressListener,
} from "./importContext.ts";
import { resolveFoods } from "./resolveFoods.ts";

/** The lock admits one import at a time and blocks no lookup. */
const BEGIN_IMPORT = `
  BEGIN;
  SET LOCAL statement_timeout = 0;
  SET LOCAL work_mem = '64MB';
  SET LOCAL temp_buffers = '64MB';
  SET LOCAL jit = off;
  LOCK TABLE imports IN EXCLUSIVE MODE;
  CREATE TEMPORARY TABLE staged_records (LIKE food_records, unknown_fiber_reason text);
  CREATE TEMPORARY TABLE affected_foods (id text COLLATE "C")`;

interface ImportOptions {
  databaseUrl: string;
  /** Identifies the import in the `imports` table. */
  label: string;
  /** Fills `staged_records`, and adds to `affected_foods` each id that it changes otherwise. */
  load: (context: ImportContext) => Promise<void>;
  onProgress?: ProgressListener;
}

async function countUnknownFiber(client: pg.ClientBase): Promise<CountsByReason> {
  const { rows } = await client.query<{ reason: string; count: number }>(
    `SELECT coalesce(unknown_fiber_reason, 'not stated') AS reason, count(*)::integer
     FROM staged_records WHERE NOT has_fiber GROUP BY reason`,
  );
  return Object.fromEntries(rows.map(({ reason, count }) => [reason, count]));
}

/** Runs an import in one transaction. Lookups see the previous catalog until it commits. */
export function runImport(options: ImportOptions): Promise<ImportReport> {
  const { databaseUrl, label, load, onProgress = () => {} } = options;
  return withClient(databaseUrl, async (client) => {
    const report: ImportReport = {
      importedCount: 0,
      skippedCounts: {},
      unknownFiberCounts: {},
      changedFoodCount: 0,
      removedFoodCount: 0,
    };

    onProgress("Waiting for other imports", 0);
    await client.query(BEGIN_IMPORT);
    await client.query("INSERT INTO imports (label) VALUES ($1)", [label]);
    await load({ client, report, onProgress });

    onProgress("Updating the catalog", 0);
    const unknownFiberCounts = await countUnknownFiber(client);
    const foodCounts = await resolveFoods(client);

    onProgress("Updating the search index", 0);
    await refreshSearchIndex(client);
    await client.query("COMMIT");
    return { ...report, unknownFiberCounts, ...foodCounts };
  });
}
