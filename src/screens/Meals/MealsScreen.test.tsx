import { fireEvent, screen } from "@testing-library/react-native";

import { createFoodPortion } from "@/domain/entry";
import { buildFood, buildFoodPortion, buildMeal, TODAY } from "@test/helpers/builders";
import { failNextWrite } from "@test/helpers/databases";
import { renderMeals } from "@test/helpers/meals";
import {
  advancePastExpiry,
  buildExpiringOptions,
  purchasePro,
  queryPaywall,
} from "@test/helpers/pro";
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitUntilIdle,
} from "@test/helpers/renderApp";

const MEAL = buildMeal({
  name: "Lunch bowl",
  items: [
    buildFoodPortion({ label: "Quinoa", fiberG: 5 }),
    buildFoodPortion({ label: "Peas", fiberG: 3 }),
  ],
});
const MEAL_ROW = /^Lunch bowl, /;
const records = { meals: [MEAL] };

describe("list", () => {
  it("shows an empty state", async () => {
    await renderMeals();

    expect(screen.getByText("No saved meals yet")).toBeOnTheScreen();
  });

  it.each([
    [[5, 3], "Food 0 · Food 1, 8 g fiber"],
    [[1, 1, 1, 1, 1], "Food 0 · Food 1 · Food 2 · 2 more, 5 g fiber"],
    [[5, null], "1 of 2 ingredients unknown, 5 g fiber"],
    [[null, null], "2 of 2 ingredients unknown, fiber unknown"],
  ])("describes a meal of %j", async (fiberValues, expected) => {
    const items = fiberValues.map((fiberG, index) =>
      buildFoodPortion({ label: `Food ${index}`, fiberG }),
    );
    await renderMeals({ records: { meals: [{ ...MEAL, items }] } });

    expect(screen.getByRole("button", { name: `Lunch bowl, ${expected}` })).toBeOnTheScreen();
  });

  it("follows the user's correction of an ingredient", async () => {
    const food = buildFood();
    const [serving] = food.servings;
    const meals = [{ ...MEAL, items: [createFoodPortion(food, { serving, count: 2 })] }];
    const foods = [{ food, correction: { ...serving, fiberG: 9 }, isPinned: false }];

    await renderMeals({ records: { meals, foods } });

    expect(screen.getByRole("button", { name: /^Lunch bowl, .*18 g fiber$/ })).toBeOnTheScreen();
  });

  it("searches a long list", async () => {
    const others = Array.from({ length: 7 }, (_, index) => buildMeal({ name: `Soup ${index}` }));
    await renderMeals({ records: { meals: [MEAL, ...others] } });

    await typeText("Search meals", "peas");

    expect(screen.getAllByRole("button", { name: /^Add / })).toEqual([
      screen.getByRole("button", { name: "Add Lunch bowl" }),
    ]);
  });

  it("restores the same row when a deletion is undone", async () => {
    const app = await renderMeals({ records });
    await fireEvent(screen.getByRole("button", { name: MEAL_ROW }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await waitUntilIdle();
    expect(await app.readTable("meals")).toEqual([]);

    await pressButton("Undo");

    expect(await app.readTable("meals")).toEqual([MEAL]);
  });
});

describe("logging", () => {
  it("logs a snapshot in one tap", async () => {
    const app = await renderMeals({ records });

    await pressButton("Add Lunch bowl");

    expect(await app.readTable("entries")).toMatchObject([
      { date: TODAY, slot: "lunch", mealId: MEAL.id, fiberMg: 8000, ingredients: MEAL.items },
    ]);
  });

  it("logs to the viewed date and the chosen slot", async () => {
    const app = await renderApp({ entitlement: "pro", records });
    await pressButton("Previous day");
    await pressButton("Add food");
    await pressButton("Meals");
    await pressButton("Meal: Lunch");
    await pressControl("radio", "Dinner");

    await pressButton("Add Lunch bowl");

    expect(await app.readTable("entries")).toMatchObject([{ date: "2027-01-08", slot: "dinner" }]);
  });

  it("logs once on a double tap", async () => {
    const app = await renderMeals({ records });

    await pressButton("Add Lunch bowl");
    await pressButton("Add Lunch bowl");

    expect(await app.readTable("entries")).toHaveLength(1);
  });

  it("removes the entry on undo", async () => {
    const app = await renderMeals({ records });
    await pressButton("Add Lunch bowl");

    await pressButton("Undo");

    expect(await app.readTable("entries")).toEqual([]);
  });

  it("reports a failed write", async () => {
    const app = await renderMeals({ records });
    failNextWrite(app.connection);

    await pressButton("Add Lunch bowl");

    expect(screen.getByText(/That didn't save/)).toBeOnTheScreen();
  });

  it("leaves the entry at 8 g when the meal is edited to 12 g and deleted", async () => {
    const app = await renderMeals({ records });
    await pressButton("Add Lunch bowl");
    const loggedEntries = await app.readTable("entries");

    await pressButton(MEAL_ROW);
    await pressButton(/^Peas, /);
    await pressControl("radio", "1.5 servings");
    await pressButton("Update ingredient");
    await pressButton("Increase Quinoa");
    await pressButton("Increase Quinoa");
    await pressButton("Save meal");
    await pressButton(/^Lunch bowl, .*12 g fiber$/);
    await pressButton("Delete meal");

    expect(await app.readTable("meals")).toEqual([]);
    expect(await app.readTable("entries")).toEqual(loggedEntries);
  });
});

describe("without Pro", () => {
  it.each([
    ["logging", "Add Lunch bowl, Pro"],
    ["editing", MEAL_ROW],
    ["renewal", "Unlock meals"],
  ])("opens the Paywall for %s", async (_, buttonName) => {
    const app = await renderMeals({ entitlement: "expired", records });

    await pressButton(buttonName);

    expect(queryPaywall()).toBeOnTheScreen();
    expect(await app.readTable("entries")).toEqual([]);
  });

  it("logs the tapped meal after renewal", async () => {
    const app = await renderMeals({ entitlement: "expired", records });

    await pressButton("Add Lunch bowl, Pro");
    await purchasePro();

    expect(await app.readTable("entries")).toMatchObject([{ mealId: MEAL.id }]);
  });

  it("locks the open list at expiry", async () => {
    await renderMeals(buildExpiringOptions({ records }));

    await advancePastExpiry();

    expect(screen.getByText("Your meals are safe")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "New meal" })).not.toBeOnTheScreen();
  });
});
