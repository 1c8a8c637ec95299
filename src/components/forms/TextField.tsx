import type { LucideIcon } from "lucide-react-native";
import { useState, type ComponentType, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { useColors, useScheme } from "@/theme/ThemeProvider";
import { FONTS, RADIUS, SPACING, TEXT_STYLES } from "@/theme/tokens";

import { Icon } from "../illustrations/Icon";
import { Text } from "../typography/Text";

/** Returns the props that give any text input the theme's colors. */
export function useInputTheme() {
  const colors = useColors();
  return {
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.primary,
    keyboardAppearance: useScheme(),
  };
}

export interface TextFieldProps extends Omit<TextInputProps, "style" | "aria-label"> {
  /** The accessible name. Wrap the field in `Field` to show it. */
  label: string;
  icon?: LucideIcon;
  /** Sets the value in large figures and shows this unit after it. */
  unit?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Pass `BottomSheetTextInput` inside a sheet. */
  Input?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  icon,
  unit,
  trailing,
  isInvalid = false,
  Input = TextInput,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const inputTheme = useInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon icon={icon} color="textMuted" />}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={2}
        style={[styles.input, unit !== undefined && styles.numberInput]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputTheme}
        {...props}
      />
      {unit !== undefined && <Text color="textMuted">{unit}</Text>}
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.destructive },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  numberInput: { fontFamily: FONTS.serif, fontSize: 24 },
}));
