import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useColors, useScheme } from "@/theme/ThemeProvider";

/** A navigation container in the app's colors, so that no transition shows a white screen. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const { primary, background, surface, text, border } = useColors();
  const baseTheme = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, primary, background, card: surface, text, border };
  return (
    <NavigationContainer theme={{ ...baseTheme, colors }} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
