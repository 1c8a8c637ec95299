import { buildBackup, buildPickedFile } from "@test/helpers/backups";
import {
  buildCheckIn,
  buildEntry,
  buildFood,
  buildMeal,
  buildPlan,
  buildStoolLog,
} from "@test/helpers/builders";

import {
  MAX_BACKUP_BYTES,
  OversizedBackupError,
  parseBackup,
  readBackupFile,
  serializeBackup,
} from "./backup";
import { formatJournalCsv } from "./journalCsv";

const backup = buildBackup({ checkIns: [buildCheckIn({ note: "crème 🍄" })] });
const text = serializeBackup(backup);
const changeHeader = (fields) => JSON.stringify({ ...JSON.parse(text), ...fields });
const serializeTables = (tables) => serializeBackup(buildBackup(tables));

it("writes only ASCII", () => {
  expect(text).toMatch(/^[ -~]+$/);
});

it("refuses to write a backup that is too large to restore", () => {
  expect(() => serializeBackup(backup, text.length - 1)).toThrow(OversizedBackupError);
});

it.each([
  ["as written", text],
  ["with a byte order mark", `\uFEFF${text}`],
  ["reformatted", JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n")],
])("reads a backup %s", (_, fileText) => {
  expect(parseBackup(fileText)).toEqual({ backup });
});

it.each([
  ["no text", "", "empty"],
  ["white space", " \n", "empty"],
  ["half a backup", text.slice(0, text.length / 2), "truncated"],
  ["the CSV export", formatJournalCsv(backup.tables), "csvExport"],
  ["an image", "\u0089PNG\r\n", "foreign"],
  ["JSON null", "null", "foreign"],
  ["another app's JSON", '{"version":1,"entries":[]}', "foreign"],
  ["a later version", changeHeader({ version: 2, tables: "a new shape" }), "newer"],
  ["no version", changeHeader({ version: undefined }), "damaged"],
  ["no profile", serializeTables({ profile: [] }), "damaged"],
  ["no plan", serializeTables({ plans: [] }), "damaged"],
  ["a missing table", serializeTables({ entries: undefined }), "damaged"],
  ["an entitlement", serializeTables({ entitlement: [{ isPro: true }] }), "damaged"],
])("refuses %s", (_, fileText, kind) => {
  expect(parseBackup(fileText)).toEqual({ problem: { kind } });
});

it.each([
  ["entries", buildEntry({ date: "2027-02-30" })],
  ["stoolLogs", buildStoolLog({ bristolType: 8 })],
  ["plans", buildPlan({ targetG: 1e9 })],
  ["foods", null],
])("names an invalid record of %s", (table, record) => {
  expect(parseBackup(serializeTables({ [table]: [record] }))).toEqual({
    problem: { kind: "invalidRecord", table, recordNumber: 1 },
  });
});

it.each([
  ["plans", buildPlan()],
  ["foods", { food: buildFood(), correction: null, isPinned: false }],
  ["meals", buildMeal()],
  ["entries", buildEntry()],
  ["stoolLogs", buildStoolLog()],
  ["checkIns", buildCheckIn()],
])("names a repeated key in %s", (table, record) => {
  expect(parseBackup(serializeTables({ [table]: [record, record] }))).toEqual({
    problem: { kind: "duplicateRecord", table, recordNumber: 2 },
  });
});

it("refuses an oversized file without reading it", async () => {
  const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

  expect(await readBackupFile(file)).toEqual({ problem: { kind: "oversized" } });
  expect(file.readText).not.toHaveBeenCalled();
});

it("reports a file that cannot be read", async () => {
  const file = { ...buildPickedFile(), readText: () => Promise.reject(new Error("no access")) };

  expect(await readBackupFile(file)).toEqual({ problem: { kind: "unreadable" } });
});
