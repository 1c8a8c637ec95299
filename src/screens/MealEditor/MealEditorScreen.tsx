import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useRef, type ComponentRef } from "react";
import { StyleSheet } from "react-native";
import type { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { Field } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Text } from "@/components/typography/Text";
import { computeMealFiberG, describeUnknownIngredients, MAX_INGREDIENT_COUNT } from "@/domain/meal";
import { INGREDIENT_LIMIT_MESSAGE } from "@/domain/mealForm";
import { useProAccess } from "@/hooks/useProAccess";
import { SPACING } from "@/theme/tokens";

import { FiberTotalCard } from "./components/FiberTotalCard";
import { IngredientList } from "./components/IngredientList";
import { useMealDraft } from "./hooks/useMealDraft";
import { useMealForm } from "./hooks/useMealForm";
import type { MealEditorScreenProps } from "./routes";

export function MealEditorScreen({ navigation }: MealEditorScreenProps<"MealEditor">) {
  const { isPro } = useProAccess();
  const { original, items } = useMealDraft();
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  // Both errors are shown above the ingredients.
  const form = useMealForm({ onInvalid: () => scrollView.current?.scrollTo({ y: 0 }) });
  const { mealId } = original;

  const openPicker = () => navigation.navigate("AddFood");

  const header = (
    <ScreenHeader
      title={mealId === undefined ? "New meal" : "Edit meal"}
      exit="close"
      onExit={navigation.goBack}
      trailing={
        mealId !== undefined && (
          <IconButton icon={Trash} label="Delete meal" onPress={() => form.deleteMeal(mealId)} />
        )
      }
    />
  );
  const saveButton = (
    <Button
      label={isPro ? "Save meal" : "Renew Pro to save"}
      icon={isPro ? undefined : Lock}
      isBusy={form.isSaving}
      onPress={form.submit}
    />
  );

  return (
    <Screen header={header} footer={saveButton}>
      <ScreenScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <Field label="Name" error={form.nameError}>
          <TextField
            label="Meal name"
            placeholder="Overnight oats, Sunday chili…"
            enterKeyHint="done"
            value={form.name}
            isInvalid={form.nameError !== undefined}
            onChangeText={form.setName}
          />
        </Field>
        <IngredientList
          error={form.ingredientsError}
          onOpen={(row) => navigation.navigate("EditIngredient", { row })}
        />
        {items.length < MAX_INGREDIENT_COUNT && (
          <Button variant="secondary" icon={Plus} label="Add ingredient" onPress={openPicker} />
        )}
        {items.length === MAX_INGREDIENT_COUNT && (
          <Text variant="label" color="textMuted" align="center">
            {INGREDIENT_LIMIT_MESSAGE}
          </Text>
        )}
        {items.length > 0 && (
          <FiberTotalCard
            title="Whole meal"
            fiberG={computeMealFiberG(items)}
            note={describeUnknownIngredients(items)}
          />
        )}
      </ScreenScrollView>
      {form.discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
