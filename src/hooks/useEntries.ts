import { keepPreviousData, useQueryClient } from "@tanstack/react-query";
import type { Food } from "@understory/catalog";

import { loadDayOverview } from "@/db/repositories/dayOverview";
import { deleteEntries, listEntries, saveEntries } from "@/db/repositories/entries";
import { findFoodRecord, saveFood } from "@/db/repositories/foods";
import { toLocalDate, type LocalDate } from "@/domain/dates";
import {
  computeTotalG,
  createEntry,
  type Entry,
  type EntryContent,
  type Slot,
} from "@/domain/entry";
import { formatGrams } from "@/domain/fiber";
import { isFiberUnknown } from "@/domain/portion";

import { JOURNAL_QUERY_KEY } from "./queryClient";
import { useJournalQuery, type JournalQueryOptions } from "./useJournalQuery";
import { useOfferUndo } from "./useOfferUndo";
import { useDayPlan } from "./useProfile";
import { useServices } from "./useServices";
import { useStorage } from "./useStorage";

function getEntriesKey(date: LocalDate) {
  return ["entries", date];
}

export function useEntries(date: LocalDate, options?: JournalQueryOptions<Entry[]>) {
  return useJournalQuery(
    getEntriesKey(date),
    (connection) => listEntries(connection, date),
    options,
  );
}

/** Keeps the entries of `date` loaded without rendering, and returns a function that gets them. */
function useGetLoadedEntries(date: LocalDate) {
  const queryClient = useQueryClient();
  useEntries(date, { notifyOnChangeProps: [] });
  return () => queryClient.getQueryData<Entry[]>([JOURNAL_QUERY_KEY, ...getEntriesKey(date)]);
}

/** Reads what Today shows. The last result stays while disabled and while another date loads. */
export function useDayOverview(date: LocalDate, today: LocalDate, isEnabled: boolean) {
  return useJournalQuery(
    ["dayOverview", date, today],
    (connection) => loadDayOverview(connection, date, today),
    { enabled: isEnabled, placeholderData: keepPreviousData },
  );
}

export interface LogRequest {
  slot: Slot;
  contents: readonly EntryContent[];
  /** Saved with the entries, so that it becomes one of the user's foods. */
  food?: Food | null;
  onUndone?(): void;
}

function describeAddition(entries: Entry[], dayEntries: Entry[], goalG: number, isToday: boolean) {
  const amount = entries.every(isFiberUnknown)
    ? ", fiber unknown"
    : ` ${formatGrams(computeTotalG(entries))} g`;
  const progress = `${formatGrams(computeTotalG(dayEntries))} of ${formatGrams(goalG)}\u00A0g`;
  return `Added${amount} · ${progress} ${isToday ? "today" : "that day"}`;
}

/**
 * Returns a function that logs entries to `date` in one transaction, and offers undo with the new
 * total. The total shows before the commit; when the write fails, the caller's error replaces it.
 */
export function useLogEntries(date: LocalDate) {
  const { clock, createId, haptics } = useServices();
  const { journal } = useStorage();
  const { goalG } = useDayPlan(date);
  const getLoadedEntries = useGetLoadedEntries(date);
  const offerUndo = useOfferUndo();

  return async ({ slot, contents, food, onUndone }: LogRequest) => {
    const now = clock.getNow();
    const today = toLocalDate(now);
    if (date > today) throw new RangeError(`date must be at most ${today}, received ${date}`);

    // Entries sort by `createdAt`, so one millisecond between them keeps their order.
    const entries = contents.map((content, index) => {
      const createdAt = new Date(now.getTime() + index).toISOString();
      return createEntry(content, { id: createId(), date, slot, createdAt });
    });
    const showTotal = (dayEntries: Entry[]) =>
      offerUndo(describeAddition(entries, dayEntries, goalG, date === today), async () => {
        await journal.write((connection) => deleteEntries(connection, entries));
        onUndone?.();
      });

    haptics.play("impact");
    const loadedEntries = getLoadedEntries();
    const expectedEntries = loadedEntries && [...loadedEntries, ...entries];
    if (expectedEntries) showTotal(expectedEntries);
    const storedEntries = await journal.write(async (connection) => {
      if (food && !(await findFoodRecord(connection, food.id))) await saveFood(connection, food);
      await saveEntries(connection, entries);
      return listEntries(connection, date);
    });
    // `loadedEntries` lags behind when two rows are added in quick succession.
    if (storedEntries.length !== expectedEntries?.length) showTotal(storedEntries);
  };
}

export function useSaveEntry() {
  const { journal } = useStorage();
  return (entry: Entry) => journal.write((connection) => saveEntries(connection, [entry]));
}

/** Returns a function that deletes an entry at once and offers to restore the same row. */
export function useDeleteEntry() {
  const { journal } = useStorage();
  const saveEntry = useSaveEntry();
  const offerUndo = useOfferUndo();
  return async (entry: Entry) => {
    await journal.write((connection) => deleteEntries(connection, [entry]));
    offerUndo(`Deleted ${entry.label}`, () => saveEntry(entry));
  };
}
