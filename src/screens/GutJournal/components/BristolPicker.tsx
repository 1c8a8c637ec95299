import { View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { BristolDrawing } from "@/components/illustrations/BristolDrawing";
import { getCardStyle } from "@/components/layout/Card";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import { BRISTOL_TYPES, type BristolType } from "@/domain/gutRecords";
import { createStyleHook } from "@/theme/createStyleHook";
import { SPACING } from "@/theme/tokens";

import { BRISTOL_DESCRIPTIONS } from "../gutLabels";

interface BristolPickerProps {
  value: BristolType | null;
  onChange(value: BristolType): void;
}

export function BristolPicker({ value, onChange }: BristolPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Stool type" style={styles.grid}>
      {BRISTOL_TYPES.map((type) => (
        <View key={type} style={styles.cell}>
          <Touchable
            role="radio"
            label={`Type ${type}, ${BRISTOL_DESCRIPTIONS[type].toLowerCase()}`}
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.card, type === value && styles.selectedCard]}
          >
            <BristolDrawing type={type} width={92} />
            <Text variant="label" weight="bold" align="center">
              Type {type}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {BRISTOL_DESCRIPTIONS[type]}
            </Text>
          </Touchable>
        </View>
      ))}
      <View style={styles.cell}>
        <Annotation align="center" rotationDegrees={-3} maxFontSizeMultiplier={1.2}>
          3 to 5 is the comfortable middle
        </Annotation>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xxs },
  cell: { width: "50%", justifyContent: "center", padding: SPACING.xxs },
  card: { ...getCardStyle(colors), flexGrow: 1, alignItems: "center", padding: 7 },
  selectedCard: {
    padding: 6,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
