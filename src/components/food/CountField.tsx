import { StyleSheet } from "react-native";

import { formatCount } from "@/domain/portion";

import { Chip } from "../forms/Chip";
import { CountStepper } from "../forms/CountStepper";
import { Field } from "../forms/Field";
import { Row } from "../layout/Stack";

const COMMON_COUNTS = [0.25, 0.5, 1, 1.5, 2, 3];

export function CountField({ count, onChange }: { count: number; onChange(count: number): void }) {
  return (
    <Field label="How many">
      <CountStepper subject="servings" count={count} onChange={onChange} />
      <Row role="radiogroup" aria-label="How many" style={styles.row}>
        {COMMON_COUNTS.map((option) => (
          <Chip
            key={option}
            label={option === 1 ? "1 serving" : `${option} servings`}
            text={formatCount(option)}
            isSelected={option === count}
            onPress={() => onChange(option)}
            style={styles.chip}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between" },
  chip: { width: "15%", paddingHorizontal: 0 },
});
