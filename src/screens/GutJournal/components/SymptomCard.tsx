import { StyleSheet } from "react-native";

import { StepSlider } from "@/components/forms/StepSlider";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/theme/tokens";

import type { SymptomScale } from "../gutLabels";

interface SymptomCardProps {
  scale: SymptomScale;
  level: number;
  onChange(level: number): void;
}

/** Screen readers get the slider alone, which says the title and the step. */
export function SymptomCard({ scale, level, onChange }: SymptomCardProps) {
  return (
    <Card style={styles.card}>
      <Row aria-hidden justify="space-between" isWrapping>
        <Text variant="subheading">{scale.title}</Text>
        <Annotation>{scale.stepNames[level]}</Annotation>
      </Row>
      <StepSlider
        label={scale.title}
        stepNames={scale.stepNames}
        value={level}
        onChange={onChange}
      />
      <Row aria-hidden justify="space-between">
        {[scale.lowLabel, scale.highLabel].map((label) => (
          <Text key={label} variant="caption" color="textMuted">
            {label}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingHorizontal: SPACING.md },
});
