import type { LucideIcon } from "lucide-react-native";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Flower2 from "lucide-react-native/icons/flower-2";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import Search from "lucide-react-native/icons/search";
import { StyleSheet } from "react-native";

import { Character } from "@/components/illustrations/Character";
import { IconBadge } from "@/components/illustrations/IconBadge";
import { Column, Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import { MIN_CHECK_IN_COUNT } from "@/domain/patterns";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

const FEATURES: { icon: LucideIcon; text: string; note?: string }[] = [
  { icon: ScanBarcode, text: "Barcode scanning and restaurant menus" },
  { icon: CookingPot, text: "Saved meals, logged in one tap" },
  {
    icon: Search,
    text: "Food patterns before better and worse days",
    note: `Patterns needs ${MIN_CHECK_IN_COUNT} check-in days`,
  },
  { icon: ChartNoAxesColumn, text: "Trends over a month and a year" },
  { icon: Flower2, text: "Tulip, pumpkin and Christmas tree" },
];

export function ProHeading({ isLapsed }: { isLapsed: boolean }) {
  const scale = useIsCompact() ? 0.7 : 1;
  return (
    <Column align="center">
      <Row align="flex-end" style={styles.characters}>
        <Character id="pumpkin" size={108 * scale} />
        <Character id="tulip" size={128 * scale} />
        <Character id="tree" size={108 * scale} />
      </Row>
      <Text variant="title" role="heading" align="center">
        Understory Pro
      </Text>
      <Annotation align="center" rotationDegrees={0}>
        {isLapsed ? "everything is just as you left it" : "find out what agrees with you"}
      </Annotation>
    </Column>
  );
}

export function FeatureList() {
  return (
    <Column gap="xs">
      {FEATURES.map(({ icon, text, note }) => (
        <Row key={text} gap="sm">
          <IconBadge icon={icon} size={30} />
          <Column isFlexible>
            <Text variant="label">{text}</Text>
            {note !== undefined && (
              <Text variant="caption" color="textMuted">
                {note}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  characters: { marginBottom: SPACING.xs },
});
