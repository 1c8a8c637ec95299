import {
  deleteCheckIn,
  deleteStoolLog,
  findCheckIn,
  listStoolLogs,
  saveCheckIn,
  saveStoolLog,
} from "@/db/repositories/gutRecords";
import type { SqlConnection } from "@/db/SqlConnection";
import type { LocalDate } from "@/domain/dates";
import type { CheckIn, StoolLog } from "@/domain/gutRecords";

import { useJournalQuery } from "./useJournalQuery";
import { useOfferUndo } from "./useOfferUndo";
import { useServices } from "./useServices";
import { useStorage } from "./useStorage";

export function useGutRecords(date: LocalDate) {
  return useJournalQuery(["gutRecords", date], async (connection) => ({
    stoolLogs: await listStoolLogs(connection, date),
    checkIn: await findCheckIn(connection, date),
  }));
}

/** Returns a function that reads the stored check-in of a date, or `null`. */
export function useFindCheckIn() {
  const { journal } = useStorage();
  return (date: LocalDate) => journal.read((connection) => findCheckIn(connection, date));
}

type Write<Item> = (connection: SqlConnection, record: Item) => Promise<void>;

/** Each write offers undo. `name` starts the snackbar's text. */
function useRecordWrites<Item>(name: string, saveRecord: Write<Item>, deleteRecord: Write<Item>) {
  const { haptics } = useServices();
  const { journal } = useStorage();
  const offerUndo = useOfferUndo();
  const runWrite = (write: Write<Item>, record: Item) =>
    journal.write((connection) => write(connection, record));

  return {
    /** `previous` is the stored record that `record` replaces, or `null` for a new one. */
    async save(record: Item, previous: Item | null) {
      await runWrite(saveRecord, record);
      haptics.play("impact");
      offerUndo(`${name} saved`, () =>
        previous ? runWrite(saveRecord, previous) : runWrite(deleteRecord, record),
      );
    },
    async remove(record: Item) {
      await runWrite(deleteRecord, record);
      offerUndo(`${name} deleted`, () => runWrite(saveRecord, record));
    },
  };
}

export function useStoolLogWrites() {
  return useRecordWrites<StoolLog>("Stool", saveStoolLog, deleteStoolLog);
}

export function useCheckInWrites() {
  return useRecordWrites<CheckIn>("Check-in", saveCheckIn, deleteCheckIn);
}
