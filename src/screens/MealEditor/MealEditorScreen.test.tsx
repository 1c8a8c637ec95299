import { fireEvent, screen } from "@testing-library/react-native";

import { buildEntry, buildFoodPortion, buildMeal } from "@test/helpers/builders";
import { failNextWrite } from "@test/helpers/databases";
import { renderMealEditor, renderMeals } from "@test/helpers/meals";
import { advancePastExpiry, buildExpiringOptions, purchasePro } from "@test/helpers/pro";
import { pressButton, renderApp, typeText, waitUntilIdle } from "@test/helpers/renderApp";

const MEAL = buildMeal({ items: [buildFoodPortion({ label: "Quinoa", fiberG: 8 })] });

async function renderLunchAsMeal(entries) {
  const app = await renderApp({ entitlement: "pro", records: { entries } });
  await pressButton("Save lunch as a meal");
  return app;
}

function queryDiscardDialog() {
  return screen.queryByText("Discard your changes?");
}

it("updates the total and its share of the goal as a count changes", async () => {
  await renderMealEditor(MEAL);

  await pressButton("Increase Quinoa");

  expect(screen.getByText("10 g fiber")).toBeOnTheScreen();
  expect(screen.getByText("40% of your daily goal")).toBeOnTheScreen();
});

it("says how many ingredients are unknown", async () => {
  await renderMealEditor({ ...MEAL, items: [...MEAL.items, buildFoodPortion({ fiberG: null })] });

  expect(screen.getByText("1 of 2 ingredients unknown")).toBeOnTheScreen();
});

describe("saving", () => {
  it("replaces the edited meal and shows it in the list", async () => {
    const app = await renderMealEditor(MEAL);

    await typeText("Meal name", "  Supper bowl ");
    await pressButton("Save meal");

    expect(await app.readTable("meals")).toMatchObject([{ id: MEAL.id, name: "Supper bowl" }]);
    expect(screen.getByRole("button", { name: "Add Supper bowl" })).toBeOnTheScreen();
  });

  it.each([
    [" ", "Give this meal a name."],
    ["a".repeat(121), "Use 120 characters at most."],
  ])("refuses an invalid name: %#", async (name, message) => {
    const app = await renderMealEditor(MEAL);

    await typeText("Meal name", name);
    await pressButton("Save meal");

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(await app.readTable("meals")).toEqual([MEAL]);
  });

  it("refuses a meal without ingredients", async () => {
    await renderMealEditor();

    await typeText("Meal name", "Soup");
    await pressButton("Save meal");

    expect(screen.getByRole("alert")).toHaveTextContent("Add at least one ingredient.");
  });

  it("keeps the input when the write fails", async () => {
    const app = await renderMealEditor(MEAL);
    await typeText("Meal name", "Supper bowl");
    failNextWrite(app.connection);

    await pressButton("Save meal");

    expect(screen.getByText(/That didn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Meal name")).toHaveDisplayValue("Supper bowl");
  });

  it("keeps the draft through expiry and saves it after renewal", async () => {
    const app = await renderMeals(buildExpiringOptions({ records: { meals: [MEAL] } }));
    await pressButton(/^Lunch bowl, /);
    await typeText("Meal name", "Supper bowl");
    await advancePastExpiry();
    app.services.billing.setReachable(true);

    await pressButton("Renew Pro to save");
    expect(await app.readTable("meals")).toEqual([MEAL]);
    await purchasePro();

    expect(screen.getByRole("button", { name: "Add Supper bowl" })).toBeOnTheScreen();
  });
});

describe("saving a slot of Today", () => {
  it("takes the slot's foods as ingredients", async () => {
    const app = await renderLunchAsMeal([
      buildEntry({ label: "Pear", count: 2 }),
      buildEntry({ label: MEAL.name, mealId: MEAL.id, ingredients: MEAL.items }),
      buildEntry({ label: "Popcorn", slot: "snack" }),
    ]);

    await typeText("Meal name", "Usual lunch");
    await pressButton("Save meal");

    expect(await app.readTable("meals")).toMatchObject([
      { name: "Usual lunch", items: [{ label: "Pear", count: 2 }, { label: "Quinoa" }] },
    ]);
  });

  it("creates one meal on a double tap", async () => {
    const app = await renderLunchAsMeal([buildEntry()]);
    await typeText("Meal name", "Usual lunch");
    const button = screen.getByRole("button", { name: "Save meal" });

    await fireEvent.press(button);
    await fireEvent.press(button);
    await waitUntilIdle();

    expect(await app.readTable("meals")).toHaveLength(1);
  });

  it("says how many ingredients exceed the limit, and saves nothing", async () => {
    const ingredients = Array.from({ length: 26 }, () => buildFoodPortion());
    const buildMealEntry = () => buildEntry({ mealId: MEAL.id, ingredients });
    const app = await renderLunchAsMeal([buildMealEntry(), buildMealEntry()]);
    expect(screen.getByText(/up to 50 ingredients. Remove 2 to save/)).toBeOnTheScreen();

    await typeText("Meal name", "Feast");
    await pressButton("Save meal");

    expect(await app.readTable("meals")).toEqual([]);
  });
});

describe("leaving", () => {
  it("closes at once without changes", async () => {
    await renderMealEditor(MEAL);

    await pressButton("Close");

    expect(screen.getByRole("heading", { name: "Meals" })).toBeOnTheScreen();
  });

  it.each([
    ["name", () => typeText("Meal name", "Supper bowl")],
    ["count", () => pressButton("Increase Quinoa")],
  ])("asks after a change of the %s", async (_, changeDraft) => {
    await renderMealEditor(MEAL);
    await changeDraft();

    await pressButton("Close");

    expect(queryDiscardDialog()).toBeOnTheScreen();
  });

  it("keeps the draft when the user keeps editing", async () => {
    await renderMealEditor(MEAL);
    await typeText("Meal name", "Supper bowl");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Meal name")).toHaveDisplayValue("Supper bowl");
  });

  it("leaves the meal unchanged and offers no undo after a discard", async () => {
    const app = await renderMealEditor(MEAL);
    await pressButton(/^Quinoa, /);
    await pressButton("Remove ingredient");

    await pressButton("Close");
    await pressButton("Discard");

    expect(await app.readTable("meals")).toEqual([MEAL]);
    expect(screen.getByRole("heading", { name: "Meals" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
  });

  it("deletes the meal without asking, and restores it on undo", async () => {
    const app = await renderMealEditor(MEAL);
    await typeText("Meal name", "Supper bowl");

    await pressButton("Delete meal");
    expect(screen.getByText("No saved meals yet")).toBeOnTheScreen();
    await pressButton("Undo");

    expect(await app.readTable("meals")).toEqual([MEAL]);
  });
});
