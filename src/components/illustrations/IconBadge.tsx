import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useColors } from "@/theme/ThemeProvider";

import { Icon } from "./Icon";

export type Tone = "primary" | "accent" | "pro";

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = "primary", size = 36 }: IconBadgeProps) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors[`${tone}Container`],
      }}
    >
      <Icon icon={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}
