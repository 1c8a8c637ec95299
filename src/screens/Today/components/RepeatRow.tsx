import Repeat from "lucide-react-native/icons/repeat-2";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/illustrations/Icon";
import { Column } from "@/components/layout/Stack";
import { FiberAmount } from "@/components/typography/FiberAmount";
import { Text } from "@/components/typography/Text";
import type { LocalDate } from "@/domain/dates";
import { computeTotalG, type Entry, type Slot } from "@/domain/entry";
import { isFiberUnknown } from "@/domain/portion";
import { useLogEntries } from "@/hooks/useEntries";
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
  const logEntries = useLogEntries();
  const { add } = useQuickAdd((onUndone) =>
    logEntries({ date, slot, contents: previousEntries, onUndone }),
  );
  const title = isToday ? `Repeat yesterday's ${slot}` : `Repeat the previous day's ${slot}`;
  const names = previousEntries.map(({ label }) => label).join(" · ");
  return (
    <Touchable label={`${title}: ${names}`} onPress={add} style={styles.row}>
      <Icon icon={Repeat} color="primary" />
      <Column isFlexible>
        <Text variant="label" weight="bold" color="primary">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {names}
        </Text>
      </Column>
      <FiberAmount
        grams={previousEntries.every(isFiberUnknown) ? null : computeTotalG(previousEntries)}
      />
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
