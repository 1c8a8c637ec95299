import type { LucideIcon } from "lucide-react-native";

import { useColors } from "@/theme/ThemeProvider";
import type { ColorName } from "@/theme/tokens";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = "text", size = 20, isFilled = false }: IconProps) {
  const stroke = useColors()[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={stroke}
      fill={isFilled ? stroke : "none"}
      strokeWidth={1.9}
    />
  );
}
