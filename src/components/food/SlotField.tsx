import { SLOT_NAMES, SLOTS, type Slot } from "@/domain/entry";

import { Field } from "../forms/Field";
import { SegmentedControl } from "../forms/SegmentedControl";

const OPTIONS = SLOTS.map((slot) => ({ value: slot, label: SLOT_NAMES[slot] }));

export function SlotField({ slot, onChange }: { slot: Slot; onChange(slot: Slot): void }) {
  return (
    <Field label="Meal">
      <SegmentedControl label="Meal" options={OPTIONS} value={slot} onChange={onChange} />
    </Field>
  );
}
