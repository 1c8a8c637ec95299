import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import Utensils from "lucide-react-native/icons/utensils";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";

interface EmptyFoodListProps {
  query: string;
  isOffline: boolean;
  onManualEntry(): void;
}

export function EmptyFoodList({ query, isOffline, onManualEntry }: EmptyFoodListProps) {
  // The Catalog tab always has suggestions, so a blank query here means the Restaurants tab.
  if (query === "") {
    return (
      <EmptyState
        icon={Utensils}
        title="Eating out?"
        message="Type a chain's name to see its menu, or add a dish to narrow it down."
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="accent"
        title="Not on this phone"
        message="The full catalog needs a connection."
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={`No match for “${query}”`}
      message="Try fewer words, or type the fiber from its label."
    >
      <Button label="Enter it manually" onPress={onManualEntry} />
    </EmptyState>
  );
}
