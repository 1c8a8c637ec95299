import { Button } from "@/components/buttons/Button";
import { FiberInputCard } from "@/components/food/FiberInputCard";
import { FormScrollView } from "@/components/layout/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Text } from "@/components/typography/Text";
import { FIBER_FIELD_RULES } from "@/domain/numberField";
import type { FiberCorrection } from "@/domain/savedFood";
import { useAction } from "@/hooks/useAction";
import { useFoodRecord } from "@/hooks/useFoods";
import { useStorage } from "@/hooks/useStorage";
import type { FoodPickerScreenProps } from "@/navigation/routes";
import { useConfirmDiscard } from "@/navigation/useConfirmDiscard";

import { useFiberField } from "../ManualEntry/useFiberField";

export function CorrectFiberScreen({ route, navigation }: FoodPickerScreenProps<"CorrectFiber">) {
  const { food, serving } = route.params;
  const { foodService } = useStorage();
  const isCorrected = Boolean(useFoodRecord(food).data?.correction);
  // A serving cannot hold more fiber than it weighs.
  const field = useFiberField(
    serving.fiberG,
    Math.min(serving.grams ?? Infinity, FIBER_FIELD_RULES.max),
  );
  const { allowExit, discardDialog } = useConfirmDiscard(field.isDirty);

  const save = useAction(
    async (correction: FiberCorrection | null) => {
      await foodService.saveFood(food, { correction });
      allowExit();
      navigation.goBack();
    },
    { isSingleUse: true },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={serving.fiberG === null ? "Add the fiber" : "Correct the fiber"}
          exit="back"
          onExit={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save fiber value"
          onPress={() => field.submit((fiberG) => save.run({ ...serving, fiberG }))}
        />
      }
    >
      <FormScrollView>
        <FiberInputCard title={`Fiber in ${serving.label}`} autoFocus {...field.inputProps} />
        <Text color="textMuted" align="center">
          We&apos;ll use your value for <Text weight="bold">{food.name}</Text> from now on. Past
          entries stay as they are.
        </Text>
        {isCorrected && (
          <Button variant="plain" label="Use the original value" onPress={() => save.run(null)} />
        )}
      </FormScrollView>
      {discardDialog}
    </Screen>
  );
}
