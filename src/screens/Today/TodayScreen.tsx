import { useIsFocused, useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { LoadError } from "@/components/feedback/LoadError";
import { SkeletonCard } from "@/components/feedback/SkeletonCard";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { Row } from "@/components/layout/Stack";
import type { LocalDate } from "@/domain/dates";
import type { Slot } from "@/domain/entry";
import { useDayOverview } from "@/hooks/useEntries";
import { useToday } from "@/hooks/useNow";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

import { CheckInButton } from "../GutJournal/CheckInButton";
import { StoolButton } from "../GutJournal/StoolButton";

import { DateSwitcher } from "./components/DateSwitcher";
import { DayPage } from "./components/DayPage";
import { StreakBadge } from "./components/StreakBadge";

export function TodayScreen() {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const today = useToday();
  // Without a past date, the screen follows midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate>();
  const pastDate = pickedDate !== undefined && pickedDate < today ? pickedDate : undefined;
  const date = pastDate ?? today;
  // The overview waits while a modal covers it, so the user sees the character fill on return.
  const { data: overview, isError, refetch } = useDayOverview(date, today, useIsFocused());

  const openAddFood = (slot?: Slot) => navigation.navigate("LogFlow", { date: pastDate, slot });

  const header = (
    <Row justify="space-between" gap="xxs">
      <DateSwitcher
        date={date}
        today={today}
        onChange={(newDate) => setPickedDate(newDate < today ? newDate : undefined)}
      />
      {pastDate !== undefined && (
        <Button
          size="small"
          variant="secondary"
          label="Back to today"
          text="Today"
          onPress={() => setPickedDate(undefined)}
        />
      )}
      {pastDate === undefined && overview && <StreakBadge dayCount={overview.streakDayCount} />}
    </Row>
  );
  const footer = (
    <Row gap="xs" isWrapping style={styles.actions}>
      <Button
        label="Add food"
        icon={isCompact ? undefined : Plus}
        onPress={() => openAddFood()}
        style={styles.addButton}
      />
      <StoolButton date={date} />
      <CheckInButton date={date} />
    </Row>
  );

  return (
    <Screen isTab header={header} footer={footer}>
      <ScreenScrollView>
        {isError && <LoadError onRetry={refetch} />}
        {!isError && !overview && <SkeletonCard />}
        {!isError && overview && (
          <DayPage
            overview={overview}
            isToday={overview.date === today}
            onAddToSlot={openAddFood}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -SPACING.xxs },
  addButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
