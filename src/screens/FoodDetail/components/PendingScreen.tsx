import { useNavigation } from "@react-navigation/native";

import { LoadError } from "@/components/feedback/LoadError";
import { SkeletonCard } from "@/components/feedback/SkeletonCard";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

/** Stands in for a screen whose food is loading or failed to load. */
export function PendingScreen({ isError, onRetry }: { isError: boolean; onRetry(): void }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader exit="back" onExit={navigation.goBack} />}>
      <ScreenScrollView>
        {isError ? <LoadError onRetry={onRetry} /> : <SkeletonCard />}
      </ScreenScrollView>
    </Screen>
  );
}
