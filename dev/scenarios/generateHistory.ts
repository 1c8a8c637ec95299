import type { Food } from "@understory/catalog";

import { addDays, toLocalDate, toLocalNoon, type LocalDate } from "@/domain/dates";
import {
  computeTotalG,
  createEntry,
  createFoodPortion,
  SLOTS,
  type Entry,
  type Slot,
} from "@/domain/entry";
import type { BristolType, CheckIn, StoolLog } from "@/domain/gutRecords";
import { listServings } from "@/domain/portion";
import { createStoolTime } from "@/domain/stoolTime";

import { createRandom } from "./createRandom";
import { DISHES, EXTRA_SNACKS, FOOD_IDS, type Dish, type FoodKey } from "./menu";

const SLOT_HOURS: Record<Slot, number> = { breakfast: 8, lunch: 13, snack: 16, dinner: 19 };
const GOOD_DAY_NOTES = ["easy day, long walk", "lots of water", "slept well"];
const BAD_DAY_NOTES = ["slept badly", "busy day at work", "ate late"];
const CANDIDATE_COUNT = 6;

export interface HistoryOptions {
  seed: number;
  dayCount: number;
  now: Date;
  getFood(key: FoodKey): Food;
  /** The total that a day's entries approach. */
  getIntakeG(date: LocalDate): number;
  /** Days this far back, counted from today, have no records. */
  skippedDayOffsets?: number[];
  /** The daily probability of each of `EXTRA_SNACKS`, which add entries but no fiber. */
  extraSnackProbability?: number;
}

function getLocalTime(date: LocalDate, hours: number): Date {
  const time = toLocalNoon(date);
  time.setHours(0, Math.round(hours * 60));
  return time;
}

/** Returns seeded days up to today, in which onion rings precede worse days and oats better. */
export function generateHistory({
  seed,
  dayCount,
  now,
  getFood,
  getIntakeG,
  skippedDayOffsets = [],
  extraSnackProbability = 0,
}: HistoryOptions) {
  const random = createRandom(seed);
  const pickItem = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)] as Item;
  const entriesByDate = new Map<LocalDate, Entry[]>();
  const stoolLogs: StoolLog[] = [];
  const checkIns: CheckIn[] = [];

  function createDishEntries(date: LocalDate, slot: Slot, dish: Dish): Entry[] {
    return Object.entries(dish).map(([key, count], index) => {
      const food = getFood(key as FoodKey);
      const content = createFoodPortion(food, { serving: listServings(food)[0], count });
      const createdAt = getLocalTime(date, SLOT_HOURS[slot] + index / 60).toISOString();
      return createEntry(content, { id: `${date}-${slot}-${key}`, date, slot, createdAt });
    });
  }

  /** Returns the one of a few random days of dishes whose total is nearest the intake. */
  function createDayEntries(date: LocalDate): Entry[] {
    const intakeG = getIntakeG(date) * (0.75 + random() * 0.5);
    const getDistanceG = (entries: Entry[]) => Math.abs(computeTotalG(entries) - intakeG);
    const createCandidate = () =>
      SLOTS.filter((slot) => slot === "dinner" || random() < Math.min(intakeG / 24, 0.9)).flatMap(
        (slot) => createDishEntries(date, slot, pickItem(DISHES[slot])),
      );
    const dishEntries = Array.from({ length: CANDIDATE_COUNT }, createCandidate).reduce(
      (nearest, candidate) =>
        getDistanceG(candidate) < getDistanceG(nearest) ? candidate : nearest,
    );
    const extraSnacks = EXTRA_SNACKS.filter(() => random() < extraSnackProbability);
    return [
      ...dishEntries,
      ...extraSnacks.flatMap((dish) => createDishEntries(date, "snack", dish)),
    ];
  }

  function addGutRecords(date: LocalDate) {
    const wasEaten = (key: FoodKey) =>
      [-1, -2].some((offset) =>
        entriesByDate.get(addDays(date, offset))?.some(({ foodId }) => foodId === FOOD_IDS[key]),
      );
    const badDayProbability = (wasEaten("onionRings") ? 0.55 : 0.02) + (wasEaten("oats") ? 0 : 0.3);
    const isBadDay = random() < badDayProbability;
    const pickSymptom = () => pickItem(isBadDay ? [2, 2, 3] : [0, 1, 1, 1, 2]);
    if (random() < 0.92) {
      const energy = pickItem(isBadDay ? [1, 2] : [2, 3, 3, 4]);
      const note = random() < 0.2 ? pickItem(isBadDay ? BAD_DAY_NOTES : GOOD_DAY_NOTES) : null;
      checkIns.push({ date, gas: pickSymptom(), bloating: pickSymptom(), energy, note });
    }
    for (const hours of random() < 0.2 ? [7.5, 17] : [7.5]) {
      stoolLogs.push({
        id: `${date}-stool-${hours}`,
        ...createStoolTime(date, getLocalTime(date, hours + random())),
        bristolType: pickItem<BristolType>(isBadDay ? [1, 2, 2, 6, 6] : [3, 3, 4, 4, 4, 5]),
        note: null,
      });
    }
  }

  const today = toLocalDate(now);
  for (let offset = dayCount - 1; offset > 0; offset -= 1) {
    if (skippedDayOffsets.includes(offset)) continue;
    const date = addDays(today, -offset);
    entriesByDate.set(date, createDayEntries(date));
    addGutRecords(date);
  }
  // Today is in progress. Its entries are older than `now`, so that new ones sort after them.
  const todayEntries = (["breakfast", "lunch"] as const)
    .flatMap((slot) => createDishEntries(today, slot, DISHES[slot][0]))
    .map((entry, index) => ({
      ...entry,
      createdAt: new Date(now.getTime() - 1000 + index).toISOString(),
    }));

  return { entries: [...[...entriesByDate.values()].flat(), ...todayEntries], stoolLogs, checkIns };
}
