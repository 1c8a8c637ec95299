import type { Food } from "@understory/catalog";

import type { LocalDate } from "@/domain/dates";
import type { Slot } from "@/domain/entry";
import type { Portion } from "@/domain/portion";
import { createRequiredContext } from "@/hooks/createRequiredContext";

interface FoodReceiver {
  /**
   * Saves `food` among the user's foods, adds the portion and offers undo.
   * `food` is `null` for an unnamed manual amount.
   */
  addPortion(food: Food | null, portion: Portion, onUndone?: () => void): Promise<void>;
  /** Closes the food picker's screens. */
  closePicker(): void;
}

export interface JournalDestination extends FoodReceiver {
  kind: "journal";
  date: LocalDate;
  slot: Slot;
  setSlot(slot: Slot): void;
}

interface MealDestination extends FoodReceiver {
  kind: "meal";
}

/** Where the food picker's screens send the food that the user chooses. */
export type FoodDestination = JournalDestination | MealDestination;

export const [FoodDestinationContext, useFoodDestination] =
  createRequiredContext<FoodDestination>("FoodDestinationContext");
