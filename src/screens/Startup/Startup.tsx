import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { SheetProvider } from "@/components/layout/SheetProvider";
import { ProAccessProvider } from "@/hooks/useProAccess";
import { ProfileContext, useLaunchState } from "@/hooks/useProfile";
import { StorageContext, useOpenStorage } from "@/hooks/useStorage";
import { NavigationRoot } from "@/navigation/NavigationRoot";
import { ProGateProvider } from "@/navigation/ProGate";
import { RootNavigator } from "@/navigation/RootNavigator";
import { FONT_ASSETS } from "@/theme/fontAssets";

import { OnboardingFlow } from "../Onboarding/OnboardingFlow";

import { FailureScreen } from "./FailureScreen";

function JournalRoot() {
  const { data, isError, refetch } = useLaunchState();
  const isReady = data !== undefined;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return isError ? <FailureScreen kind="storage" onRetry={refetch} /> : null;
  if (data.profileWithPlans === null) {
    return (
      <NavigationRoot>
        <OnboardingFlow />
      </NavigationRoot>
    );
  }
  return (
    <ProfileContext value={data.profileWithPlans}>
      <ProAccessProvider entitlement={data.entitlement}>
        <ProGateProvider>
          <NavigationRoot>
            <SheetProvider>
              <RootNavigator />
            </SheetProvider>
          </NavigationRoot>
        </ProGateProvider>
      </ProAccessProvider>
    </ProfileContext>
  );
}

/** Renders nothing, under the splash screen, until the fonts and the journal are ready. */
export function Startup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { storage, hasFailed, isJournalNewer, retry } = useOpenStorage();

  // When a font fails to load, the system font takes its place.
  if (!areFontsLoaded && !fontError) return null;
  if (hasFailed)
    return <FailureScreen kind={isJournalNewer ? "newerJournal" : "storage"} onRetry={retry} />;
  if (!storage) return null;
  return (
    <StorageContext value={storage}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen kind="render" onRetry={resetErrorBoundary} />
        )}
      >
        <JournalRoot />
      </ErrorBoundary>
    </StorageContext>
  );
}
