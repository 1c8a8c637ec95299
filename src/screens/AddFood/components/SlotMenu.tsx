import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";

import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/forms/Chip";
import { Dialog } from "@/components/layout/Dialog";
import { Column } from "@/components/layout/Stack";
import { SLOT_NAMES, SLOTS, type Slot } from "@/domain/entry";

export function SlotMenu({ slot, onChange }: { slot: Slot; onChange(slot: Slot): void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant="secondary"
        label={`Meal: ${SLOT_NAMES[slot]}`}
        text={SLOT_NAMES[slot]}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Which meal?" onDismiss={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label="Meal" gap="xs">
            {SLOTS.map((option) => (
              <Chip
                key={option}
                label={SLOT_NAMES[option]}
                isSelected={option === slot}
                hasCheckMark
                onPress={() => {
                  setIsOpen(false);
                  onChange(option);
                }}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}
