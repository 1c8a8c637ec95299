import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TOUCH_TARGET } from "@/theme/tokens";

import { IconButton } from "../buttons/IconButton";
import { Text } from "../typography/Text";

import { Row } from "./Stack";

interface ScreenHeaderProps {
  title?: string;
  /** `close` for the first screen of a modal, `back` for a pushed screen. */
  exit: "back" | "close";
  onExit(): void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, exit, onExit, trailing }: ScreenHeaderProps) {
  return (
    <Row gap="xs">
      <View style={styles.side}>
        <IconButton
          icon={exit === "back" ? ChevronLeft : X}
          label={exit === "back" ? "Back" : "Close"}
          onPress={onExit}
        />
      </View>
      {title !== undefined && (
        <Text
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>
        {trailing || <View style={styles.spacer} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, flexDirection: "row", minWidth: TOUCH_TARGET },
  trailing: { justifyContent: "flex-end", gap: 8 },
  spacer: { width: TOUCH_TARGET },
  title: { flexShrink: 1 },
});
