import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { DatePicker } from "./DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const TODAY = new Date(2027, 0, 10);
const YESTERDAY = new Date(2027, 0, 9);

beforeEach(() => jest.clearAllMocks());

async function renderPicker() {
  const props = {
    mode: "date",
    title: "Go to a day",
    value: TODAY,
    maximumDate: TODAY,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  await render(<DatePicker {...props} />);
  return { props, dialog: DateTimePickerAndroid.open.mock.calls[0][0] };
}

it("opens the system dialog with the value and the maximum", async () => {
  const { dialog } = await renderPicker();

  expect(dialog).toMatchObject({ mode: "date", value: TODAY, maximumDate: TODAY });
});

it("keeps one dialog across renders, and confirms to the latest handler", async () => {
  const { props, dialog } = await renderPicker();
  const onConfirm = jest.fn();

  await screen.rerender(<DatePicker {...props} value={new Date()} onConfirm={onConfirm} />);
  dialog.onValueChange({}, YESTERDAY);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm.mock.calls).toEqual([[YESTERDAY]]);
});

it.each(["onDismiss", "onError"])("cancels on %s", async (eventName) => {
  const { props, dialog } = await renderPicker();

  dialog[eventName](new Error("no activity"));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

it("closes the dialog silently when unmounted", async () => {
  const { props, dialog } = await renderPicker();

  await screen.unmount();
  dialog.onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  expect(props.onCancel).not.toHaveBeenCalled();
});
