import { useState } from "react";

import type { Entry } from "@/domain/entry";
import { includeServing, listServings, resolveServing } from "@/domain/portion";
import { getCorrectedFood, type FoodRecord } from "@/domain/savedFood";

import { CorrectFiberButton } from "../../FoodDetail/components/CorrectFiberButton";
import { DayEffectCard } from "../../FoodDetail/components/DayEffectCard";
import { FoodHeading } from "../../FoodDetail/components/FoodHeading";
import { PinButton } from "../../FoodDetail/components/PinButton";
import { PortionFields } from "../../FoodDetail/components/PortionFields";
import { describeFoodSource } from "../../FoodDetail/describeFoodSource";
import { usePortionForm } from "../../FoodDetail/hooks/usePortionForm";

import { EntryEditorFrame } from "./EntryEditorFrame";

export function FoodEntryEditor({ entry, record }: { entry: Entry; record: FoodRecord }) {
  const food = getCorrectedFood(record);
  // The logged value stays, unless it is unknown or the user corrects the food from this screen.
  const [initialCorrection] = useState(record.correction);
  const usesCurrentValue = entry.serving.fiberG === null || record.correction !== initialCorrection;
  const entryServing = (usesCurrentValue && resolveServing(food, entry.serving)) || entry.serving;
  const form = usePortionForm(food, includeServing(listServings(food), entryServing), entry);
  const { serving, count } = form;
  const hasChanges =
    form.amountText !== null ||
    count !== entry.count ||
    serving.label !== entry.serving.label ||
    serving.fiberG !== entry.serving.fiberG;
  const correctButton = <CorrectFiberButton food={record.food} serving={serving} />;

  return (
    <EntryEditorFrame
      entry={entry}
      hasChanges={hasChanges}
      onSubmit={form.submit}
      headerAction={<PinButton savedFood={record} />}
      lastRow={serving.fiberG !== null && correctButton}
    >
      <FoodHeading name={entry.label} brand={entry.brand} details={describeFoodSource(record)} />
      <DayEffectCard date={entry.date} portion={form.portion} editedEntryId={entry.id} />
      {serving.fiberG === null && correctButton}
      <PortionFields form={form} />
    </EntryEditorFrame>
  );
}
