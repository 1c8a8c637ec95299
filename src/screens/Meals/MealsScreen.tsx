import { useNavigation } from "@react-navigation/native";
import { MAX_QUERY_LENGTH } from "@understory/catalog";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { LoadError } from "@/components/feedback/LoadError";
import { SkeletonCard } from "@/components/feedback/SkeletonCard";
import { TextField } from "@/components/forms/TextField";
import { ListCardSegment } from "@/components/layout/ListCard";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SectionHeader } from "@/components/layout/SectionHeader";
import { Column } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { formatLongDate } from "@/domain/formatDate";
import { createMealContent, type Meal } from "@/domain/meal";
import { useLogEntries } from "@/hooks/useEntries";
import { useMeals } from "@/hooks/useMeals";
import { useToday } from "@/hooks/useNow";
import { useFoodDestination, type JournalDestination } from "@/navigation/FoodDestination";
import { useProGate } from "@/navigation/ProGate";
import { SPACING } from "@/theme/tokens";

import { SlotMenu } from "../AddFood/components/SlotMenu";

import { MealRow } from "./components/MealRow";
import { NoMatchingMeals, NoSavedMeals } from "./components/NoMeals";
import { filterMeals } from "./filterMeals";

/** A shorter list fits on the screen. */
const MIN_SEARCHABLE_COUNT = 8;

function useJournalDestination(): JournalDestination {
  const destination = useFoodDestination();
  if (destination.kind === "journal") return destination;
  throw new Error(`destination.kind must be "journal", received "${destination.kind}"`);
}

export function MealsScreen() {
  const navigation = useNavigation();
  const { date, slot, setSlot } = useJournalDestination();
  const today = useToday();
  const { isPro, requirePro } = useProGate();
  const logEntries = useLogEntries(date);
  const { data: meals, isError, refetch } = useMeals();
  const [query, setQuery] = useState("");
  const mealCount = meals?.length ?? 0;
  const shownMeals = filterMeals(meals ?? [], query);

  const logMeal = (meal: Meal, onUndone: () => void) =>
    logEntries({ slot, contents: [createMealContent(meal)], onUndone });
  const openEditor = () => navigation.navigate("MealFlow", { name: "", items: [] });

  function renderEmptyList() {
    if (!meals) return isError ? <LoadError onRetry={refetch} /> : <SkeletonCard />;
    return mealCount === 0 ? <NoSavedMeals /> : <NoMatchingMeals onClear={() => setQuery("")} />;
  }

  const header = (
    <Column gap="xs">
      <ScreenHeader
        title="Meals"
        exit="back"
        onExit={navigation.goBack}
        trailing={<SlotMenu slot={slot} onChange={setSlot} />}
      />
      {date !== today && (
        <Annotation align="center" rotationDegrees={0}>
          for {formatLongDate(date)}
        </Annotation>
      )}
      {(mealCount >= MIN_SEARCHABLE_COUNT || query !== "") && (
        <TextField
          label="Search meals"
          placeholder="Search meals"
          icon={Search}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      )}
    </Column>
  );
  const listHeader = (
    <Column gap="xs">
      {!isPro && (
        <EmptyState
          icon={Lock}
          tone="pro"
          title="Your meals are safe"
          message="Logging and editing them is part of Pro."
        />
      )}
      <SectionHeader title="Saved meals" />
    </Column>
  );
  const hint = (
    <Annotation align="center" style={styles.hint}>
      {"tap plus to log a meal,\nor its name to edit it"}
    </Annotation>
  );
  const footer = isPro ? (
    <Button icon={Plus} label="New meal" onPress={openEditor} />
  ) : (
    <Button label="Unlock meals" onPress={() => requirePro()} />
  );

  return (
    <Screen header={header} footer={footer}>
      <FlatList
        data={shownMeals}
        renderScrollComponent={(props) => <ScreenScrollView {...props} />}
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === shownMeals.length - 1}>
            <MealRow meal={item} onLog={logMeal} />
          </ListCardSegment>
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={shownMeals.length > 0 ? listHeader : undefined}
        ListFooterComponent={isPro && shownMeals.length > 0 ? hint : undefined}
        ListEmptyComponent={<Column style={styles.empty}>{renderEmptyList()}</Column>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xxs },
  hint: { marginTop: SPACING.xl },
  empty: { marginTop: SPACING.sm },
});
