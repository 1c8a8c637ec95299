import { View, type ViewProps } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING, type Colors } from "@/theme/tokens";

/** The surface of a card, for tiles and rows that draw their own. */
export function getCardStyle(colors: Colors) {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  };
}

interface CardProps extends ViewProps {
  /** Draws a strip of tape over the top edge. */
  hasTape?: boolean;
}

export function Card({ hasTape = false, style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, hasTape && styles.tapedCard, style]} {...props}>
      {hasTape && <View style={styles.tape} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { ...getCardStyle(colors), padding: SPACING.md },
  tapedCard: { marginTop: SPACING.xs, paddingTop: SPACING.lg },
  tape: {
    position: "absolute",
    top: -10,
    alignSelf: "center",
    width: 84,
    height: 20,
    backgroundColor: colors.tape,
    transform: [{ rotate: "-2deg" }],
  },
}));
