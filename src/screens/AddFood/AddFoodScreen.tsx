import type { Food } from "@understory/catalog";
import { useState } from "react";
import { FlatList, Keyboard, StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { LoadError } from "@/components/feedback/LoadError";
import { OfflineNotice } from "@/components/feedback/OfflineNotice";
import { SkeletonCard } from "@/components/feedback/SkeletonCard";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Column } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { formatLongDate } from "@/domain/formatDate";
import type { SearchScope } from "@/foods/FoodService";
import { useToday } from "@/hooks/useNow";
import { useFoodDestination } from "@/navigation/FoodDestination";
import { useProGate } from "@/navigation/ProGate";
import type { FoodPickerScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/tokens";

import { EmptyFoodList } from "./components/EmptyFoodList";
import { FoodListRow } from "./components/FoodListRow";
import { SearchField } from "./components/SearchField";
import { ShortcutTiles } from "./components/ShortcutTiles";
import { SlotMenu } from "./components/SlotMenu";
import { useFoodList } from "./hooks/useFoodList";

export function AddFoodScreen({ navigation }: FoodPickerScreenProps<"AddFood">) {
  const destination = useFoodDestination();
  const today = useToday();
  const { isPro, requirePro } = useProGate();
  const [text, setText] = useState("");
  const [chosenScope, setChosenScope] = useState<SearchScope>("catalog");
  const scope = isPro ? chosenScope : "catalog";
  const query = text.trim();
  const list = useFoodList(query, scope);
  const isJournal = destination.kind === "journal";

  function openFood(food: Food) {
    Keyboard.dismiss();
    navigation.navigate("FoodDetail", { food });
  }

  const openManualEntry = () => navigation.navigate("ManualEntry", { name: query });

  const header = (
    <Column gap="sm">
      <ScreenHeader
        title={isJournal ? "Add food" : "Add ingredient"}
        exit={isJournal ? "close" : "back"}
        onExit={destination.closePicker}
        trailing={isJournal && <SlotMenu slot={destination.slot} onChange={destination.setSlot} />}
      />
      {isJournal && destination.date !== today && (
        <Annotation align="center" rotationDegrees={0} style={styles.dateNote}>
          for {formatLongDate(destination.date)}
        </Annotation>
      )}
      <SearchField scope={scope} text={text} onChangeText={setText} />
      <SegmentedControl
        label="Search in"
        options={[
          { value: "catalog", label: "Catalog" },
          { value: "restaurants", label: "Restaurants", isLocked: !isPro },
        ]}
        value={scope}
        onChange={(value) =>
          value === "catalog" ? setChosenScope(value) : requirePro(() => setChosenScope(value))
        }
      />
    </Column>
  );
  const offlineNotice = list.isOffline && (
    <OfflineNotice
      isRetrying={list.isRetryingRemote}
      onManualEntry={openManualEntry}
      onRetry={list.retryRemote}
    />
  );
  const emptyList = (
    <Column style={styles.empty}>
      {list.hasLocalError && <LoadError onRetry={list.retryLocal} />}
      {!list.hasLocalError && !list.items && <SkeletonCard />}
      {list.items && (
        <EmptyFoodList query={query} isOffline={list.isOffline} onManualEntry={openManualEntry} />
      )}
    </Column>
  );
  const hasResults = query !== "" && Boolean(list.items?.length);

  return (
    <Screen header={header} footer={offlineNotice}>
      <FlatList
        data={list.items}
        renderScrollComponent={(props) => <ScreenScrollView {...props} />}
        renderItem={({ item }) => (
          <FoodListRow
            item={item}
            query={query}
            onAdd={destination.addPortion}
            onOpen={openFood}
            onShowMore={list.expandLocalMatches}
          />
        )}
        initialNumToRender={12}
        windowSize={5}
        ListHeaderComponent={query === "" ? <ShortcutTiles /> : undefined}
        ListEmptyComponent={emptyList}
        ListFooterComponent={
          hasResults && !list.isOffline ? (
            <Button variant="plain" label="Not here? Enter it manually" onPress={openManualEntry} />
          ) : undefined
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateNote: { marginVertical: -SPACING.xs },
  empty: { marginTop: SPACING.md },
});
