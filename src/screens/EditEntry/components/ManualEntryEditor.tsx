import { useState } from "react";

import { CountField } from "@/components/food/CountField";
import { FiberInputCard } from "@/components/food/FiberInputCard";
import type { Entry } from "@/domain/entry";
import type { FoodRecord } from "@/domain/savedFood";

import { FoodHeading } from "../../FoodDetail/components/FoodHeading";
import { PinButton } from "../../FoodDetail/components/PinButton";
import { useFiberField } from "../../ManualEntry/useFiberField";

import { EntryEditorFrame } from "./EntryEditorFrame";

export function ManualEntryEditor({ entry, record }: { entry: Entry; record: FoodRecord | null }) {
  const field = useFiberField(entry.serving.fiberG);
  const [count, setCount] = useState(entry.count);
  return (
    <EntryEditorFrame
      entry={entry}
      hasChanges={field.isDirty || count !== entry.count}
      onSubmit={(onValid) =>
        field.submit((fiberG) => onValid({ serving: { ...entry.serving, fiberG }, count }))
      }
      headerAction={record && <PinButton savedFood={record} />}
    >
      <FoodHeading name={entry.label} brand={entry.brand} />
      <FiberInputCard title={`Fiber in ${entry.serving.label}`} {...field.inputProps} />
      <CountField count={count} onChange={setCount} />
    </EntryEditorFrame>
  );
}
