import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { Touchable } from "../buttons/Touchable";
import { Icon } from "../illustrations/Icon";
import { Text } from "../typography/Text";

/** With more options, equal widths would crowd the longest label on a small phone. */
const MAX_EQUAL_WIDTH_COUNT = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; isLocked?: boolean }[];
  value: Value;
  /** Also called for a locked option. */
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.isLocked ? `${option.label}, Pro` : option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length > MAX_EQUAL_WIDTH_COUNT && styles.fittedTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight={isSelected ? "bold" : "semibold"}
                color={isSelected ? "text" : "textMuted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.text}
              >
                {option.label}
              </Text>
              {option.isLocked && <Icon icon={Lock} color="textMuted" size={13} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: TOUCH_TARGET, padding: 3 },
  fittedTarget: { flexBasis: "auto" },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    borderRadius: RADIUS.field - 3,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 2px ${colors.shadow}` },
  text: { flexShrink: 1 },
}));
