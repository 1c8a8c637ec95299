import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_NAME_LENGTH } from "@understory/catalog";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { createNumberFieldSchema, FIBER_FIELD_RULES } from "@/domain/numberField";

const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters.`);

export type ManualFoodForm = ReturnType<typeof useManualFoodForm>;

export function useManualFoodForm(
  defaultValues: { name: string; fiberG: string },
  isNameRequired: boolean,
) {
  const schema = z.object({
    name: isNameRequired ? optionalNameSchema.min(1, "Give the food a name.") : optionalNameSchema,
    fiberG: createNumberFieldSchema(FIBER_FIELD_RULES),
  });
  return useForm({ defaultValues, resolver: zodResolver(schema) });
}
