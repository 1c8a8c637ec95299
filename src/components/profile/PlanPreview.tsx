import { StyleSheet } from "react-native";

import { formatGrams } from "@/domain/fiber";
import {
  computeDailyGoal,
  computeFill,
  formatRange,
  listRemainingRampSteps,
  RAMP_STEP_G,
  type FiberPlan,
} from "@/domain/plan";
import type { CharacterId } from "@/domain/profile";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

import { RangeBand } from "../charts/RangeBand";
import { Character } from "../illustrations/Character";
import { Card } from "../layout/Card";
import { Column, Row } from "../layout/Stack";
import { Annotation } from "../typography/Annotation";
import { Text } from "../typography/Text";

import { RampChart } from "./RampChart";

interface PlanPreviewProps {
  plan: FiberPlan;
  isGutSensitive: boolean;
  characterId: CharacterId;
}

function describePace(plan: FiberPlan, isRamping: boolean, isGutSensitive: boolean): string {
  if (!isRamping) return "Anywhere in your range is a good day. There's no need to hit it exactly.";
  const reason = isGutSensitive ? "Your gut is sensitive" : "Your gut needs time to adjust";
  return `${reason}, so we add ${RAMP_STEP_G}\u00A0g each week until you reach ${formatGrams(plan.targetG)}\u00A0g.`;
}

/** The range, goal and ramp of `plan` on its effective date. */
export function PlanPreview({ plan, isGutSensitive, characterId }: PlanPreviewProps) {
  const isCompact = useIsCompact();
  const goalG = computeDailyGoal(plan, plan.effectiveDate);
  const laterGoalsG = listRemainingRampSteps(plan, plan.effectiveDate).map((step) => step.goalG);
  const isRamping = laterGoalsG.length > 0;
  const isRampStart = isRamping && plan.rampStartDate === plan.effectiveDate;

  return (
    <Column gap="sm">
      <Card hasTape style={styles.card}>
        <Row justify="space-between">
          <Column isFlexible>
            <Text variant="overline" color="textMuted">
              Your daily range
            </Text>
            <Row accessible align="baseline" gap="xxs" isWrapping>
              <Text variant="display">{formatRange(plan)}</Text>
              <Text color="textMuted">g</Text>
            </Row>
          </Column>
          <Character
            id={characterId}
            size={isCompact ? 64 : 96}
            fill={computeFill(goalG, plan.targetG)}
          />
        </Row>
        <RangeBand
          plan={plan}
          goalG={goalG}
          totalG={0}
          caption={`${isRampStart ? "start" : "goal"} ${formatGrams(goalG)} g`}
        />
      </Card>
      <Card style={styles.card}>
        <Column>
          <Text variant="overline" color="textMuted">
            {isRampStart ? "Starting goal" : "Daily goal"}
          </Text>
          <Row justify="space-between" isWrapping>
            <Text variant="title">{formatGrams(goalG)} g a day</Text>
            <Annotation>{isRamping ? "gently does it" : "ready to grow"}</Annotation>
          </Row>
        </Column>
        <Text color="textMuted">{describePace(plan, isRamping, isGutSensitive)}</Text>
        {isRamping && <RampChart weeklyGoalsG={[goalG, ...laterGoalsG]} />}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
