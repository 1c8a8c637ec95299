import { keepPreviousData } from "@tanstack/react-query";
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
import { computeDailyGoal, getPlanForDate } from "@/domain/plan";
import { isFiberUnknown } from "@/domain/portion";

import { useJournalQuery } from "./useJournalQuery";
import { useOfferUndo } from "./useOfferUndo";
import { useProfile } from "./useProfile";
import { useServices } from "./useServices";
import { useStorage } from "./useStorage";

export function useEntries(date: LocalDate, isEnabled = true) {
  return useJournalQuery(["entries", date], (connection) => listEntries(connection, date), {
    enabled: isEnabled,
  });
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
  date: LocalDate;
  slot: Slot;
  contents: readonly EntryContent[];
  /** Saved with the entries, so that it becomes one of the user's foods. */
  food?: Food | null;
  onUndone?(): void;
}

/** Returns a function that logs entries in one transaction and offers undo with the new total. */
export function useLogEntries() {
  const { clock, createId, haptics } = useServices();
  const { journal } = useStorage();
  const { plans } = useProfile();
  const offerUndo = useOfferUndo();

  return async ({ date, slot, contents, food, onUndone }: LogRequest) => {
    const now = clock.getNow();
    const today = toLocalDate(now);
    if (date > today) throw new RangeError(`date must be at most ${today}, received ${date}`);

    // Entries sort by `createdAt`, so one millisecond between them keeps their order.
    const entries = contents.map((content, index) => {
      const createdAt = new Date(now.getTime() + index).toISOString();
      return createEntry(content, { id: createId(), date, slot, createdAt });
    });
    const dayEntries = await journal.write(async (connection) => {
      if (food && !(await findFoodRecord(connection, food.id))) await saveFood(connection, food);
      await saveEntries(connection, entries);
      return listEntries(connection, date);
    });

    haptics.play("impact");
    const amount = entries.every(isFiberUnknown)
      ? ", fiber unknown"
      : ` ${formatGrams(computeTotalG(entries))} g`;
    const goalG = computeDailyGoal(getPlanForDate(plans, date), date);
    const progress = `${formatGrams(computeTotalG(dayEntries))} of ${formatGrams(goalG)}\u00A0g`;
    offerUndo(`Added${amount} · ${progress} ${date === today ? "today" : "that day"}`, async () => {
      await journal.write((connection) => deleteEntries(connection, entries));
      onUndone?.();
    });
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
