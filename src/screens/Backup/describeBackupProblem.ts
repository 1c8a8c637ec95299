import { MAX_BACKUP_MEGABYTES, type BackupProblem, type BackupTableName } from "@/domain/backup";

const RECORD_NOUNS: Record<BackupTableName, string> = {
  profile: "Profile",
  plans: "Fiber plan",
  foods: "Saved food",
  meals: "Meal",
  entries: "Food entry",
  stoolLogs: "Stool log",
  checkIns: "Check-in",
};

const FILE_PROBLEMS = {
  unreadable: {
    title: "That file didn't open",
    message: "If it's in cloud storage, download it to this phone first.",
  },
  empty: {
    title: "That file is empty",
    message: "It may not have finished downloading. Try copying it again.",
  },
  oversized: {
    title: "That file is too large",
    message: `A backup is never over ${MAX_BACKUP_MEGABYTES} MB.`,
  },
  csvExport: {
    title: "That's a CSV export",
    message: "An export is for spreadsheets. A backup's name starts with “understory-backup”.",
  },
  foreign: {
    title: "That isn't an Understory backup",
    message: "A backup's name starts with “understory-backup”.",
  },
  truncated: {
    title: "That backup is incomplete",
    message: "It was cut short or changed on its way here. Try copying it again.",
  },
  newer: {
    title: "That backup is from a newer Understory",
    message: "Update the app, then try again.",
  },
  damaged: {
    title: "That backup is damaged",
    message: "Part of it is missing or was changed. Try another copy.",
  },
};

/** Returns the cause and the next step, in the user's words. */
export function describeBackupProblem(problem: BackupProblem): { title: string; message: string } {
  if (!("table" in problem)) return FILE_PROBLEMS[problem.kind];
  const record = `${RECORD_NOUNS[problem.table]} ${problem.recordNumber}`;
  const fault = problem.kind === "duplicateRecord" ? "repeats an earlier one" : "can't be read";
  return { title: FILE_PROBLEMS.damaged.title, message: `${record} ${fault}. Try another copy.` };
}
