import { Button } from "@/components/buttons/Button";
import { PlanPreview } from "@/components/profile/PlanPreview";
import { Text } from "@/components/typography/Text";
import { createPlan } from "@/domain/plan";
import { FREE_CHARACTER_ID } from "@/domain/profile";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/hooks/useNow";
import { useSaveAnswers } from "@/hooks/useSaveProfile";

import { Step } from "./components/Step";
import type { OnboardingScreenProps } from "./routes";

export function PlanScreen({ route }: OnboardingScreenProps<"Plan">) {
  const { answers } = route.params;
  const plan = createPlan(answers, useToday());
  const save = useAction(useSaveAnswers(), { isSingleUse: true });
  return (
    <Step
      stepNumber={4}
      title="Here's your plan"
      footer={
        <Button label="Open my journal" isBusy={save.isPending} onPress={() => save.run(answers)} />
      }
    >
      <PlanPreview
        plan={plan}
        isGutSensitive={answers.gutSensitive}
        characterId={FREE_CHARACTER_ID}
      />
      <Text variant="caption" color="textMuted" align="center">
        General guidance, not medical advice.{"\n"}You can change this any time in Settings.
      </Text>
    </Step>
  );
}
