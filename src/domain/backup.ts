import { z } from "zod";

import { instantSchema } from "./dates";
import { entrySchema } from "./entry";
import { checkInSchema, stoolLogSchema } from "./gutRecords";
import { CSV_COLUMNS } from "./journalCsv";
import { mealSchema } from "./meal";
import { fiberPlanSchema } from "./plan";
import { profileSchema } from "./profile";
import { savedFoodSchema } from "./savedFood";

const BACKUP_FORMAT = "understory-backup";
/** Increase it when a record's shape changes, and convert each earlier version in `parseBackup`. */
const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Returns a schema that refuses a repeated key, because storing it would drop a record. */
function createTableSchema<Row>(rowSchema: z.ZodType<Row>, getKey: (row: Row) => string) {
  return z.array(rowSchema).superRefine((rows, context) => {
    const keys = new Set<string>();
    const index = rows.findIndex((row) => keys.size === keys.add(getKey(row)).size);
    if (index >= 0) context.addIssue({ code: "custom", path: [index], message: "duplicate key" });
  });
}

/** Every table but the entitlement, which belongs to the store account. */
const backupTablesSchema = z.strictObject({
  profile: z.array(profileSchema).length(1),
  plans: createTableSchema(fiberPlanSchema, (plan) => plan.effectiveDate).min(1),
  foods: createTableSchema(savedFoodSchema, ({ food }) => food.id),
  meals: createTableSchema(mealSchema, (meal) => meal.id),
  entries: createTableSchema(entrySchema, (entry) => entry.id),
  stoolLogs: createTableSchema(stoolLogSchema, (stoolLog) => stoolLog.id),
  checkIns: createTableSchema(checkInSchema, (checkIn) => checkIn.date),
});

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const backupSchema = z.object({ createdAt: instantSchema, tables: backupTablesSchema });

export type Backup = z.infer<typeof backupSchema>;
export type BackupTables = Backup["tables"];
export type BackupTableName = keyof BackupTables;
export type RecordCounts = Record<BackupTableName, number>;

export const BACKUP_TABLE_NAMES = backupTablesSchema.keyof().options;

/** Why a file cannot be restored. `recordNumber` counts from 1. */
export type BackupProblem =
  | { kind: "unreadable" | "empty" | "oversized" | "csvExport" | "foreign" }
  | { kind: "truncated" | "newer" | "damaged" }
  | { kind: "invalidRecord" | "duplicateRecord"; table: BackupTableName; recordNumber: number };

export type BackupOutcome = { backup: Backup } | { problem: BackupProblem };

export class OversizedBackupError extends RangeError {}

/** Returns the text of a backup file. Throws when it is too large to be restored. */
export function serializeBackup(backup: Backup, maxBytes = MAX_BACKUP_BYTES): string {
  // ASCII survives a transfer that changes the encoding, and its length is its size in bytes.
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...backup,
  }).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
  if (text.length > maxBytes) {
    throw new OversizedBackupError(`backup must be at most ${maxBytes} bytes, is ${text.length}`);
  }
  return text;
}

function classifyNonJson(text: string): BackupProblem {
  if (text === "") return { kind: "empty" };
  if (text.startsWith(CSV_COLUMNS.join(","))) return { kind: "csvExport" };
  return { kind: text.includes(`"${BACKUP_FORMAT}"`) ? "truncated" : "foreign" };
}

function classifyIssue(issue: z.core.$ZodIssue | undefined): BackupProblem {
  const [, tableName, index] = issue?.path ?? [];
  const table = BACKUP_TABLE_NAMES.find((name) => name === tableName);
  if (table === undefined || typeof index !== "number") return { kind: "damaged" };
  const kind = issue?.code === "custom" ? "duplicateRecord" : "invalidRecord";
  return { kind, table, recordNumber: index + 1 };
}

/** Validates the whole of a backup file's text. */
export function parseBackup(fileText: string): BackupOutcome {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: classifyNonJson(text) };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) {
    const isOwnFormat = headerSchema.pick({ format: true }).safeParse(json).success;
    return { problem: { kind: isOwnFormat ? "damaged" : "foreign" } };
  }
  if (header.data.version > BACKUP_VERSION) return { problem: { kind: "newer" } };

  const { data: backup, error } = backupSchema.safeParse(json);
  return backup ? { backup } : { problem: classifyIssue(error.issues[0]) };
}

/** Reads and validates `file`. An oversized file is refused unread. Never rejects. */
export async function readBackupFile(file: {
  sizeBytes: number;
  readText(): Promise<string>;
}): Promise<BackupOutcome> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { problem: { kind: "oversized" } };
  return file.readText().then(parseBackup, () => ({ problem: { kind: "unreadable" } }));
}

export function countBackupRecords({ tables }: Backup): RecordCounts {
  const counts = BACKUP_TABLE_NAMES.map((name) => [name, tables[name].length]);
  return Object.fromEntries(counts) as RecordCounts;
}
