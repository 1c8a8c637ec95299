import CookingPot from "lucide-react-native/icons/cooking-pot";
import SearchX from "lucide-react-native/icons/search-x";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Column } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";

export function NoSavedMeals() {
  return (
    <Column gap="lg">
      <EmptyState
        icon={CookingPot}
        title="No saved meals yet"
        message="Put together a dish you eat often, then log it in one tap."
      />
      <Annotation align="center">
        {"already logged it? tap the pot\nbeside that meal on Today"}
      </Annotation>
    </Column>
  );
}

export function NoMatchingMeals({ onClear }: { onClear(): void }) {
  return (
    <EmptyState
      icon={SearchX}
      title="No meal matches"
      message="Try part of its name, or one of its ingredients."
    >
      <Button variant="secondary" label="Show all meals" onPress={onClear} />
    </EmptyState>
  );
}
