import Leaf from "lucide-react-native/icons/leaf";
import { View } from "react-native";

import { Icon } from "@/components/illustrations/Icon";
import { Text } from "@/components/typography/Text";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

export function StreakBadge({ dayCount }: { dayCount: number }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const label = dayCount === 0 ? "Start a streak" : `${dayCount}-day streak`;
  const shortLabel = dayCount === 1 ? "1 day" : `${dayCount} days`;
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <Icon icon={Leaf} color="primary" size={17} />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {isCompact ? shortLabel : label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.round,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
