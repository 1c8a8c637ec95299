import { buildCheckIn } from "@test/helpers/builders";
import { createTestJournal } from "@test/helpers/databases";

import { selectRecords, upsertRecords } from "./repositories/records";

const saveCheckIn = (connection) => upsertRecords(connection, "checkIns", [buildCheckIn()]);
const listCheckIns = (connection) => selectRecords(connection, "checkIns");

async function saveThenFail(connection) {
  await saveCheckIn(connection);
  throw new Error("interrupted");
}

it("rolls back a write that fails halfway", async () => {
  const { journal } = await createTestJournal();

  await expect(journal.write(saveThenFail)).rejects.toThrow("interrupted");

  expect(await journal.read(listCheckIns)).toEqual([]);
});

it("hides an uncommitted write from a concurrent read", async () => {
  const { journal } = await createTestJournal();
  let concurrentRead;

  const write = journal.write(async (connection) => {
    await saveCheckIn(connection);
    concurrentRead = journal.read(listCheckIns);
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error("interrupted");
  });

  await expect(write).rejects.toThrow("interrupted");
  expect(await concurrentRead).toEqual([]);
});

it("commits a write that was queued behind a failing one", async () => {
  const { journal } = await createTestJournal();

  await Promise.allSettled([journal.write(saveThenFail), journal.write(saveCheckIn)]);

  expect(await journal.read(listCheckIns)).toEqual([buildCheckIn()]);
});

it("calls a write listener for committed writes only", async () => {
  const { journal } = await createTestJournal();
  const listener = jest.fn();
  journal.addWriteListener(listener);

  await Promise.allSettled([journal.write(saveThenFail), journal.write(saveCheckIn)]);

  expect(listener).toHaveBeenCalledTimes(1);
});
