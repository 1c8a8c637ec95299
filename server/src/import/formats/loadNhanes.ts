import { insertRows } from "../../database/batches.ts";
import { parseInteger } from "../cleaning/numbers.ts";
import { openFile } from "../files/openFile.ts";
import { readCsv } from "../files/readCsv.ts";
import { assertHasRecords, countSkipped, type ImportContext } from "../importContext.ts";

const NHANES_COLUMNS = { required: ["food_code", "report_count"] } as const;
const FOOD_CODE_LENGTH = 8;

const REPLACE_COUNTS = `
  WITH removed AS (DELETE FROM report_counts RETURNING id)
  INSERT INTO affected_foods SELECT id FROM removed;
  INSERT INTO report_counts SELECT id, sum(report_count) FROM staged_counts GROUP BY id;
  INSERT INTO affected_foods SELECT id FROM report_counts`;

/** Replaces the popularity counts with those in a CSV file of survey food codes. */
export async function loadNhanes(context: ImportContext, path: string): Promise<void> {
  const { client, report, onProgress } = context;

  async function* readCounts() {
    for await (const row of readCsv(await openFile(path, onProgress), NHANES_COLUMNS)) {
      const foodId = String(parseInteger(row.food_code));
      const reportCount = parseInteger(row.report_count);
      if (foodId.length !== FOOD_CODE_LENGTH) countSkipped(report, "invalid food_code");
      else if (reportCount === null) countSkipped(report, "invalid report_count");
      else yield { id: foodId, report_count: reportCount };
    }
  }

  await client.query("CREATE TEMPORARY TABLE staged_counts (LIKE report_counts)");
  report.importedCount = await insertRows(client, "staged_counts", readCounts());
  assertHasRecords(report, report.importedCount);
  await client.query(REPLACE_COUNTS);
}
