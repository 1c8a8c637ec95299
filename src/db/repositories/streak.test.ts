import { addDays } from "@/domain/dates";
import { buildCheckIn, buildEntry, buildStoolLog, TODAY } from "@test/helpers/builders";
import { createTestJournal } from "@test/helpers/databases";

import { upsertRecords } from "./records";
import { countStreakDays } from "./streak";

it.each([
  [[], 0],
  [[0], 1],
  [[0, -1, -2], 3],
  [[-1, -2], 2],
  [[0, -2, -3], 1],
  [[-2, -3], 0],
  [[1, 0], 1],
])("counts entries at day offsets %j as a streak of %d", async (offsets, expected) => {
  const { connection } = await createTestJournal();
  await upsertRecords(
    connection,
    "entries",
    offsets.map((offset) => buildEntry({ date: addDays(TODAY, offset) })),
  );

  expect(await countStreakDays(connection, TODAY)).toBe(expected);
});

it("counts days that have only a stool log or a check-in", async () => {
  const { connection } = await createTestJournal();
  await upsertRecords(connection, "stoolLogs", [buildStoolLog()]);
  await upsertRecords(connection, "checkIns", [buildCheckIn({ date: addDays(TODAY, -1) })]);

  expect(await countStreakDays(connection, TODAY)).toBe(2);
});
