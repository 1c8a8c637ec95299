import type { LucideIcon } from "lucide-react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, TOUCH_TARGET, type ColorName } from "@/theme/tokens";

import { Icon } from "../illustrations/Icon";

import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  variant?: "outlined" | "muted" | "plain";
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  variant = "outlined",
  color,
  isFilled,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[variant], props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon icon={icon} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: {},
  disabled: { opacity: 0.3 },
}));
