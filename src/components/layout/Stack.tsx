import { View, type ViewProps, type ViewStyle } from "react-native";

import { SPACING, type SpacingName } from "@/theme/tokens";

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of the parent stack. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({
  align = "center",
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }) {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: isWrapping ? "wrap" : "nowrap" };
  return <Column align={align} style={[layout, style]} {...props} />;
}
