import { useController } from "react-hook-form";

import { FiberInputCard } from "@/components/food/FiberInputCard";
import { Field } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";

import type { ManualFoodForm } from "../useManualFoodForm";

interface ManualFoodFieldsProps {
  control: ManualFoodForm["control"];
  nameLabel: string;
  autoFocus?: boolean;
}

export function ManualFoodFields({ control, nameLabel, autoFocus }: ManualFoodFieldsProps) {
  const fiber = useController({ control, name: "fiberG" });
  const name = useController({ control, name: "name" });
  return (
    <>
      <FiberInputCard
        autoFocus={autoFocus}
        value={fiber.field.value}
        onChangeText={fiber.field.onChange}
        error={fiber.fieldState.error?.message}
      />
      <Field label={nameLabel} error={name.fieldState.error?.message}>
        <TextField
          label="Name"
          placeholder="Name it to find it again"
          enterKeyHint="done"
          value={name.field.value}
          onChangeText={name.field.onChange}
          isInvalid={name.fieldState.invalid}
        />
      </Field>
    </>
  );
}
