import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import { useScheme } from "./ThemeProvider";
import { COLORS, type Colors } from "./tokens";

/** Builds the styles once for each color scheme and returns a hook that selects the current set. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useScheme()];
  };
}
