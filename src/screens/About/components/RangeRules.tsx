import { StyleSheet } from "react-native";

import { Card } from "@/components/layout/Card";
import { DashedDivider } from "@/components/layout/Divider";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import {
  BASE_TARGETS_G,
  MAX_TARGET_G,
  OLDER_ADULT_AGE,
  PLANT_DIET_BONUS_G,
  RAMP_STEP_G,
  RANGE_ABOVE_TARGET_G,
  RANGE_BELOW_TARGET_G,
} from "@/domain/plan";
import { SPACING } from "@/theme/tokens";

const TARGET_ROWS = [
  { label: "Female", ...BASE_TARGETS_G.female },
  { label: "Male", ...BASE_TARGETS_G.male },
  { label: "Everyone else", ...BASE_TARGETS_G.other },
];

const RULES = [
  `A vegetarian or vegan diet adds ${PLANT_DIET_BONUS_G} g to the target, up to ${MAX_TARGET_G} g.`,
  `Your range runs from ${RANGE_BELOW_TARGET_G} g below your target to ${RANGE_ABOVE_TARGET_G} g above it.`,
  `If your gut is sensitive or you eat little fiber now, your goal starts lower and grows by ${RAMP_STEP_G} g a week.`,
];

export function RangeRules() {
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text variant="overline" color="textMuted">
          Daily target
        </Text>
        {TARGET_ROWS.map(({ label, younger, older }) => (
          <Row key={label} accessible justify="space-between" isWrapping>
            <Text weight="semibold">{label}</Text>
            <Text variant="subheading">
              {younger} g
              <Text variant="label" weight="regular" color="textMuted">
                {older === younger ? " at any age" : `, ${older} g from age ${OLDER_ADULT_AGE}`}
              </Text>
            </Text>
          </Row>
        ))}
      </Column>
      <DashedDivider />
      {RULES.map((rule) => (
        <Text key={rule} variant="label" weight="regular" color="textMuted">
          {rule}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
