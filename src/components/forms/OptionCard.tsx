import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

import { Touchable } from "../buttons/Touchable";
import { Icon } from "../illustrations/Icon";
import { IconBadge } from "../illustrations/IconBadge";
import { getCardStyle } from "../layout/Card";
import { getSelectedCardStyle } from "../layout/selectedCardStyle";
import { Column } from "../layout/Stack";
import { Text } from "../typography/Text";

interface OptionCardProps {
  role: "radio" | "checkbox";
  icon: LucideIcon;
  title: string;
  description: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a choice that needs a line of explanation. */
export function OptionCard({
  role,
  icon,
  title,
  description,
  isSelected,
  onPress,
}: OptionCardProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Touchable
      role={role}
      label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {!isCompact && <IconBadge icon={icon} size={40} />}
      <Column isFlexible>
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
        {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    ...getCardStyle(colors),
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    minHeight: 68,
  },
  selectedCard: getSelectedCardStyle(colors),
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  radio: { borderRadius: RADIUS.round },
  checkbox: { borderRadius: 8 },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
