import Trash from "lucide-react-native/icons/trash";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { FormScrollView } from "@/components/layout/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import {
  computePortionFiberG,
  includeServing,
  listServings,
  resolveServing,
  type Portion,
} from "@/domain/portion";
import { getCorrectedFood } from "@/domain/savedFood";
import { useSavedFood } from "@/hooks/useFoods";
import { useConfirmDiscard } from "@/navigation/useConfirmDiscard";

import { CorrectFiberButton } from "../FoodDetail/components/CorrectFiberButton";
import { FoodHeading } from "../FoodDetail/components/FoodHeading";
import { PendingScreen } from "../FoodDetail/components/PendingScreen";
import { PortionFields } from "../FoodDetail/components/PortionFields";
import { usePortionForm } from "../FoodDetail/hooks/usePortionForm";

import { FiberTotalCard } from "./components/FiberTotalCard";
import { useMealDraft } from "./hooks/useMealDraft";
import type { MealEditorScreenProps } from "./routes";

export function EditIngredientScreen({
  route,
  navigation,
}: MealEditorScreenProps<"EditIngredient">) {
  const { key, item } = route.params.row;
  const { changeIngredient, removeIngredient } = useMealDraft();
  const { data: record, isError, refetch } = useSavedFood(item.foodId);
  const food = record ? getCorrectedFood(record) : null;
  const serving = (food && resolveServing(food, item.serving)) ?? item.serving;
  const form = usePortionForm(food, includeServing(food ? listServings(food) : [], serving), item);
  const { allowExit, discardDialog } = useConfirmDiscard(
    form.count !== item.count || form.serving.label !== serving.label || Boolean(form.amountText),
  );

  if (record === undefined) return <PendingScreen isError={isError} onRetry={refetch} />;

  function returnToEditor() {
    allowExit();
    navigation.popTo("MealEditor");
  }
  function applyPortion(portion: Portion) {
    changeIngredient(key, portion);
    returnToEditor();
  }
  function remove() {
    removeIngredient(key);
    returnToEditor();
  }

  const removeButton = <IconButton icon={Trash} label="Remove ingredient" onPress={remove} />;
  return (
    <Screen
      header={<ScreenHeader exit="back" onExit={navigation.goBack} trailing={removeButton} />}
      footer={<Button label="Update ingredient" onPress={() => form.submit(applyPortion)} />}
    >
      <FormScrollView>
        <FoodHeading name={item.label} brand={item.brand} />
        <FiberTotalCard
          title="This ingredient"
          fiberG={form.portion ? computePortionFiberG(form.portion) : 0}
        />
        <PortionFields form={form} />
        {record && record.food.source !== "manual" && (
          <CorrectFiberButton food={record.food} serving={form.serving} />
        )}
      </FormScrollView>
      {discardDialog}
    </Screen>
  );
}
