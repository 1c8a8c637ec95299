import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "aria-label"> {
  /** The accessible name. */
  label: string;
  style?: ViewProps["style"];
  children: ReactNode;
}

/** The base of every control: a role, a required label and a pressed state. */
export function Touchable({ label, role = "button", style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
