import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DatePickerProps } from "../../Services";

/**
 * The system dialog. It opens once: the library's component would reopen it, and reset the user's
 * choice, whenever a prop changed. The time dialog has no maximum.
 */
export function DatePicker({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const confirm = useEffectEvent(onConfirm);
  const cancel = useEffectEvent(onCancel);

  const openDialog = useEffectEvent(() => {
    let isOpen = true;
    function finishDialog(selectedValue?: Date): void {
      if (!isOpen) return;
      isOpen = false;
      if (selectedValue) confirm(selectedValue);
      else cancel();
    }

    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, selectedValue) => finishDialog(selectedValue),
      onDismiss: () => finishDialog(),
      onError: () => finishDialog(),
    });

    return function closeDialog() {
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  });

  useEffect(() => openDialog(), []);

  return null;
}
