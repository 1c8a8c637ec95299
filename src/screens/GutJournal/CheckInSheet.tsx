import { useState } from "react";

import { Sheet } from "@/components/layout/Sheet";
import { SheetBody } from "@/components/layout/SheetBody";
import { Column } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import type { LocalDate } from "@/domain/dates";
import {
  computeComfortScore,
  NEUTRAL_LEVELS,
  type CheckIn,
  type SymptomLevels,
} from "@/domain/gutRecords";
import { useCheckInWrites } from "@/hooks/useGutRecords";
import { useToday } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";

import { RecordFooter } from "./components/RecordFooter";
import { SheetTitle } from "./components/SheetTitle";
import { SymptomCard } from "./components/SymptomCard";
import { SYMPTOM_SCALES } from "./gutLabels";

export interface CheckInTarget {
  date: LocalDate;
  /** The check-in that `date` already has, or `null`. */
  stored: CheckIn | null;
}

function CheckInForm({ date, stored }: CheckInTarget) {
  const { haptics } = useServices();
  const writes = useCheckInWrites();
  const isToday = date === useToday();
  const [levels, setLevels] = useState<SymptomLevels>(stored ?? NEUTRAL_LEVELS);
  const score = computeComfortScore(levels);

  function changeLevel(key: keyof SymptomLevels, level: number) {
    haptics.play("selection");
    setLevels((current) => ({ ...current, [key]: level }));
  }

  return (
    <SheetBody
      footer={
        <RecordFooter
          storedNote={stored?.note ?? null}
          saveLabel="Save check-in"
          deleteLabel="Delete check-in"
          onSave={(note) => writes.save({ ...levels, date, note }, stored)}
          onDelete={stored && (() => writes.remove(stored))}
        />
      }
    >
      <SheetTitle title={isToday ? "How's your gut today?" : "How was your gut?"} date={date}>
        <Column accessible role="status" aria-label={`Comfort score ${score}`} align="center">
          <Text variant="title" color="chartComfort">
            {score}
          </Text>
          <Text variant="caption" color="textMuted">
            comfort
          </Text>
        </Column>
      </SheetTitle>
      {SYMPTOM_SCALES.map((scale) => (
        <SymptomCard
          key={scale.key}
          scale={scale}
          level={levels[scale.key]}
          onChange={(level) => changeLevel(scale.key, level)}
        />
      ))}
    </SheetBody>
  );
}

/** Open while mounted. */
export function CheckInSheet({ onClosed, ...target }: CheckInTarget & { onClosed(): void }) {
  return (
    <Sheet label="Daily check-in" onClosed={onClosed}>
      <CheckInForm {...target} />
    </Sheet>
  );
}
