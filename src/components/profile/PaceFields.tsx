import Feather from "lucide-react-native/icons/feather";
import Smile from "lucide-react-native/icons/smile";

import { Field } from "../forms/Field";
import { OptionCard } from "../forms/OptionCard";
import { TextField } from "../forms/TextField";
import { Column } from "../layout/Stack";
import { Text } from "../typography/Text";

import { useProfileField } from "./useProfileForm";

const SENSITIVITY_LABEL = "Is your gut sensitive?";

/** Sensitivity and current intake: the answers that set the ramp. */
export function PaceFields() {
  const sensitivity = useProfileField("gutSensitive");
  const baseline = useProfileField("baselineG");
  return (
    <Column gap="lg">
      <Field label={SENSITIVITY_LABEL} error={sensitivity.error}>
        <Column role="radiogroup" aria-label={SENSITIVITY_LABEL} gap="sm">
          <OptionCard
            role="radio"
            icon={Feather}
            title="Yes, it's sensitive"
            description="New foods can upset it"
            isSelected={sensitivity.value === true}
            onPress={() => sensitivity.setValue(true)}
          />
          <OptionCard
            role="radio"
            icon={Smile}
            title="Not really"
            description="Most foods sit well"
            isSelected={sensitivity.value === false}
            onPress={() => sensitivity.setValue(false)}
          />
        </Column>
      </Field>
      <Column gap="xs">
        <Field label="Fiber you eat now (optional)" error={baseline.error}>
          <TextField
            label="Fiber you eat now"
            unit="g a day"
            inputMode="decimal"
            value={baseline.value}
            isInvalid={baseline.error !== undefined}
            onChangeText={baseline.setValue}
          />
        </Field>
        <Text variant="caption" color="textMuted">
          A rough guess is fine: many adults eat about 15&nbsp;g. Not sure? Leave it blank.
        </Text>
      </Column>
    </Column>
  );
}
