import { Card } from "@/components/layout/Card";
import { Column, Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { FiberAmount } from "@/components/typography/FiberAmount";
import { Text } from "@/components/typography/Text";
import { useToday } from "@/hooks/useNow";
import { useDayPlan } from "@/hooks/useProfile";

interface FiberTotalCardProps {
  title: string;
  /** `null` when the fiber is unknown. */
  fiberG: number | null;
  note?: string | null;
}

/** An amount of fiber with its share of today's goal. */
export function FiberTotalCard({ title, fiberG, note }: FiberTotalCardProps) {
  const { goalG } = useDayPlan(useToday());
  return (
    <Card hasTape accessible aria-live="polite">
      <Row justify="space-between" gap="xs" isWrapping>
        <Column>
          <Text variant="overline" color="textMuted">
            {title}
          </Text>
          <FiberAmount grams={fiberG} size="display" />
        </Column>
        {fiberG !== null && (
          <Annotation>{`${Math.round((100 * fiberG) / goalG)}% of your\ndaily goal`}</Annotation>
        )}
      </Row>
      {note ? (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
