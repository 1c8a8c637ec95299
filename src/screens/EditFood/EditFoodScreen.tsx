import Trash from "lucide-react-native/icons/trash";
import { useFormState } from "react-hook-form";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { FormScrollView } from "@/components/layout/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Text } from "@/components/typography/Text";
import { createPlainServing, listServings } from "@/domain/portion";
import { useAction } from "@/hooks/useAction";
import { useRemoveFood } from "@/hooks/useFoods";
import { useStorage } from "@/hooks/useStorage";
import { useFoodDestination } from "@/navigation/FoodDestination";
import type { FoodPickerScreenProps } from "@/navigation/routes";
import { useConfirmDiscard } from "@/navigation/useConfirmDiscard";

import { BarcodeNote } from "../ManualEntry/components/BarcodeNote";
import { ManualFoodFields } from "../ManualEntry/components/ManualFoodFields";
import { useManualFoodForm } from "../ManualEntry/useManualFoodForm";

/** Edits or removes one of the user's own foods. */
export function EditFoodScreen({ route, navigation }: FoodPickerScreenProps<"EditFood">) {
  const { food } = route.params;
  const { foodService } = useStorage();
  const { closePicker } = useFoodDestination();
  const removeFood = useRemoveFood();
  const defaultValues = { name: food.name, fiberG: String(listServings(food)[0].fiberG ?? "") };
  const { control, handleSubmit } = useManualFoodForm(defaultValues, true);
  const { allowExit, discardDialog } = useConfirmDiscard(useFormState({ control }).isDirty);

  const save = useAction(
    async ({ name, fiberG }: { name: string; fiberG: number }) => {
      await foodService.saveFood({ ...food, name, servings: [createPlainServing(fiberG)] });
      allowExit();
      navigation.goBack();
    },
    { isSingleUse: true },
  );
  const remove = useAction(
    async () => {
      await removeFood(food);
      allowExit();
      // A food that was opened from Today has no list to return to.
      const hasList = navigation.getState().routes.some(({ name }) => name === "AddFood");
      if (hasList) navigation.popTo("AddFood");
      else closePicker();
    },
    { isSingleUse: true },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Edit food"
          exit="back"
          onExit={navigation.goBack}
          trailing={<IconButton icon={Trash} label="Remove food" onPress={() => remove.run()} />}
        />
      }
      footer={<Button label="Save food" onPress={() => handleSubmit(save.run)()} />}
    >
      <FormScrollView>
        <ManualFoodFields control={control} nameLabel="Name" />
        {food.barcode !== null && <BarcodeNote barcode={food.barcode} />}
        <Text variant="caption" color="textMuted">
          Entries you already logged stay as they are.
        </Text>
      </FormScrollView>
      {discardDialog}
    </Screen>
  );
}
