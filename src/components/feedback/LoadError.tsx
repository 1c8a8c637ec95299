import CircleAlert from "lucide-react-native/icons/circle-alert";

import { Button } from "../buttons/Button";

import { EmptyState } from "./EmptyState";

/** Shown in place of content that could not be read from the journal. */
export function LoadError({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="accent"
      title="This page didn't load"
      message="Nothing was lost. Give it another try."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
