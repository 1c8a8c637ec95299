import { Keyboard, StyleSheet, useWindowDimensions } from "react-native";

import { DIETS, GENDERS } from "@/domain/profile";

import { Chip } from "../forms/Chip";
import { Field } from "../forms/Field";
import { TextField } from "../forms/TextField";
import { Column, Row } from "../layout/Stack";

import { DIET_LABELS, GENDER_LABELS } from "./profileLabels";
import { useProfileField } from "./useProfileForm";

/** Two chips share a row until large text needs the whole width for one. */
const MIN_CHIP_WIDTH = 110;

interface ChoiceFieldProps<Value extends string> {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  field: { value: Value | null; error?: string; setValue(value: Value): void };
}

function ChoiceField<Value extends string>({
  label,
  options,
  optionLabels,
  field,
}: ChoiceFieldProps<Value>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Field label={label} error={field.error}>
      <Row role="radiogroup" aria-label={label} gap="xs" align="stretch" isWrapping>
        {options.map((option) => (
          <Chip
            key={option}
            label={option === "other" ? `Other ${label.toLowerCase()}` : optionLabels[option]}
            text={optionLabels[option]}
            isSelected={option === field.value}
            hasCheckMark
            style={[styles.chip, { minWidth: MIN_CHIP_WIDTH * fontScale }]}
            onPress={() => {
              Keyboard.dismiss();
              field.setValue(option);
            }}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Age, gender and diet: the answers that set the range. */
export function PersonalFields() {
  const age = useProfileField("age");
  const gender = useProfileField("gender");
  const diet = useProfileField("diet");
  return (
    <Column gap="lg">
      <Field label="Age" error={age.error}>
        <TextField
          label="Age"
          unit="years"
          inputMode="numeric"
          value={age.value}
          isInvalid={age.error !== undefined}
          onChangeText={age.setValue}
        />
      </Field>
      <ChoiceField label="Gender" options={GENDERS} optionLabels={GENDER_LABELS} field={gender} />
      <ChoiceField label="Diet" options={DIETS} optionLabels={DIET_LABELS} field={diet} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexBasis: "40%", minHeight: 48, paddingHorizontal: 8 },
});
