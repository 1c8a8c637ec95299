import { View } from "react-native";

import { useColors } from "@/theme/ThemeProvider";
import { RADIUS, SPACING } from "@/theme/tokens";

import type { Tone } from "../illustrations/IconBadge";
import { Text } from "../typography/Text";

export function Badge({ text, tone = "primary" }: { text: string; tone?: Tone }) {
  const colors = useColors();
  return (
    <View
      style={{
        paddingHorizontal: SPACING.xs,
        paddingVertical: 2,
        borderRadius: RADIUS.round,
        backgroundColor: colors[`${tone}Container`],
      }}
    >
      <Text variant="caption" weight="bold" color={tone}>
        {text}
      </Text>
    </View>
  );
}
