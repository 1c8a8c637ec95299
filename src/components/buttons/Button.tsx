import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "@/theme/ThemeProvider";
import { RADIUS, SPACING, TOUCH_TARGET, type ColorName } from "@/theme/tokens";

import { Icon } from "../illustrations/Icon";
import { Text } from "../typography/Text";

import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", border: "primary", content: "onPrimary" },
  secondary: { background: "surface", border: "border", content: "text" },
  destructive: { background: "destructive", border: "destructive", content: "surface" },
  plain: { background: null, border: null, content: "primary" },
} satisfies Record<
  string,
  { background: ColorName | null; border: ColorName | null; content: ColorName }
>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  /** The visible text, when it is shorter than `label`. */
  text?: string;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  text = label,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  isBusy = false,
  disabled = false,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { background, border, content } = VARIANTS[variant];
  const isSmall = size === "small";
  const variantStyle = {
    backgroundColor: background ? colors[background] : "transparent",
    borderColor: border ? colors[border] : "transparent",
  };
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        variantStyle,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} color={content} size={isSmall ? 17 : 20} />}
      <Text
        variant={isSmall ? "label" : "body"}
        weight="bold"
        color={content}
        align="center"
        style={styles.text}
      >
        {text}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={content} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
  text: { flexShrink: 1 },
});
