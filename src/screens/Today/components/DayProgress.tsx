import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { RangeBand } from "@/components/charts/RangeBand";
import { Character, CHARACTER_NAMES } from "@/components/illustrations/Character";
import { Column, Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import type { LocalDate } from "@/domain/dates";
import { formatGrams } from "@/domain/fiber";
import { formatMonthDay } from "@/domain/formatDate";
import { computeFill, listRemainingRampSteps } from "@/domain/plan";
import { useShownCharacterId } from "@/hooks/useProAccess";
import { useDayPlan, useProfile } from "@/hooks/useProfile";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

import { getProgressNote } from "../getProgressNote";
import { useGoalCelebration } from "../useGoalCelebration";

interface DayProgressProps {
  date: LocalDate;
  isToday: boolean;
  totalG: number;
}

export function DayProgress({ date, isToday, totalG }: DayProgressProps) {
  const { goals } = useProfile().profile;
  const { plan, goalG } = useDayPlan(date);
  const characterId = useShownCharacterId();
  const characterSize = useIsCompact() ? 144 : 192;
  const fill = computeFill(totalG, goalG);
  const bounceStyle = useGoalCelebration(date, fill === 1);
  const note = getProgressNote({ totalG, goalG, plan, goals, isToday });
  const [nextStep] = isToday ? listRemainingRampSteps(plan, date) : [];

  return (
    <Column gap="xxs">
      <Row gap="xs">
        <Animated.View
          accessible
          role="progressbar"
          aria-label={`${CHARACTER_NAMES[characterId]}: ${formatGrams(totalG)} of ${formatGrams(goalG)} g fiber`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(fill * 100)}
          style={[styles.character, bounceStyle]}
        >
          <Character id={characterId} size={characterSize} fill={fill} />
        </Animated.View>
        <Column isFlexible>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatGrams(totalG)}
          </Text>
          <Text color="textMuted">
            of <Text weight="bold">{formatGrams(goalG)} g</Text> fiber
          </Text>
          <Annotation
            color={note.isGoalMet ? "primary" : "accent"}
            rotationDegrees={-3}
            style={styles.note}
          >
            {note.text}
          </Annotation>
        </Column>
      </Row>
      <RangeBand
        plan={plan}
        goalG={goalG}
        totalG={totalG}
        caption={
          nextStep && `next: ${formatGrams(nextStep.goalG)} g on ${formatMonthDay(nextStep.date)}`
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  character: { marginLeft: -SPACING.xxs },
  note: { marginTop: SPACING.sm },
});
