import type { Serving } from "@understory/catalog";

import { CountField } from "@/components/food/CountField";
import { Chip } from "@/components/forms/Chip";
import { Field } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { Row } from "@/components/layout/Stack";
import { formatGrams } from "@/domain/fiber";
import { isMeasuredServing } from "@/domain/portion";

import type { PortionForm } from "../hooks/usePortionForm";

function formatServing(serving: Serving): string {
  if (serving.grams === null || isMeasuredServing(serving)) return serving.label;
  return `${serving.label} · ${formatGrams(serving.grams)} g`;
}

export function PortionFields({ form }: { form: PortionForm }) {
  const { amountText, amountUnit } = form;
  const amountName = amountUnit === "ml" ? "Volume" : "Weight";
  return (
    <>
      <Field label="Serving">
        <Row role="radiogroup" aria-label="Serving" gap="xs" isWrapping>
          {form.servings.map((serving) => (
            <Chip
              key={serving.label}
              label={formatServing(serving)}
              isSelected={amountText === null && serving.label === form.serving.label}
              onPress={() => form.selectServing(serving)}
            />
          ))}
          {amountUnit !== null && (
            <Chip
              label={`Type a ${amountName.toLowerCase()}`}
              isSelected={amountText !== null}
              onPress={() => form.setAmountText(amountText ?? "")}
            />
          )}
        </Row>
      </Field>
      {amountText === null || amountUnit === null ? (
        <CountField count={form.count} onChange={form.setCount} />
      ) : (
        <Field label={amountName} error={form.amountError}>
          <TextField
            label={amountName}
            unit={amountUnit}
            inputMode="decimal"
            autoFocus
            value={amountText}
            onChangeText={form.setAmountText}
            isInvalid={form.amountError !== undefined}
          />
        </Field>
      )}
    </>
  );
}
