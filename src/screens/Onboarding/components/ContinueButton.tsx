import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ErrorSummary } from "@/components/profile/ErrorSummary";
import type { ProfileFieldName, ProfileFormValues } from "@/domain/profileForm";

interface ContinueButtonProps {
  fieldNames: ProfileFieldName[];
  /** Called only when every field in `fieldNames` is valid. */
  onContinue(values: ProfileFormValues): void;
}

export function ContinueButton({ fieldNames, onContinue }: ContinueButtonProps) {
  const { trigger, getValues } = useFormContext<ProfileFormValues>();

  async function submitStep() {
    Keyboard.dismiss();
    if (await trigger(fieldNames)) onContinue(getValues());
  }

  return (
    <>
      <ErrorSummary fieldNames={fieldNames} />
      <Button label="Continue" onPress={submitStep} />
    </>
  );
}
