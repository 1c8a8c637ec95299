import { useNavigation } from "@react-navigation/native";
import type { Food, Serving } from "@understory/catalog";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { Button } from "@/components/buttons/Button";
import type { FoodPickerScreenProps } from "@/navigation/routes";

export function CorrectFiberButton({ food, serving }: { food: Food; serving: Serving }) {
  const navigation = useNavigation<FoodPickerScreenProps<"FoodDetail">["navigation"]>();
  const isUnknown = serving.fiberG === null;
  return (
    <Button
      size="small"
      variant={isUnknown ? "secondary" : "plain"}
      icon={PencilLine}
      label={isUnknown ? "Add the fiber from its label" : "Correct the fiber value"}
      onPress={() => navigation.navigate("CorrectFiber", { food, serving })}
    />
  );
}
