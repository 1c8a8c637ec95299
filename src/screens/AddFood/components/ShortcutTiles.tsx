import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import PencilLine from "lucide-react-native/icons/pencil-line";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/illustrations/Icon";
import { LockBadge } from "@/components/illustrations/LockBadge";
import { getCardStyle } from "@/components/layout/Card";
import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { useMeals } from "@/hooks/useMeals";
import { useFoodDestination } from "@/navigation/FoodDestination";
import { useProGate } from "@/navigation/ProGate";
import type { LogFlowScreenProps } from "@/navigation/routes";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

interface TileProps {
  icon: LucideIcon;
  label: string;
  isLocked?: boolean;
  onPress(): void;
}

function Tile({ icon, label, isLocked = false, onPress }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable label={isLocked ? `${label}, Pro` : label} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="primary" size={24} />
      <Text variant="label" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      {isLocked && <LockBadge />}
    </Touchable>
  );
}

export function ShortcutTiles() {
  const styles = useStyles();
  const navigation = useNavigation<LogFlowScreenProps<"AddFood">["navigation"]>();
  const destination = useFoodDestination();
  const { isPro, requirePro } = useProGate();
  const hasNoMeals = useMeals().data?.length === 0;
  const openMeals = () => navigation.navigate("Meals");
  return (
    <Row gap="xs" align="stretch" style={styles.row}>
      <Tile
        icon={ScanBarcode}
        label="Scan"
        isLocked={!isPro}
        onPress={() => requirePro(() => navigation.navigate("Scanner"))}
      />
      {destination.kind === "journal" && (
        <Tile
          icon={CookingPot}
          label="Meals"
          isLocked={!isPro}
          // After Pro lapses the list still opens, and shows the saved meals locked.
          onPress={hasNoMeals ? () => requirePro(openMeals) : openMeals}
        />
      )}
      <Tile
        icon={PencilLine}
        label="Manual"
        onPress={() => navigation.navigate("ManualEntry", {})}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { marginTop: SPACING.xs, marginBottom: SPACING.xxs },
  tile: {
    ...getCardStyle(colors),
    flex: 1,
    alignItems: "center",
    gap: 2,
    padding: 10,
    borderRadius: RADIUS.field,
  },
}));
