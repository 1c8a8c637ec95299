import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { Food } from "@understory/catalog";
import { View } from "react-native";

import { ListCard } from "@/components/layout/ListCard";
import { SectionHeader } from "@/components/layout/SectionHeader";
import type { LocalDate } from "@/domain/dates";
import { createFoodPortion, getDefaultSlot } from "@/domain/entry";
import type { Portion } from "@/domain/portion";
import { useLogEntries } from "@/hooks/useEntries";
import { useFoodSuggestions } from "@/hooks/useFoods";
import { useServices } from "@/hooks/useServices";

import { FoodResultRow } from "../../AddFood/components/FoodResultRow";

const ROW_COUNT = 2;

/** One-tap foods for an empty day: the user's own first. */
export function StarterFoods({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const logEntries = useLogEntries(date);
  const { data } = useFoodSuggestions("catalog", useIsFocused());
  if (!data) return null;

  const addPortion = (food: Food, portion: Portion, onUndone: () => void) =>
    logEntries({
      slot: getDefaultSlot(clock.getNow()),
      food,
      contents: [createFoodPortion(food, portion)],
      onUndone,
    });
  const openFood = (food: Food) =>
    navigation.navigate("LogFlow", { date, screen: "FoodDetail", params: { food } });

  return (
    <View>
      <SectionHeader title="Easy ways to start" />
      <ListCard>
        {[...data.pinned, ...data.recent, ...data.starters].slice(0, ROW_COUNT).map((record) => (
          <FoodResultRow
            key={record.food.id}
            record={record}
            onAdd={addPortion}
            onOpen={openFood}
          />
        ))}
      </ListCard>
    </View>
  );
}
