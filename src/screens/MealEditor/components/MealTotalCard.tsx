import { Card } from "@/components/layout/Card";
import { Column, Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { FiberAmount } from "@/components/typography/FiberAmount";
import { Text } from "@/components/typography/Text";
import { computeMealFiberG, describeUnknownIngredients, type FoodPortion } from "@/domain/meal";
import { useToday } from "@/hooks/useNow";
import { useDayPlan } from "@/hooks/useProfile";

export function MealTotalCard({ items }: { items: readonly FoodPortion[] }) {
  const { goalG } = useDayPlan(useToday());
  const fiberG = computeMealFiberG(items);
  const unknownNote = describeUnknownIngredients(items);
  return (
    <Card hasTape accessible aria-live="polite">
      <Row justify="space-between" gap="xs" isWrapping>
        <Column>
          <Text variant="overline" color="textMuted">
            Whole meal
          </Text>
          <FiberAmount grams={fiberG} size="display" />
        </Column>
        {fiberG !== null && (
          <Annotation>{`${Math.round((100 * fiberG) / goalG)}% of your\ndaily goal`}</Annotation>
        )}
      </Row>
      {fiberG !== null && unknownNote !== null && (
        <Text variant="caption" color="textMuted">
          Could be more: {unknownNote}
        </Text>
      )}
    </Card>
  );
}
