import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/tokens";

import { Text } from "../typography/Text";

import { WavyDivider } from "./Divider";
import { Column, Row } from "./Stack";

/** `children` appear after the hand-drawn line. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row gap="xs" style={styles.header}>
      <Text variant="subheading" role="heading" style={styles.title}>
        {title}
      </Text>
      <Column isFlexible>
        <WavyDivider />
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 44 },
  title: { flexShrink: 1, paddingVertical: SPACING.xs },
});
