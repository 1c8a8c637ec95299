import { RangeBand } from "@/components/charts/RangeBand";
import { Character } from "@/components/illustrations/Character";
import { Card } from "@/components/layout/Card";
import { Column, Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { FiberAmount } from "@/components/typography/FiberAmount";
import type { LocalDate } from "@/domain/dates";
import { computeTotalG } from "@/domain/entry";
import { formatGrams } from "@/domain/fiber";
import { formatMonthDay } from "@/domain/formatDate";
import { computeFill } from "@/domain/plan";
import { computePortionFiberG, computePortionFiberMg, type Portion } from "@/domain/portion";
import { useEntries } from "@/hooks/useEntries";
import { useToday } from "@/hooks/useNow";
import { useShownCharacterId } from "@/hooks/useProAccess";
import { useDayPlan } from "@/hooks/useProfile";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

interface DayEffectCardProps {
  date: LocalDate;
  /** `null` while the form is incomplete. */
  portion: Portion | null;
  /** The entry that `portion` replaces. */
  editedEntryId?: string;
}

/** The fiber of a portion and what it makes of the day's total. */
export function DayEffectCard({ date, portion, editedEntryId }: DayEffectCardProps) {
  const { plan, goalG } = useDayPlan(date);
  const characterId = useShownCharacterId();
  const characterSize = useIsCompact() ? 72 : 96;
  const dayName = date === useToday() ? "today" : formatMonthDay(date);
  const otherEntries = useEntries(date).data?.filter(({ id }) => id !== editedEntryId) ?? [];
  const fiberG = portion ? computePortionFiberG(portion) : 0;
  const newTotalG = computeTotalG([
    ...otherEntries,
    { fiberMg: portion ? computePortionFiberMg(portion) : 0 },
  ]);

  return (
    <Card hasTape>
      <Row gap="xs" style={{ marginBottom: SPACING.xxs }}>
        <Column isFlexible gap="xxs">
          <FiberAmount size="display" grams={fiberG} />
          <Annotation rotationDegrees={0}>
            {fiberG === null
              ? "counts as 0 g for now"
              : `brings ${dayName} to ${formatGrams(newTotalG)}\u00A0g`}
          </Annotation>
        </Column>
        <Character id={characterId} size={characterSize} fill={computeFill(newTotalG, goalG)} />
      </Row>
      <RangeBand
        plan={plan}
        goalG={goalG}
        totalG={computeTotalG(otherEntries)}
        previewTotalG={newTotalG}
      />
    </Card>
  );
}
