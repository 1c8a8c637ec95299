import { useWindowDimensions, View } from "react-native";

import { CountStepper } from "@/components/forms/CountStepper";
import { ListRow } from "@/components/layout/ListRow";
import { getDeleteActionProps, SwipeToDelete } from "@/components/layout/SwipeToDelete";
import { describeFiberAmount } from "@/components/typography/FiberAmount";
import { formatQuantity } from "@/domain/formatQuantity";
import type { FoodPortion } from "@/domain/meal";
import { computePortionFiberG } from "@/domain/portion";
import { createStyleHook } from "@/theme/createStyleHook";
import { SPACING } from "@/theme/tokens";

// Past either limit the text needs the row's whole width, so the stepper moves below it.
const MAX_INLINE_FONT_SCALE = 1.3;
const MAX_INLINE_NAME_LENGTH = 40;

interface IngredientRowProps {
  item: FoodPortion;
  onPress(): void;
  onChangeCount(count: number): void;
  onRemove(): void;
}

export function IngredientRow({ item, onPress, onChangeCount, onRemove }: IngredientRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > MAX_INLINE_FONT_SCALE || item.label.length > MAX_INLINE_NAME_LENGTH;
  const subtitle = `${item.serving.label} · ${describeFiberAmount(computePortionFiberG(item))}`;
  const stepper = (
    <CountStepper size="small" subject={item.label} count={item.count} onChange={onChangeCount} />
  );
  return (
    <SwipeToDelete onDelete={onRemove}>
      <ListRow
        label={`${item.label}, ${subtitle}, ${formatQuantity(item.count, "serving")}`}
        title={item.label}
        subtitle={subtitle}
        action={isStacked ? undefined : <View style={styles.inlineStepper}>{stepper}</View>}
        onPress={onPress}
        {...getDeleteActionProps(onRemove)}
      />
      {isStacked && <View style={styles.stackedStepper}>{stepper}</View>}
    </SwipeToDelete>
  );
}

const useStyles = createStyleHook((colors) => ({
  inlineStepper: { paddingVertical: SPACING.xs, paddingRight: SPACING.xxs },
  stackedStepper: {
    alignItems: "flex-end",
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
