import { useFormState } from "react-hook-form";

import type { ProfileFieldName, ProfileFormValues } from "@/domain/profileForm";

import { Text } from "../typography/Text";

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
    <Text variant="label" color="destructive" align="center">
      Check above: {nouns.join(", ")}
    </Text>
  );
}
