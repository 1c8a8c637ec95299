import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { z } from "zod";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import type { Meal } from "@/domain/meal";
import { describeExcessIngredients, mealFormSchema } from "@/domain/mealForm";
import { useAction } from "@/hooks/useAction";
import { useDeleteMeal, useSaveMeal } from "@/hooks/useMeals";
import { useProGate } from "@/navigation/ProGate";
import { useConfirmDiscard } from "@/navigation/useConfirmDiscard";

import { useMealDraft } from "./useMealDraft";

/** The meal's name, its validation, and the three ways out of the editor. */
export function useMealForm({ onInvalid }: { onInvalid(): void }) {
  const navigation = useNavigation();
  const { original, items, hasChangedIngredients } = useMealDraft();
  const { requirePro } = useProGate();
  const showSnackbar = useShowSnackbar();
  const saveMeal = useSaveMeal();
  const deleteMeal = useDeleteMeal();
  const [name, setName] = useState(original.name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { allowExit, discardDialog } = useConfirmDiscard(
    hasChangedIngredients || name.trim() !== original.name.trim(),
  );

  // An offer to undo a change to the draft must not outlive the draft.
  useEffect(
    () => navigation.addListener("beforeRemove", () => showSnackbar(null)),
    [navigation, showSnackbar],
  );

  function closeEditor() {
    allowExit();
    navigation.goBack();
  }

  const save = useAction(
    async (fields: Pick<Meal, "name" | "items">) => {
      await saveMeal(fields, original.mealId);
      closeEditor();
      showSnackbar({ text: "Meal saved" });
    },
    { isSingleUse: true },
  );
  const remove = useAction(
    (mealId: string) => {
      closeEditor();
      return deleteMeal(mealId);
    },
    { isSingleUse: true },
  );

  const result = mealFormSchema.safeParse({ name, items });
  const errors = wasSubmitted && !result.success ? z.flattenError(result.error).fieldErrors : {};

  return {
    name,
    setName,
    nameError: errors.name?.[0],
    ingredientsError: describeExcessIngredients(items.length) ?? errors.items?.[0],
    isSaving: save.isPending,
    discardDialog,
    deleteMeal: remove.run,
    submit() {
      setWasSubmitted(true);
      if (result.success) requirePro(() => save.run(result.data));
      else onInvalid();
    },
  };
}
