import { fireEvent, screen } from "@testing-library/react-native";

import { buildEntry, buildFood, buildPlan, TODAY } from "@test/helpers/builders";
import { failNextWrite } from "@test/helpers/databases";
import { getCharacter } from "@test/helpers/foodLogging";
import {
  advanceTime,
  confirmDatePicker,
  pressButton,
  renderApp,
  waitUntilIdle,
} from "@test/helpers/renderApp";

const YESTERDAY = "2027-01-08";
const BEFORE_MIDNIGHT = new Date(2027, 0, 9, 23, 50);
const NEXT_MORNING = new Date(2027, 0, 10, 7, 0);

async function deleteByAccessibilityAction(name) {
  await fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await waitUntilIdle();
}

describe("entries", () => {
  it("logs a starter food in one tap and keeps it after a restart", async () => {
    const app = await renderApp();

    await pressButton("Add Pear");
    await app.restart();

    expect(getCharacter("5.5 of 25 g")).toBeOnTheScreen();
  });

  it("marks an entry without a fiber value and counts it as 0", async () => {
    await renderApp({ records: { entries: [buildEntry({ fiberG: null })] } });

    expect(screen.getByText("fiber unknown")).toBeOnTheScreen();
    expect(getCharacter("0 of 25 g")).toBeOnTheScreen();
  });

  it("restores the same row when a deletion is undone", async () => {
    const entry = buildEntry();
    const app = await renderApp({ records: { entries: [entry] } });

    await deleteByAccessibilityAction(/^Barley salad/);
    expect(await app.readTable("entries")).toEqual([]);
    await pressButton("Undo");

    expect(await app.readTable("entries")).toEqual([entry]);
  });

  it("keeps an entry and says so when its deletion fails", async () => {
    const app = await renderApp({ records: { entries: [buildEntry()] } });
    failNextWrite(app.connection, "DELETE");

    await deleteByAccessibilityAction(/^Barley salad/);

    expect(screen.getByText(/didn't save/)).toBeOnTheScreen();
    expect(getCharacter("6 of 25 g")).toBeOnTheScreen();
  });

  it("withdraws the offer to undo when another screen opens", async () => {
    await renderApp();
    await pressButton("Add Pear");

    await pressButton(/^Pear, /);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("repeats the previous day's entries of an empty slot", async () => {
    const entries = [2, 3].map((fiberG) => buildEntry({ date: YESTERDAY, slot: "dinner", fiberG }));
    const app = await renderApp({ records: { entries } });

    await pressButton(/^Repeat yesterday's dinner/);

    expect(getCharacter("5 of 25 g")).toBeOnTheScreen();
    expect(await app.readTable("entries")).toHaveLength(4);
  });

  it("repeats an entry with the fiber value corrected since", async () => {
    const food = buildFood();
    const correction = { ...food.servings[0], fiberG: 9 };
    const entries = [buildEntry({ date: YESTERDAY, foodId: food.id })];
    await renderApp({ records: { entries, foods: [{ food, correction, isPinned: false }] } });

    await pressButton(/^Repeat yesterday's lunch/);

    expect(getCharacter("9 of 25 g")).toBeOnTheScreen();
  });

  it("opens Add Food on the slot whose plus button was pressed", async () => {
    await renderApp({ records: { entries: [buildEntry({ slot: "dinner" })] } });

    await pressButton("Add to dinner");

    expect(screen.getByRole("button", { name: "Meal: Dinner" })).toBeOnTheScreen();
  });
});

describe("progress", () => {
  it("plays the success haptic when an entry reaches the goal", async () => {
    const app = await renderApp({ records: { entries: [buildEntry({ fiberG: 20 })] } });

    await pressButton("Add food");
    await pressButton("Add Pear");
    await pressButton("Close");

    expect(app.services.haptics.play.mock.calls).toEqual([["impact"], ["success"]]);
  });

  it("plays no haptic on switching to a day whose goal was met", async () => {
    const app = await renderApp({
      records: { entries: [buildEntry({ date: YESTERDAY, fiberG: 30 })] },
    });

    await pressButton("Previous day");

    expect(app.services.haptics.play).not.toHaveBeenCalled();
  });

  it("shows the next step of a ramp", async () => {
    await renderApp({ records: { plans: [buildPlan({ rampStartDate: TODAY, rampStartG: 12 })] } });

    expect(screen.getByText("next: 14 g on Jan 16")).toBeOnTheScreen();
  });
});

describe("dates", () => {
  it("cannot move past today", async () => {
    await renderApp();

    expect(screen.getByRole("button", { name: "Next day" })).toBeDisabled();
  });

  it("logs to the date chosen in the picker", async () => {
    const app = await renderApp();

    await pressButton(/Choose a date/);
    await confirmDatePicker(new Date(2027, 0, 3, 9));
    await pressButton("Add food");
    await pressButton("Add Pear");

    expect(await app.readTable("entries")).toMatchObject([{ date: "2027-01-03" }]);
  });

  it("stays on today when the picker returns a future date", async () => {
    await renderApp();

    await pressButton(/Choose a date/);
    await confirmDatePicker(NEXT_MORNING);

    expect(screen.getByText("Sat, Jan 9")).toBeOnTheScreen();
  });

  it("follows midnight while open", async () => {
    await renderApp({ now: BEFORE_MIDNIGHT });

    await advanceTime(10 * 60_000);

    expect(screen.getByText("Sun, Jan 10")).toBeOnTheScreen();
  });

  it("shows the new day on resume", async () => {
    const app = await renderApp({ now: BEFORE_MIDNIGHT });

    await app.resume(NEXT_MORNING);

    expect(screen.getByText("Sun, Jan 10")).toBeOnTheScreen();
  });

  it("keeps a picked date on resume", async () => {
    const app = await renderApp({ now: BEFORE_MIDNIGHT });
    await pressButton("Previous day");

    await app.resume(NEXT_MORNING);

    expect(screen.getByText("Jan 8, 2027")).toBeOnTheScreen();
  });

  it("logs to the new day's breakfast when Add Food stayed open overnight", async () => {
    const app = await renderApp({ now: BEFORE_MIDNIGHT });
    await pressButton("Add food");

    await app.resume(NEXT_MORNING);
    await pressButton("Add Pear");

    expect(await app.readTable("entries")).toMatchObject([
      { date: "2027-01-10", slot: "breakfast" },
    ]);
  });
});
