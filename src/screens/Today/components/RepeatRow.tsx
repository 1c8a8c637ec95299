import Repeat from "lucide-react-native/icons/repeat-2";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/illustrations/Icon";
import { Column } from "@/components/layout/Stack";
import { describeFiberAmount, FiberAmount } from "@/components/typography/FiberAmount";
import { Text } from "@/components/typography/Text";
import type { LocalDate } from "@/domain/dates";
import type { Entry, Slot } from "@/domain/entry";
import { computeMealFiberG, resolveIngredient } from "@/domain/meal";
import { useLogEntries } from "@/hooks/useEntries";
import { useIngredientFoods } from "@/hooks/useMeals";
import { useQuickAdd } from "@/hooks/useQuickAdd";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

interface RepeatRowProps {
  date: LocalDate;
  slot: Slot;
  isToday: boolean;
  previousEntries: Entry[];
}

/** Offers to log the previous day's entries of an empty slot again. */
export function RepeatRow({ date, slot, isToday, previousEntries }: RepeatRowProps) {
  const styles = useStyles();
  const logEntries = useLogEntries(date);
  // The new entries take the user's corrections since the previous day.
  const foods = useIngredientFoods(previousEntries);
  const contents = previousEntries.map((entry) => resolveIngredient(entry, foods));
  const fiberG = computeMealFiberG(contents);
  const { add } = useQuickAdd((onUndone) => logEntries({ slot, contents, onUndone }));
  const title = isToday ? `Repeat yesterday's ${slot}` : `Repeat the previous day's ${slot}`;
  const names = contents.map(({ label }) => label).join(" · ");
  return (
    <Touchable
      label={`${title}: ${names}, ${describeFiberAmount(fiberG)}`}
      onPress={add}
      style={styles.row}
    >
      <Icon icon={Repeat} color="primary" />
      <Column isFlexible>
        <Text variant="label" weight="bold" color="primary">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {names}
        </Text>
      </Column>
      <FiberAmount grams={fiberG} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 56,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.card,
    borderColor: colors.chartOutOfRange,
  },
}));
