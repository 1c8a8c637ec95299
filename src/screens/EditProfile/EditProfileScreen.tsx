import { FormProvider, useFormState, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { Page } from "@/components/layout/Page";
import { SectionHeader } from "@/components/layout/SectionHeader";
import { Column } from "@/components/layout/Stack";
import { ErrorSummary } from "@/components/profile/ErrorSummary";
import { GoalsField } from "@/components/profile/GoalsField";
import { PaceFields } from "@/components/profile/PaceFields";
import { PersonalFields } from "@/components/profile/PersonalFields";
import { PlanPreview } from "@/components/profile/PlanPreview";
import { useProfileForm } from "@/components/profile/useProfileForm";
import { Text } from "@/components/typography/Text";
import { createPlan, getNewestPlan } from "@/domain/plan";
import type { ProfileAnswers } from "@/domain/profile";
import { profileFormSchema, toProfileFormValues } from "@/domain/profileForm";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/hooks/useNow";
import { useShownCharacterId } from "@/hooks/useProAccess";
import { useProfile } from "@/hooks/useProfile";
import { useSaveAnswers } from "@/hooks/useSaveProfile";
import type { RootScreenProps } from "@/navigation/routes";
import { useConfirmDiscard } from "@/navigation/useConfirmDiscard";

import { PlanChange } from "./components/PlanChange";

const FIELD_NAMES = profileFormSchema.keyof().options;

export function EditProfileScreen({ navigation }: RootScreenProps<"EditProfile">) {
  const { profile, plans } = useProfile();
  const today = useToday();
  const characterId = useShownCharacterId();
  const showSnackbar = useShowSnackbar();
  const saveAnswers = useSaveAnswers();

  const form = useProfileForm(toProfileFormValues(profile));
  const { isDirty } = useFormState({ control: form.control });
  const { allowExit, discardDialog } = useConfirmDiscard(isDirty);
  const answers = profileFormSchema.safeParse(useWatch({ control: form.control })).data;
  const currentPlan = getNewestPlan(plans);
  const newPlan = answers && createPlan(answers, today, { answers: profile, plan: currentPlan });

  const save = useAction(
    async (validAnswers: ProfileAnswers) => {
      await saveAnswers(validAnswers);
      showSnackbar({ text: "Profile saved" });
      allowExit();
      navigation.goBack();
    },
    { isSingleUse: true },
  );

  function submitForm() {
    Keyboard.dismiss();
    form.handleSubmit((validAnswers) => save.run(validAnswers))();
  }

  return (
    <FormProvider {...form}>
      <Page
        title="Your profile"
        footer={
          <>
            {newPlan && <PlanChange currentPlan={currentPlan} newPlan={newPlan} />}
            <ErrorSummary fieldNames={FIELD_NAMES} />
            <Button label="Save profile" isBusy={save.isPending} onPress={submitForm} />
          </>
        }
      >
        <PersonalFields />
        <Column>
          <SectionHeader title="Your goals" />
          <GoalsField />
        </Column>
        <Column>
          <SectionHeader title="Your pace" />
          <PaceFields />
        </Column>
        {newPlan && (
          <Column>
            <SectionHeader title="Your plan" />
            <PlanPreview
              plan={newPlan}
              isGutSensitive={answers.gutSensitive}
              characterId={characterId}
            />
          </Column>
        )}
        <Text variant="caption" color="textMuted" align="center">
          Changes apply from today.{"\n"}Earlier days keep the range they had.
        </Text>
      </Page>
      {discardDialog}
    </FormProvider>
  );
}
