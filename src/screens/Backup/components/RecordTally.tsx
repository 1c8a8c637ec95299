import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import type { RecordCounts } from "@/domain/backup";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

const FIGURES = [
  { table: "entries", singular: "entry", plural: "entries" },
  { table: "stoolLogs", singular: "stool", plural: "stools" },
  { table: "checkIns", singular: "check-in", plural: "check-ins" },
  { table: "meals", singular: "meal", plural: "meals" },
] as const;

/** What a journal holds. It shows dashes while `counts` is not known. */
export function RecordTally({ counts }: { counts: RecordCounts | undefined }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Row isWrapping style={styles.tally}>
      {FIGURES.map(({ table, singular, plural }) => (
        <Column
          key={table}
          accessible
          align="center"
          style={isCompact ? styles.half : styles.quarter}
        >
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {counts?.[table].toLocaleString("en-US") ?? "–"}
          </Text>
          <Text variant="caption" color="textMuted">
            {counts?.[table] === 1 ? singular : plural}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  tally: {
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  quarter: { flexGrow: 1 },
  half: { width: "50%" },
}));
