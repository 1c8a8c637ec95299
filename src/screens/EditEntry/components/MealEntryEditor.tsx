import { useState } from "react";

import { CountField } from "@/components/food/CountField";
import { PortionRow } from "@/components/food/PortionRow";
import { Field } from "@/components/forms/Field";
import { ListCard } from "@/components/layout/ListCard";
import type { Entry } from "@/domain/entry";

import { DayEffectCard } from "../../FoodDetail/components/DayEffectCard";
import { FoodHeading } from "../../FoodDetail/components/FoodHeading";

import { EntryEditorFrame } from "./EntryEditorFrame";

export function MealEntryEditor({ entry }: { entry: Entry }) {
  const [count, setCount] = useState(entry.count);
  const portion = { serving: entry.serving, count };
  const ingredients = (
    <Field label="In one meal">
      <ListCard>
        {entry.ingredients.map((ingredient, index) => (
          <PortionRow key={index} portion={ingredient} disabled />
        ))}
      </ListCard>
    </Field>
  );
  return (
    <EntryEditorFrame
      entry={entry}
      hasChanges={count !== entry.count}
      onSubmit={(onValid) => onValid(portion)}
      lastRow={ingredients}
    >
      <FoodHeading
        name={entry.label}
        brand={null}
        details="A saved meal, as it was when you logged it"
      />
      <DayEffectCard date={entry.date} portion={portion} editedEntryId={entry.id} />
      <CountField count={count} onChange={setCount} />
    </EntryEditorFrame>
  );
}
