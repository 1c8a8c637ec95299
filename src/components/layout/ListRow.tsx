import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { SPACING } from "@/theme/tokens";

import { Touchable, type TouchableProps } from "../buttons/Touchable";
import { Text } from "../typography/Text";

import { Column } from "./Stack";

export interface ListRowProps extends Omit<TouchableProps, "children" | "style" | "title"> {
  /** Text, with nested `Text` for emphasis. */
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, such as a plus button, beside the pressable part. */
  action?: ReactNode;
}

export function ListRow({ title, subtitle, leading, trailing, action, ...props }: ListRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        style={[styles.content, action !== undefined && styles.contentBeforeAction]}
        {...props}
      >
        {leading}
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Touchable>
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center", backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 56,
    paddingVertical: 9,
    paddingHorizontal: SPACING.md,
  },
  contentBeforeAction: { paddingRight: 6 },
  action: { paddingRight: SPACING.xs },
}));
