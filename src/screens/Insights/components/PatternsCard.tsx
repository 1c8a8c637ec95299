import type { LucideIcon } from "lucide-react-native";
import Lock from "lucide-react-native/icons/lock";
import Scale from "lucide-react-native/icons/scale";
import { View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { SkeletonRow } from "@/components/feedback/SkeletonRow";
import { IconBadge, type Tone } from "@/components/illustrations/IconBadge";
import { Card } from "@/components/layout/Card";
import { WavyDivider } from "@/components/layout/Divider";
import { Column, Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import { formatQuantity } from "@/domain/formatQuantity";
import { MIN_CHECK_IN_COUNT, type Patterns } from "@/domain/patterns";
import { useProGate } from "@/navigation/ProGate";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

import { ClueList } from "./ClueList";

type PatternsWith<Status> = Extract<Patterns, { status: Status }>;

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

function Notice({ icon, tone, title, message }: NoticeProps) {
  return (
    <Column align="center" gap="xxs">
      <IconBadge icon={icon} tone={tone} size={48} />
      <Text weight="bold" align="center">
        {title}
      </Text>
      <Text variant="label" weight="regular" color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

function CheckInProgress({ checkInCount }: PatternsWith<"tooFewCheckIns">) {
  const styles = useStyles();
  const progressText = `${checkInCount} of ${MIN_CHECK_IN_COUNT} check-in days`;
  return (
    <Column gap="xs">
      <Text variant="subheading">
        keep logging, {formatQuantity(MIN_CHECK_IN_COUNT - checkInCount, "more day")}
      </Text>
      <Row accessible role="progressbar" aria-label={progressText} gap="xxs">
        {Array.from({ length: MIN_CHECK_IN_COUNT }, (_, index) => (
          <View key={index} style={[styles.day, index < checkInCount && styles.loggedDay]} />
        ))}
      </Row>
      <Text variant="label" weight="regular" color="textMuted">
        {progressText}. Then you’ll see which foods tend to come before your better and worse days.
      </Text>
    </Column>
  );
}

function NoComparison({ goodDayCount, badDayCount }: PatternsWith<"noComparison">) {
  const missingKind = goodDayCount > 0 ? "worse" : badDayCount > 0 ? "better" : "better or worse";
  return (
    <Notice
      icon={Scale}
      title="Nothing to compare yet"
      message={`Clues compare the food before better days with the food before worse ones. So far, no ${missingKind} day follows a day with food logged. Keep logging both.`}
    />
  );
}

function Clues({ betterClues, worseClues }: PatternsWith<"ready">) {
  const styles = useStyles();
  return (
    <>
      <ClueList title="More often before better days" tone="primary" clues={betterClues} />
      <WavyDivider />
      <ClueList title="More often before worse days" tone="accent" clues={worseClues} />
      <Column gap="xxs" style={styles.disclaimer}>
        <Text variant="caption">
          These are things that happened together, not causes. Talk to a clinician before cutting
          foods out.
        </Text>
        <Text variant="caption" color="textMuted">
          From the two days before each better or worse day in the last year. A steady clue is less
          likely to be chance.
        </Text>
      </Column>
    </>
  );
}

function PatternResults({ patterns }: { patterns: Patterns | null }) {
  if (!patterns) return <SkeletonRow />;
  if (patterns.status === "tooFewCheckIns") return <CheckInProgress {...patterns} />;
  if (patterns.status === "noComparison") return <NoComparison {...patterns} />;
  return <Clues {...patterns} />;
}

/** `patterns` is `null` while it loads. */
export function PatternsCard({ patterns }: { patterns: Patterns | null }) {
  const styles = useStyles();
  const { isPro, requirePro } = useProGate();
  return (
    <Card hasTape style={styles.card}>
      <Row justify="space-between" isWrapping>
        <Text variant="heading" role="heading">
          Patterns
        </Text>
        <Annotation>clues, not diagnoses</Annotation>
      </Row>
      {isPro ? (
        <PatternResults patterns={patterns} />
      ) : (
        <>
          <Notice
            icon={Lock}
            tone="pro"
            title="What comes before your good days?"
            message={`After ${MIN_CHECK_IN_COUNT} check-in days, Pro shows the foods that tend to come before your better and worse days.`}
          />
          <Button label="Unlock Patterns" onPress={() => requirePro()} />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.sm },
  day: { flex: 1, height: 10, borderRadius: RADIUS.round, backgroundColor: colors.surfaceMuted },
  loggedDay: { backgroundColor: colors.primary },
  disclaimer: {
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colors.background,
  },
}));
