import type { CountsByReason, ImportReport } from "./importContext.ts";

function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}

function formatReasons(title: string, counts: CountsByReason): string[] {
  const entries = Object.entries(counts).sort(([, first], [, second]) => second - first);
  const total = entries.reduce((sum, [, count]) => sum + count, 0);
  return [
    `${title}: ${formatCount(total)}`,
    ...entries.map(([reason, count]) => `  ${reason}: ${formatCount(count)}`),
  ];
}

export function formatReport(report: ImportReport): string {
  return [
    `Records imported: ${formatCount(report.importedCount)}`,
    ...formatReasons("Imported with fiber marked unknown", report.unknownFiberCounts),
    ...formatReasons("Records skipped", report.skippedCounts),
    `Foods added or changed: ${formatCount(report.changedFoodCount)}`,
    `Foods removed: ${formatCount(report.removedFoodCount)}`,
  ].join("\n");
}
