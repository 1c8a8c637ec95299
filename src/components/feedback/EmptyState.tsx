import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/tokens";

import { IconBadge, type Tone } from "../illustrations/IconBadge";
import { Card } from "../layout/Card";
import { Column } from "../layout/Stack";
import { Text } from "../typography/Text";

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, locked or error state: an icon, one sentence and a next step. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Card hasTape style={styles.card}>
      <Column align="center" gap="xxs">
        {icon && (
          <Column style={styles.icon}>
            <IconBadge icon={icon} tone={tone} size={52} />
          </Column>
        )}
        <Text variant="subheading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column gap="xs">{children}</Column> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  icon: { marginVertical: SPACING.xxs },
});
