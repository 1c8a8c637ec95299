import { EmptyState } from "@/components/feedback/EmptyState";
import { CHARACTER_NAMES } from "@/components/illustrations/Character";
import { Column } from "@/components/layout/Stack";
import type { DayOverview } from "@/db/repositories/dayOverview";
import { computeTotalG, SLOTS, type Slot } from "@/domain/entry";
import { useShownCharacterId } from "@/hooks/useProAccess";
import { SPACING } from "@/theme/tokens";

import { GutNotes } from "../../GutJournal/GutNotes";

import { DayProgress } from "./DayProgress";
import { SlotSection } from "./SlotSection";
import { StarterFoods } from "./StarterFoods";

interface DayPageProps {
  overview: DayOverview;
  isToday: boolean;
  onAddToSlot(slot: Slot): void;
}

export function DayPage({ overview, isToday, onAddToSlot }: DayPageProps) {
  const { date, entries, previousDayEntries } = overview;
  const characterName = CHARACTER_NAMES[useShownCharacterId()].toLowerCase();
  const isEmpty = entries.length === 0;
  const sections = SLOTS.map((slot) => ({
    slot,
    entries: entries.filter((entry) => entry.slot === slot),
    previousEntries: previousDayEntries.filter((entry) => entry.slot === slot),
  })).filter((section) => section.entries.length > 0 || section.previousEntries.length > 0);

  return (
    <>
      <DayProgress date={date} isToday={isToday} totalG={computeTotalG(entries)} />
      <GutNotes date={date} />
      <Column key={date} gap="xxs">
        {sections.length === 0 && (
          <Column style={{ marginTop: SPACING.sm }}>
            <EmptyState
              title={isToday ? "Nothing logged yet" : "No food logged this day"}
              message={
                isToday
                  ? `Add your first food and your ${characterName} will wake up.`
                  : "You can still add what you remember."
              }
            />
          </Column>
        )}
        {sections.map((section) => (
          <SlotSection
            key={section.slot}
            date={date}
            isToday={isToday}
            onAdd={() => onAddToSlot(section.slot)}
            {...section}
          />
        ))}
        {isEmpty && <StarterFoods date={date} />}
      </Column>
    </>
  );
}
