import { SLOT_NAMES } from "@/domain/entry";
import { formatGrams } from "@/domain/fiber";
import type { FoodDestination } from "@/navigation/FoodDestination";

/** Returns "Add 8 g to Lunch", without the amount when `fiberG` is `null`. */
export function getAddLabel(destination: FoodDestination, fiberG: number | null): string {
  const amount = fiberG === null ? "" : ` ${formatGrams(fiberG)} g`;
  return `Add${amount} to ${destination.kind === "journal" ? SLOT_NAMES[destination.slot] : "the meal"}`;
}
