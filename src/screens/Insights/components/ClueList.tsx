import { Fragment } from "react";

import { Badge } from "@/components/feedback/Badge";
import { DashedDivider } from "@/components/layout/Divider";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import type { Clue } from "@/domain/patterns";
import { createStyleHook } from "@/theme/createStyleHook";
import { useIsCompact } from "@/theme/useIsCompact";

import { formatEatenFood } from "../insightLabels";

import { ShareBar } from "./ShareBar";

type ClueTone = "primary" | "accent";

function ClueRow({ clue, tone }: { clue: Clue; tone: ClueTone }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { food, goodDays, badDays, isSignificant } = clue;
  const name = formatEatenFood(food);
  const verdict = isSignificant ? "steady clue" : "could be chance";
  const betterCounts = `${goodDays.count} of ${goodDays.totalCount} better`;
  const worseCounts = `${badDays.count} of ${badDays.totalCount} worse`;
  return (
    <Column
      accessible
      role="group"
      aria-label={`${name}, ${verdict}: before ${betterCounts} days and ${worseCounts} days`}
      style={styles.clue}
    >
      <Row isWrapping style={styles.nameRow}>
        <Text
          variant={isSignificant ? "body" : "label"}
          weight={isSignificant ? "bold" : "semibold"}
          color={isSignificant ? "text" : "textMuted"}
          numberOfLines={3}
          style={styles.name}
        >
          {name}
        </Text>
        {isSignificant ? (
          <Badge text={verdict} tone={tone} />
        ) : (
          <Text variant="caption" color="textMuted" style={styles.chance}>
            {verdict}
          </Text>
        )}
      </Row>
      <Row gap="xxs">
        <Text variant="caption" color="textMuted" style={styles.counts}>
          before {betterCounts},{isCompact ? "\n" : " "}
          {worseCounts}
        </Text>
        <Column gap="xxs" style={[styles.bars, !isSignificant && styles.quietBars]}>
          <ShareBar share={goodDays.count / goodDays.totalCount} color="primary" />
          <ShareBar share={badDays.count / badDays.totalCount} color="accent" />
        </Column>
      </Row>
    </Column>
  );
}

interface ClueListProps {
  title: string;
  tone: ClueTone;
  clues: readonly Clue[];
}

export function ClueList({ title, tone, clues }: ClueListProps) {
  return (
    <Column gap="xs">
      <Text variant="overline" role="heading" color={tone}>
        {title}
      </Text>
      {clues.length === 0 && (
        <Text variant="label" weight="regular" color="textMuted">
          No food stands out here so far.
        </Text>
      )}
      {clues.map((clue, index) => (
        <Fragment key={clue.food.foodId}>
          {index > 0 && <DashedDivider />}
          <ClueRow clue={clue} tone={tone} />
        </Fragment>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  clue: { gap: 2 },
  nameRow: { columnGap: 6, rowGap: 2 },
  name: { flexShrink: 1 },
  chance: {
    paddingHorizontal: 7,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border,
    borderRadius: 10,
  },
  counts: { flex: 1 },
  bars: { width: 68 },
  quietBars: { opacity: 0.45 },
}));
