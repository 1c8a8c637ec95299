import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from "react-native-reanimated";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

import { getCardStyle } from "./Card";
import { DashedDivider } from "./Divider";

function RowDivider() {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <DashedDivider />
    </View>
  );
}

/** A card of rows with dividers between them. A row added or removed later fades in or out. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Animated.View key={row.key} entering={FadeIn} exiting={FadeOut.duration(120)}>
            {index > 0 && <RowDivider />}
            {row}
          </Animated.View>
        ))}
      </View>
    </LayoutAnimationConfig>
  );
}

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListCard`, for virtualized lists. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { ...getCardStyle(colors), overflow: "hidden" },
  divider: { marginHorizontal: SPACING.md },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: "hidden",
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
