import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { COLORS, type Colors, type ColorScheme } from "./tokens";

const SchemeContext = createContext<ColorScheme>("light");

/** Follows the system's color scheme unless `scheme` is given. */
export function ThemeProvider({ scheme, children }: { scheme?: ColorScheme; children: ReactNode }) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return <SchemeContext value={scheme ?? systemScheme}>{children}</SchemeContext>;
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}
