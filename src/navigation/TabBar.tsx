import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Settings2 from "lucide-react-native/icons/settings-2";
import Sprout from "lucide-react-native/icons/sprout";
import { View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/illustrations/Icon";
import { Text } from "@/components/typography/Text";
import { createStyleHook } from "@/theme/createStyleHook";
import { SPACING } from "@/theme/tokens";

import type { TabRoutes } from "./routes";

const TAB_ICONS = { Today: Sprout, Insights: ChartNoAxesColumn, Settings: Settings2 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 8, 4) }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "textMuted";
        const selectTab = () => {
          // Screens listen to this event to scroll to the top.
          navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={TAB_ICONS[name as keyof TabRoutes]} color={color} size={22} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? "bold" : "semibold"}
              color={color}
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.xs },
  indicator: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
