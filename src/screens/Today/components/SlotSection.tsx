import { useNavigation } from "@react-navigation/native";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Icon } from "@/components/illustrations/Icon";
import { ListCard } from "@/components/layout/ListCard";
import { SectionHeader } from "@/components/layout/SectionHeader";
import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import type { LocalDate } from "@/domain/dates";
import { computeTotalG, listEntryFoods, SLOT_NAMES, type Entry, type Slot } from "@/domain/entry";
import { formatGrams } from "@/domain/fiber";
import { useProGate } from "@/navigation/ProGate";
import { SPACING } from "@/theme/tokens";

import { EntryRow } from "./EntryRow";
import { RepeatRow } from "./RepeatRow";

function SaveAsMealButton({ slot, entries }: { slot: Slot; entries: Entry[] }) {
  const navigation = useNavigation();
  const { isPro, requirePro } = useProGate();
  const openEditor = () =>
    navigation.navigate("MealFlow", { name: "", items: entries.flatMap(listEntryFoods) });
  return (
    <View>
      <IconButton
        variant="plain"
        icon={CookingPot}
        color="textMuted"
        label={`Save ${slot} as a meal${isPro ? "" : ", Pro"}`}
        onPress={() => requirePro(openEditor)}
      />
      {!isPro && (
        <View style={styles.lock}>
          <Icon icon={Lock} color="pro" size={11} />
        </View>
      )}
    </View>
  );
}

interface SlotSectionProps {
  date: LocalDate;
  isToday: boolean;
  slot: Slot;
  entries: Entry[];
  previousEntries: Entry[];
  onAdd(): void;
}

export function SlotSection({
  date,
  isToday,
  slot,
  entries,
  previousEntries,
  onAdd,
}: SlotSectionProps) {
  const hasEntries = entries.length > 0;
  return (
    <View>
      <SectionHeader title={SLOT_NAMES[slot]}>
        {hasEntries && (
          <Text variant="caption" weight="bold" color="textMuted">
            {formatGrams(computeTotalG(entries))} g
          </Text>
        )}
        <Row style={styles.actions}>
          {hasEntries && <SaveAsMealButton slot={slot} entries={entries} />}
          <IconButton
            variant="plain"
            icon={Plus}
            color="primary"
            label={`Add to ${slot}`}
            onPress={onAdd}
          />
        </Row>
      </SectionHeader>
      {hasEntries ? (
        <ListCard>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      ) : (
        <RepeatRow date={date} slot={slot} isToday={isToday} previousEntries={previousEntries} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: -SPACING.xs, marginRight: -SPACING.xs },
  lock: { position: "absolute", top: 5, right: 2, pointerEvents: "none" },
});
