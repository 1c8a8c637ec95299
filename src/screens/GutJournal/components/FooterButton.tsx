import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

interface FooterButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

/** A secondary button narrow enough to share Today's footer with two others. */
export function FooterButton({ label, icon, onPress }: FooterButtonProps) {
  const isCompact = useIsCompact();
  return (
    <Button
      variant="secondary"
      label={label}
      icon={isCompact ? undefined : icon}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.sm },
});
