import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/theme/ThemeProvider";

import { Icon } from "../illustrations/Icon";
import { Text } from "../typography/Text";

import { ListRow } from "./ListRow";

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress(): void;
}

/** A row of a `ListCard` that opens a page or starts an action. Its label is "title, subtitle". */
export function MenuRow({
  icon,
  title,
  subtitle,
  isDestructive = false,
  isBusy = false,
  onPress,
}: MenuRowProps) {
  const colors = useColors();
  const chevron = !isDestructive && <Icon icon={ChevronRight} color="textMuted" size={18} />;
  return (
    <ListRow
      label={subtitle ? `${title}, ${subtitle}` : title}
      title={
        <Text weight="semibold" color={isDestructive ? "destructive" : "text"}>
          {title}
        </Text>
      }
      subtitle={subtitle}
      leading={<Icon icon={icon} color={isDestructive ? "destructive" : "textMuted"} />}
      trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : chevron}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    />
  );
}
