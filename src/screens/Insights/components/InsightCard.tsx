import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/layout/Card";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/theme/tokens";

interface InsightCardProps {
  title: string;
  caption: string;
  isCaptionEmphasized?: boolean;
  /** Gives a changing caption its own line, so that it does not move the content by wrapping. */
  isCaptionBelow?: boolean;
  children: ReactNode;
}

export function InsightCard({
  title,
  caption,
  isCaptionEmphasized = false,
  isCaptionBelow = false,
  children,
}: InsightCardProps) {
  return (
    <Card style={styles.card}>
      <View style={!isCaptionBelow && styles.titleRow}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text
          variant="caption"
          weight={isCaptionEmphasized ? "bold" : "regular"}
          color={isCaptionEmphasized ? "text" : "textMuted"}
        >
          {caption}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: SPACING.sm },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
  },
});
