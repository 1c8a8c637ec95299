import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";

import { IconBadge } from "./IconBadge";

/** Marks the top right corner of a Pro tile. */
export function LockBadge() {
  return (
    <View style={styles.corner}>
      <IconBadge icon={Lock} tone="pro" size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", top: 6, right: 6 },
});
