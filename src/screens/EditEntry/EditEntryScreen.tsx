import { useSavedFood } from "@/hooks/useFoods";
import type { LogFlowScreenProps } from "@/navigation/routes";

import { PendingScreen } from "../FoodDetail/components/PendingScreen";

import { FoodEntryEditor } from "./components/FoodEntryEditor";
import { ManualEntryEditor } from "./components/ManualEntryEditor";
import { MealEntryEditor } from "./components/MealEntryEditor";

export function EditEntryScreen({ route }: LogFlowScreenProps<"EditEntry">) {
  const { entry } = route.params;
  const { data: record, isError, refetch } = useSavedFood(entry.foodId);

  if (entry.mealId !== null) return <MealEntryEditor entry={entry} />;
  if (record === undefined) return <PendingScreen isError={isError} onRetry={refetch} />;
  if (record === null || record.food.source === "manual") {
    return <ManualEntryEditor entry={entry} record={record} />;
  }
  return <FoodEntryEditor entry={entry} record={record} />;
}
