import type pg from "pg";

/** `fraction` is the completed part of `step`, from 0 to 1. */
export type ProgressListener = (step: string, fraction: number) => void;

export type CountsByReason = Record<string, number>;

export interface ImportReport {
  importedCount: number;
  skippedCounts: CountsByReason;
  /** The imported records whose fiber is unknown. */
  unknownFiberCounts: CountsByReason;
  /** The number of catalog foods that were added or changed. */
  changedFoodCount: number;
  removedFoodCount: number;
}

export interface ImportContext {
  /** The connection that holds the import's transaction. */
  client: pg.ClientBase;
  report: ImportReport;
  onProgress: ProgressListener;
}

export function countSkipped(report: ImportReport, reason: string, count = 1): void {
  if (count > 0) report.skippedCounts[reason] = (report.skippedCounts[reason] ?? 0) + count;
}

/** Throws when `recordCount` is 0, since such a file is the wrong one or is damaged. */
export function assertHasRecords(report: ImportReport, recordCount: number): void {
  if (recordCount > 0) return;
  const causes = Object.entries(report.skippedCounts).map(([reason, n]) => `${reason}: ${n}`);
  throw new Error(
    causes.length === 0
      ? "The file has no records"
      : `The file has no usable records (${causes.join(", ")})`,
  );
}
