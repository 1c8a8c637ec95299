import { format, parse } from "date-fns";

import type { DatePickerProps } from "@/services/Services";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker(props: DatePickerProps) {
  const { mode, title, value, maximumDate, onConfirm, onCancel } = props;
  const inputFormat = INPUT_FORMATS[mode];

  function confirmInput(form: FormData): void {
    onConfirm(parse(String(form.get("value")), inputFormat, value));
  }

  return (
    <dialog ref={showModal} className="date-picker" aria-label={title} onCancel={onCancel}>
      <form action={confirmInput}>
        <label>
          {title}
          <input
            required
            name="value"
            type={mode}
            defaultValue={format(value, inputFormat)}
            // Like Android's time dialog, a time input leaves the maximum to its caller.
            max={mode === "date" && maximumDate ? format(maximumDate, inputFormat) : undefined}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </dialog>
  );
}
