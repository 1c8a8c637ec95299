import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconBadge, type Tone } from "@/components/illustrations/IconBadge";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/theme/tokens";

interface NoteRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  children: ReactNode;
}

export function NoteRow({ icon, tone, title, children }: NoteRowProps) {
  return (
    <Row accessible gap="sm" align="flex-start" style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <Column isFlexible>
        <Text weight="bold">{title}</Text>
        <Text variant="label" weight="regular" color="textMuted">
          {children}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
