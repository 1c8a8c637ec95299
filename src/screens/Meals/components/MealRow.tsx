import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet } from "react-native";

import { QuickAddButton } from "@/components/buttons/QuickAddButton";
import { Touchable } from "@/components/buttons/Touchable";
import { IconBadge } from "@/components/illustrations/IconBadge";
import { ListRow } from "@/components/layout/ListRow";
import { getDeleteActionProps, SwipeToDelete } from "@/components/layout/SwipeToDelete";
import { describeFiberAmount, FiberAmount } from "@/components/typography/FiberAmount";
import { computeMealFiberG, describeUnknownIngredients, type Meal } from "@/domain/meal";
import { useAction } from "@/hooks/useAction";
import { useDeleteMeal } from "@/hooks/useMeals";
import { useQuickAdd } from "@/hooks/useQuickAdd";
import { useProGate } from "@/navigation/ProGate";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";

const NAMED_INGREDIENT_COUNT = 3;

/** Returns "Oats · Chia seeds · Pear · 2 more". */
function summarizeIngredients(items: Meal["items"]): string {
  const names = items.slice(0, NAMED_INGREDIENT_COUNT).map((item) => item.label);
  const omittedCount = items.length - names.length;
  return (omittedCount > 0 ? [...names, `${omittedCount} more`] : names).join(" · ");
}

interface MealRowProps {
  meal: Meal;
  onLog(meal: Meal, onUndone: () => void): Promise<void>;
}

/** The plus button logs the meal and the row edits it. Without Pro, both open the Paywall. */
export function MealRow({ meal, onLog }: MealRowProps) {
  const navigation = useNavigation();
  const { isPro, requirePro } = useProGate();
  const deleteMeal = useDeleteMeal();
  const { run: onDelete } = useAction(() => deleteMeal(meal.id));
  const { isAdded, add } = useQuickAdd((onUndone) => onLog(meal, onUndone));

  const { id, name, items } = meal;
  const fiberG = computeMealFiberG(items);
  const subtitle = describeUnknownIngredients(items) ?? summarizeIngredients(items);
  const label = `${name}, ${subtitle}, ${describeFiberAmount(fiberG)}`;
  const rowProps = {
    title: name,
    subtitle,
    trailing: <FiberAmount grams={fiberG} />,
    onPress: () => requirePro(() => navigation.navigate("MealFlow", { mealId: id, name, items })),
  };

  if (!isPro) {
    const lockButton = (
      <Touchable label={`Add ${name}, Pro`} onPress={() => requirePro(add)} style={styles.lock}>
        <IconBadge icon={Lock} tone="pro" />
      </Touchable>
    );
    return <ListRow label={`${label}, Pro`} action={lockButton} {...rowProps} />;
  }
  return (
    <SwipeToDelete onDelete={onDelete}>
      <ListRow
        label={label}
        action={<QuickAddButton label={`Add ${name}`} isAdded={isAdded} onPress={add} />}
        {...rowProps}
        {...getDeleteActionProps(onDelete)}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  lock: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: SPACING.xxs },
});
