import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ErrorText } from "@/components/forms/Field";
import { Sheet } from "@/components/layout/Sheet";
import { SheetBody } from "@/components/layout/SheetBody";
import { toLocalDate, type LocalDate } from "@/domain/dates";
import type { BristolType, StoolLog } from "@/domain/gutRecords";
import {
  changeStoolTime,
  createStoolTime,
  formatStoolTime,
  isFutureTime,
  toPickerValue,
  type StoolTime,
} from "@/domain/stoolTime";
import { useStoolLogWrites } from "@/hooks/useGutRecords";
import { useServices } from "@/hooks/useServices";
import { useIsCompact } from "@/theme/useIsCompact";

import { BristolPicker } from "./components/BristolPicker";
import { RecordFooter } from "./components/RecordFooter";
import { SheetTitle } from "./components/SheetTitle";

interface StoolFormProps {
  date: LocalDate;
  /** `null` logs a new stool. */
  stored: StoolLog | null;
}

function StoolForm({ date, stored }: StoolFormProps) {
  const { clock, createId, haptics, DatePicker } = useServices();
  const writes = useStoolLogWrites();
  const isCompact = useIsCompact();
  const [openedAt] = useState(() => clock.getNow());
  const [bristolType, setBristolType] = useState(stored?.bristolType ?? null);
  const [chosenTime, setChosenTime] = useState<StoolTime | null>(stored);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const [timeError, setTimeError] = useState<string>();

  const time = chosenTime ?? createStoolTime(date, openedAt);
  const isNow = chosenTime === null && date === toLocalDate(openedAt);
  const timeText = `${isNow && !isCompact ? "Now, " : ""}${formatStoolTime(time)}`;

  function selectType(type: BristolType) {
    haptics.play("selection");
    setBristolType(type);
  }

  function openTimePicker() {
    Keyboard.dismiss();
    setTimeError(undefined);
    setIsPickingTime(true);
  }

  // Android's time dialog has no maximum, so the result is checked here on both platforms.
  function confirmTime(clockTime: Date) {
    const pickedTime = changeStoolTime(time, clockTime);
    setIsPickingTime(false);
    if (isFutureTime(pickedTime, clock.getNow())) {
      setTimeError(`${formatStoolTime(pickedTime)} hasn't happened yet. Pick an earlier time.`);
    } else {
      setChosenTime(pickedTime);
    }
  }

  async function saveStool(note: string | null) {
    if (bristolType === null) throw new TypeError("bristolType must be set, received null");
    await writes.save({ ...time, id: stored?.id ?? createId(), bristolType, note }, stored);
  }

  return (
    <SheetBody
      footer={
        <RecordFooter
          storedNote={stored?.note ?? null}
          saveLabel={bristolType === null ? "Choose a type" : `Save type ${bristolType}`}
          isSaveDisabled={bristolType === null}
          deleteLabel="Delete stool"
          onSave={saveStool}
          onDelete={stored && (() => writes.remove(stored))}
        />
      }
    >
      <SheetTitle title={stored ? "Edit stool" : "Log a stool"} date={date}>
        <Button
          variant="secondary"
          size="small"
          icon={Clock}
          label={`Change time, ${timeText}`}
          text={timeText}
          onPress={openTimePicker}
        />
      </SheetTitle>
      <ErrorText message={timeError} />
      <BristolPicker value={bristolType} onChange={selectType} />
      {isPickingTime && (
        <DatePicker
          mode="time"
          title="Time"
          value={toPickerValue(time)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </SheetBody>
  );
}

/** Open while mounted. */
export function StoolSheet({ onClosed, ...props }: StoolFormProps & { onClosed(): void }) {
  return (
    <Sheet label="Stool log" onClosed={onClosed}>
      <StoolForm {...props} />
    </Sheet>
  );
}
