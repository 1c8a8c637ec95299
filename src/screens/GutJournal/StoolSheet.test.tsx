import { fireEvent, screen } from "@testing-library/react-native";

import { addDays } from "@/domain/dates";
import { buildStoolLog, NOW, TODAY } from "@test/helpers/builders";
import { failNextWrite } from "@test/helpers/databases";
import {
  logStool,
  openSheet,
  querySheet,
  submitSheet,
  waitForSheetAnimation,
} from "@test/helpers/gutJournal";
import {
  confirmDatePicker,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@test/helpers/renderApp";

async function renderWithTypeChosen(options) {
  const app = await renderApp(options);
  await openSheet("Stool");
  await pressControl("radio", "Type 4, smooth and soft");
  return app;
}

it("logs a stool at the current time and lists it on Today", async () => {
  const app = await renderApp();

  await logStool(4);

  expect(await app.readTable("stoolLogs")).toMatchObject([
    { date: TODAY, at: NOW.toISOString(), bristolType: 4, note: null },
  ]);
  expect(
    screen.getByRole("button", { name: /^Type 4 · smooth and soft, 12:30/ }),
  ).toBeOnTheScreen();
});

it("counts a stool toward the streak", async () => {
  await renderApp();

  await logStool(4);

  expect(screen.getByLabelText("1-day streak")).toBeOnTheScreen();
});

it("cannot save before a type is chosen", async () => {
  await renderApp();

  await openSheet("Stool");

  expect(screen.getByRole("button", { name: "Choose a type" })).toBeDisabled();
});

it("saves to the viewed date", async () => {
  const app = await renderApp();
  await pressButton("Previous day");

  await logStool(2);

  expect(await app.readTable("stoolLogs")).toMatchObject([{ date: addDays(TODAY, -1) }]);
});

it("saves to the date it shows after midnight has passed", async () => {
  const app = await renderWithTypeChosen({ now: new Date(2027, 0, 9, 23, 50) });

  await app.resume(new Date(2027, 0, 10, 7, 0));
  await submitSheet("Save type 4");

  expect(await app.readTable("stoolLogs")).toMatchObject([{ date: TODAY }]);
});

it("saves a picked time", async () => {
  const app = await renderWithTypeChosen();
  const time = new Date(2027, 0, 9, 8, 10);

  await pressButton(/^Change time/);
  await confirmDatePicker(time);
  await submitSheet("Save type 4");

  expect(await app.readTable("stoolLogs")).toMatchObject([{ at: time.toISOString() }]);
});

it("refuses a future time", async () => {
  await renderWithTypeChosen();

  await pressButton(/^Change time/);
  await confirmDatePicker(new Date(2027, 0, 9, 12, 31));

  expect(screen.getByRole("alert")).toHaveTextContent(/12:31.* hasn't happened yet/);
  expect(screen.getByRole("button", { name: /^Change time, .*12:30/ })).toBeOnTheScreen();
});

it("saves once on a double tap", async () => {
  const app = await renderWithTypeChosen();
  const saveButton = screen.getByRole("button", { name: "Save type 4" });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await waitForSheetAnimation();

  expect(await app.readTable("stoolLogs")).toHaveLength(1);
});

it("keeps the input and says so when the write fails", async () => {
  const app = await renderWithTypeChosen();
  await typeText("Note", "after coffee");
  failNextWrite(app.connection);

  await submitSheet("Save type 4");
  expect(screen.getByRole("alert")).toHaveTextContent(/That didn't save/);
  await submitSheet("Save type 4");

  expect(await app.readTable("stoolLogs")).toMatchObject([{ note: "after coffee" }]);
});

describe("with a stored stool", () => {
  const stoolLog = buildStoolLog({ note: "after coffee" });
  const records = { stoolLogs: [stoolLog] };

  it("edits it in place", async () => {
    const app = await renderApp({ records });

    await openSheet(/^Type 4/);
    await pressControl("radio", /^Type 5/);
    await submitSheet("Save type 5");

    expect(await app.readTable("stoolLogs")).toEqual([{ ...stoolLog, bristolType: 5 }]);
  });

  it("deletes it from the sheet and closes", async () => {
    const app = await renderApp({ records });

    await openSheet(/^Type 4/);
    await submitSheet("Delete stool");

    expect(await app.readTable("stoolLogs")).toEqual([]);
    expect(querySheet()).toBeNull();
  });

  it("restores the same row on undo", async () => {
    const app = await renderApp({ records });
    await fireEvent(screen.getByRole("button", { name: /^Type 4/ }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await waitForSheetAnimation();
    expect(screen.queryByText("Gut notes")).toBeNull();

    await pressButton("Undo");

    expect(await app.readTable("stoolLogs")).toEqual([stoolLog]);
  });
});
