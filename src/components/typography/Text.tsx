import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useColors } from "@/theme/ThemeProvider";
import { FONTS, TEXT_STYLES, type ColorName, type TextVariant } from "@/theme/tokens";

/** Body text scales to 200%. Type that is already large scales less, as the system's does. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.7,
  annotation: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: "regular" | "semibold" | "bold";
  align?: "left" | "center" | "right";
}

export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...props}
    />
  );
}
