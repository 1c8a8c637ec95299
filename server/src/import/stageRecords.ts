import { hasKnownFiber } from "@understory/catalog";
import { insertRows } from "../database/batches.ts";
import { mapFoodToRow } from "../database/foodRow.ts";
import type { ParsedRecord } from "./foodRecord.ts";
import { assertHasRecords, countSkipped, type ImportContext } from "./importContext.ts";

/** Writes `records` to the temporary table `staged_records`, and counts the skipped ones. */
export async function stageRecords(
  { client, report }: ImportContext,
  records: AsyncIterable<ParsedRecord> | Iterable<ParsedRecord>,
): Promise<void> {
  async function* createRows() {
    for await (const record of records) {
      if ("skipReason" in record) {
        countSkipped(report, record.skipReason);
        continue;
      }
      yield {
        ...mapFoodToRow(record.food),
        dataset: record.dataset,
        record_number: record.recordNumber ?? 0,
        revised_at: record.revisedAt,
        has_fiber: hasKnownFiber(record.food),
        category: record.category,
        synonyms: record.synonyms ?? [],
        unknown_fiber_reason: record.unknownFiberReason,
      };
    }
  }

  report.importedCount = await insertRows(client, "staged_records", createRows());
  assertHasRecords(report, report.importedCount);
}
