import { screen } from "@testing-library/react-native";

import { buildCheckIn } from "@test/helpers/builders";
import {
  adjustSlider,
  getSlider,
  openSheet,
  querySheet,
  submitSheet,
} from "@test/helpers/gutJournal";
import { pressButton, renderApp, typeText } from "@test/helpers/renderApp";

async function renderCheckIn(checkIns = []) {
  const app = await renderApp({ records: { checkIns } });
  await openSheet("Check-in");
  return app;
}

it("starts a new check-in at 2, 2, 2", async () => {
  const app = await renderCheckIn();

  await submitSheet("Save check-in");

  expect(await app.readTable("checkIns")).toEqual([
    buildCheckIn({ gas: 2, bloating: 2, energy: 2 }),
  ]);
});

it("shows the step's word and the comfort score as a slider moves", async () => {
  await renderCheckIn();

  await adjustSlider("Gas", "decrement");

  expect(getSlider("Gas")).toHaveAccessibilityValue({ text: "a little" });
  expect(screen.getByLabelText("Comfort score 58")).toBeOnTheScreen();
});

it("stops a slider at its last step", async () => {
  await renderCheckIn([buildCheckIn({ energy: 4 })]);

  await adjustSlider("Energy", "increment");

  expect(getSlider("Energy")).toHaveAccessibilityValue({ now: 4 });
});

it("lists the check-in on Today with its trimmed note", async () => {
  await renderCheckIn();

  await typeText("Note", " long walk ");
  await submitSheet("Save check-in");

  expect(screen.getByRole("button", { name: "Comfort 50, long walk" })).toBeOnTheScreen();
});

it("restores the earlier values when an edit is undone", async () => {
  const checkIn = buildCheckIn({ gas: 1 });
  const app = await renderCheckIn([checkIn]);
  await adjustSlider("Gas", "increment");
  await submitSheet("Save check-in");

  await pressButton("Undo");

  expect(await app.readTable("checkIns")).toEqual([checkIn]);
});

it("deletes a check-in with undo", async () => {
  const checkIn = buildCheckIn({ note: "long walk" });
  const app = await renderCheckIn([checkIn]);
  await submitSheet("Delete check-in");
  expect(await app.readTable("checkIns")).toEqual([]);

  await pressButton("Undo");

  expect(await app.readTable("checkIns")).toEqual([checkIn]);
});

it("hides Today from screen readers while it is open", async () => {
  await renderCheckIn();

  expect(screen.queryByRole("button", { name: "Add food" })).toBeNull();
});

it("closes at once without a typed note", async () => {
  await renderCheckIn();

  await submitSheet("Close");

  expect(querySheet()).toBeNull();
});

it("keeps a typed note when the user goes on editing", async () => {
  await renderCheckIn();
  await typeText("Note", "long walk");

  await submitSheet("Close");
  await submitSheet("Keep editing");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("long walk");
});

it("closes without saving when a typed note is discarded", async () => {
  const app = await renderCheckIn();
  await typeText("Note", "long walk");

  await pressButton("Close");
  await submitSheet("Discard");

  expect(querySheet()).toBeNull();
  expect(await app.readTable("checkIns")).toEqual([]);
});
