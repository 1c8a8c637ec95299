import { fireEvent, render, screen } from "@testing-library/react-native";

import { DatePicker } from "./DatePicker";

const TODAY = new Date(2027, 0, 10);
const YESTERDAY = new Date(2027, 0, 9);

async function renderPicker(mode = "date") {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(
    <DatePicker mode={mode} title="Go to a day" value={TODAY} maximumDate={TODAY} {...handlers} />,
  );
  return handlers;
}

function selectDate(date) {
  const nativeEvent = { timestamp: date.getTime() };
  return fireEvent(screen.getByTestId("date-picker"), "change", { nativeEvent });
}

it.each([
  ["date", "inline"],
  ["time", "spinner"],
])("shows a %s as %s, up to the maximum", async (mode, displayIOS) => {
  await renderPicker(mode);

  expect(screen.getByTestId("date-picker").props).toMatchObject({
    displayIOS,
    maximumDate: TODAY.getTime(),
  });
});

it("confirms the selection on Done", async () => {
  const { onConfirm } = await renderPicker();

  await selectDate(YESTERDAY);
  await fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm.mock.calls).toEqual([[YESTERDAY]]);
});

it("discards the selection on Cancel", async () => {
  const { onConfirm, onCancel } = await renderPicker();

  await selectDate(YESTERDAY);
  await fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
