import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Touchable } from "@/components/buttons/Touchable";
import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { addDays, toLocalDate, toLocalNoon, type LocalDate } from "@/domain/dates";
import { formatDateWithYear, formatRelativeDay, formatShortDate } from "@/domain/formatDate";
import { useServices } from "@/hooks/useServices";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";

interface DateSwitcherProps {
  date: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateSwitcher({ date, today, onChange }: DateSwitcherProps) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatRelativeDay(date, today);
  const subtitle = date >= addDays(today, -1) ? formatShortDate(date) : formatDateWithYear(date);

  return (
    <Row style={styles.switcher}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        label={`${title}, ${subtitle}. Choose a date`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.date, date !== today && styles.pastDate]}
      >
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label="Next day"
        disabled={date === today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title="Choose a date"
          value={toLocalNoon(date)}
          maximumDate={toLocalNoon(today)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            onChange(toLocalDate(value));
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { flexShrink: 1, marginLeft: -SPACING.sm },
  date: { flexShrink: 1, minHeight: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
  // A fixed width keeps the arrows under the finger while the weekday changes.
  pastDate: { width: 124 },
});
