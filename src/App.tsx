import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { SnackbarProvider } from "@/components/feedback/Snackbar";
import { createQueryClient } from "@/hooks/queryClient";
import { ServicesContext } from "@/hooks/useServices";
import { Startup } from "@/screens/Startup/Startup";
import type { Services } from "@/services/Services";
import { ThemeProvider } from "@/theme/ThemeProvider";

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <SnackbarProvider>
                  <StatusBar style="auto" />
                  <Startup />
                </SnackbarProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
