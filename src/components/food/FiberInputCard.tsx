import { TextInput, View } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { useColors } from "@/theme/ThemeProvider";
import { FONTS, SPACING } from "@/theme/tokens";

import { ErrorText } from "../forms/Field";
import { useInputTheme } from "../forms/TextField";
import { Card } from "../layout/Card";
import { Annotation } from "../typography/Annotation";
import { Text } from "../typography/Text";

const FONT_SIZE = 64;
const CHARACTER_WIDTH = FONT_SIZE * 0.62;

interface FiberInputCardProps {
  title?: string;
  value: string;
  error?: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

/** The large field for grams of fiber. */
export function FiberInputCard({ title = "Fiber", error, ...inputProps }: FiberInputCardProps) {
  const styles = useStyles();
  const colors = useColors();
  const inputTheme = useInputTheme();
  const width = Math.max(inputProps.value.length, 2) * CHARACTER_WIDTH + SPACING.md;
  return (
    <Card hasTape style={styles.card}>
      <Text variant="overline" color="textMuted" align="center">
        {title}
      </Text>
      <View style={styles.row}>
        <TextInput
          aria-label="Fiber in grams"
          inputMode="decimal"
          placeholder="0"
          allowFontScaling={false}
          selectTextOnFocus
          style={[styles.input, { width }]}
          {...inputTheme}
          placeholderTextColor={colors.border}
          {...inputProps}
        />
        <Text variant="heading" color="textMuted" style={styles.unit}>
          g
        </Text>
      </View>
      {error ? (
        <ErrorText message={error} align="center" />
      ) : (
        <Annotation rotationDegrees={0} align="center">
          look for “dietary fiber” on the label
        </Annotation>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.xs, paddingTop: SPACING.xl, paddingHorizontal: SPACING.xxs },
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    paddingLeft: SPACING.lg,
  },
  input: {
    flexShrink: 1,
    height: 84,
    padding: 0,
    borderBottomWidth: 2,
    borderColor: colors.primary,
    textAlign: "center",
    color: colors.text,
    fontFamily: FONTS.serif,
    fontSize: FONT_SIZE,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  unit: { marginLeft: SPACING.xs, marginBottom: SPACING.xs },
}));
