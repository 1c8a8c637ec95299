import { useShowSnackbar } from "@/components/feedback/Snackbar";
import {
  countRecords,
  listDailyRecords,
  readBackupTables,
  replaceBackupTables,
} from "@/db/repositories/wholeJournal";
import { serializeBackup, type Backup } from "@/domain/backup";
import { toLocalDate } from "@/domain/dates";
import { formatJournalCsv } from "@/domain/journalCsv";

import { useJournalQuery } from "./useJournalQuery";
import { useServices } from "./useServices";
import { useStorage } from "./useStorage";

export function useRecordCounts() {
  return useJournalQuery(["recordCounts"], countRecords);
}

/** Returns a function that opens the share sheet with the CSV file, unless it would be empty. */
export function useExportCsv() {
  const { clock, files } = useServices();
  const { journal } = useStorage();
  const showSnackbar = useShowSnackbar();
  return async () => {
    const records = await journal.read(listDailyRecords);
    if (Object.values(records).every((list) => list.length === 0)) {
      showSnackbar({ text: "Nothing to export yet. Log a food first.", isError: true });
      return;
    }
    await files.shareFile({
      name: `understory-journal-${toLocalDate(clock.getNow())}.csv`,
      mimeType: "text/csv",
      text: formatJournalCsv(records),
    });
  };
}

export function useShareBackup() {
  const { clock, files } = useServices();
  const { journal } = useStorage();
  return async () => {
    const now = clock.getNow();
    const tables = await journal.read(readBackupTables);
    await files.shareFile({
      name: `understory-backup-${toLocalDate(now)}.json`,
      mimeType: "application/json",
      text: serializeBackup({ createdAt: now.toISOString(), tables }),
    });
  };
}

/** Returns a function that replaces the journal in one transaction. The entitlement stays. */
export function useRestoreBackup() {
  const { haptics } = useServices();
  const { journal } = useStorage();
  const showSnackbar = useShowSnackbar();
  return async ({ tables }: Backup) => {
    // A pending Undo would write a record of the old journal into the restored one.
    showSnackbar(null);
    await journal.write((connection) => replaceBackupTables(connection, tables));
    haptics.play("success");
    showSnackbar({ text: "Your journal is restored" });
  };
}
