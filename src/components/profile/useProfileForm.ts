import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, useFormContext } from "react-hook-form";

import {
  profileFormSchema,
  type ProfileFieldName,
  type ProfileFormValues,
} from "@/domain/profileForm";

/** Creates the form. Pass it to a `FormProvider` around the profile's fields. */
export function useProfileForm(defaultValues: ProfileFormValues) {
  return useForm({ resolver: zodResolver(profileFormSchema), defaultValues });
}

/** Connects one field to the enclosing form. A change withdraws the field's error. */
export function useProfileField<Name extends ProfileFieldName>(name: Name) {
  const { control, clearErrors } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    setValue(value: ProfileFormValues[Name]) {
      clearErrors(name);
      field.onChange(value);
    },
  };
}
