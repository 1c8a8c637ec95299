import type { ReactNode } from "react";

import { Column } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

import { InsightCard } from "../components/InsightCard";

interface EmptyChartProps {
  title: string;
  caption: string;
  picture: ReactNode;
  message: string;
  /** The button for the next step. */
  children: ReactNode;
}

export function EmptyChart({ title, caption, picture, message, children }: EmptyChartProps) {
  const styles = useStyles();
  return (
    <InsightCard title={title} caption={caption}>
      <Column align="center" gap="xs" style={styles.placeholder}>
        {picture}
        <Text
          variant="label"
          weight="regular"
          color="textMuted"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
        {children}
      </Column>
    </InsightCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  message: { maxWidth: 240, marginBottom: SPACING.xxs },
  placeholder: {
    marginVertical: SPACING.xxs,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border,
    borderRadius: RADIUS.small,
  },
}));
