import { useFormState, useWatch } from "react-hook-form";

import { Button } from "@/components/buttons/Button";
import { SlotField } from "@/components/food/SlotField";
import { FormScrollView } from "@/components/layout/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { formatBarcode } from "@/domain/barcodeText";
import { FIBER_FIELD_RULES, parseNumberField } from "@/domain/numberField";
import { createPlainServing } from "@/domain/portion";
import { useAction } from "@/hooks/useAction";
import { useStorage } from "@/hooks/useStorage";
import { useFoodDestination } from "@/navigation/FoodDestination";
import type { FoodPickerScreenProps } from "@/navigation/routes";
import { useConfirmDiscard } from "@/navigation/useConfirmDiscard";

import { getAddLabel } from "../FoodDetail/getAddLabel";

import { BarcodeNote } from "./components/BarcodeNote";
import { ManualFoodFields } from "./components/ManualFoodFields";
import { useManualFoodForm } from "./useManualFoodForm";

export function ManualEntryScreen({ route, navigation }: FoodPickerScreenProps<"ManualEntry">) {
  const { barcode = null } = route.params;
  const destination = useFoodDestination();
  const { foodService } = useStorage();
  const { control, handleSubmit } = useManualFoodForm(
    { name: route.params.name ?? "", fiberG: "" },
    false,
  );
  const { allowExit, discardDialog } = useConfirmDiscard(useFormState({ control }).isDirty);
  const typedFiber = parseNumberField(useWatch({ control, name: "fiberG" }), FIBER_FIELD_RULES);

  const add = useAction(
    async ({ name, fiberG }: { name: string; fiberG: number }) => {
      // A barcode is remembered even without a name, so that the next scan finds it.
      const foodName = name || (barcode && `Product ${formatBarcode(barcode)}`);
      const food = foodName
        ? await foodService.resolveManualFood({ name: foodName, fiberG, barcode })
        : null;
      await destination.addPortion(food, { serving: createPlainServing(fiberG), count: 1 });
      allowExit();
      destination.closePicker();
    },
    { isSingleUse: true },
  );

  return (
    <Screen
      header={<ScreenHeader title="Manual entry" exit="back" onExit={navigation.goBack} />}
      footer={
        <Button
          label={getAddLabel(destination, "value" in typedFiber ? typedFiber.value : null)}
          onPress={() => handleSubmit(add.run)()}
        />
      }
    >
      <FormScrollView>
        <ManualFoodFields control={control} nameLabel="Name (optional)" autoFocus />
        {destination.kind === "journal" && (
          <SlotField slot={destination.slot} onChange={destination.setSlot} />
        )}
        {barcode !== null && <BarcodeNote barcode={barcode} />}
      </FormScrollView>
      {discardDialog}
    </Screen>
  );
}
