import { createContext, use, type ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

/** While true, the controls inside ignore presses. */
export const IsPressBlockedContext = createContext(false);

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "aria-label"> {
  /** The accessible name. */
  label: string;
  style?: ViewProps["style"];
  children: ReactNode;
}

/** The base of every control: a role, a required label and a pressed state. */
export function Touchable({ label, role = "button", style, onPress, ...props }: TouchableProps) {
  const isPressBlocked = use(IsPressBlockedContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={isPressBlocked ? undefined : onPress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
