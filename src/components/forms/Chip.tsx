import Check from "lucide-react-native/icons/check";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { Touchable, type TouchableProps } from "../buttons/Touchable";
import { Icon } from "../illustrations/Icon";
import { Text } from "../typography/Text";

interface ChipProps extends Omit<TouchableProps, "children" | "role"> {
  role?: "radio" | "checkbox";
  /** The visible text, when it is shorter than `label`. */
  text?: string;
  isSelected: boolean;
  hasCheckMark?: boolean;
}

/** One option of a choice. */
export function Chip({
  role = "radio",
  label,
  text = label,
  isSelected,
  hasCheckMark = false,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {isSelected && hasCheckMark && <Icon icon={Check} color="onPrimary" size={16} />}
      <Text
        variant="label"
        color={isSelected ? "onPrimary" : "text"}
        align="center"
        style={styles.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { flexShrink: 1 },
}));
