import { useFormState } from "react-hook-form";

import type { ProfileFieldName, ProfileFormValues } from "@/domain/profileForm";

import { Badge } from "../feedback/Badge";
import { Column } from "../layout/Stack";

const FIELD_NOUNS: Record<ProfileFieldName, string> = {
  age: "age",
  gender: "gender",
  diet: "diet",
  goals: "goals",
  gutSensitive: "sensitivity",
  baselineG: "current fiber",
};

/** Names the invalid fields beside the main button, because their errors may be scrolled away. */
export function ErrorSummary({ fieldNames }: { fieldNames: ProfileFieldName[] }) {
  const { errors } = useFormState<ProfileFormValues>();
  const nouns = fieldNames.filter((name) => errors[name]).map((name) => FIELD_NOUNS[name]);
  if (nouns.length === 0) return null;
  return (
    <Column align="center">
      <Badge tone="accent" text={`Please check: ${nouns.join(", ")}`} />
    </Column>
  );
}
