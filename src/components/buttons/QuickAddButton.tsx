import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, TOUCH_TARGET } from "@/theme/tokens";

import { Icon } from "../illustrations/Icon";

import { Touchable } from "./Touchable";

interface QuickAddButtonProps {
  label: string;
  isAdded?: boolean;
  onPress(): void;
}

/** The round plus button at the end of a row. It shows a check mark once the row is added. */
export function QuickAddButton({ label, isAdded = false, onPress }: QuickAddButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, isAdded && styles.addedCircle]}>
        <Icon icon={isAdded ? Check : Plus} color={isAdded ? "onPrimary" : "primary"} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 4 },
  circle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryContainer,
  },
  addedCircle: { backgroundColor: colors.primary },
}));
