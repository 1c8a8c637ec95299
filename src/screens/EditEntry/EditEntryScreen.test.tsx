import { screen } from "@testing-library/react-native";

import { buildEntry, buildFood, buildFoodPortion } from "@test/helpers/builders";
import { getCharacter } from "@test/helpers/foodLogging";
import { pressButton, pressControl, renderApp, typeText } from "@test/helpers/renderApp";

const FOOD = buildFood();

async function renderEditor(entryFields) {
  const entry = buildEntry(entryFields);
  const foods = [{ food: FOOD, correction: null, isPinned: false }];
  const app = await renderApp({ records: { foods, entries: [entry] } });
  await pressButton(/^Barley salad, /);
  return { app, entry };
}

it("changes the count of an entry in place", async () => {
  const { app, entry } = await renderEditor({ foodId: FOOD.id });

  await pressControl("radio", "2 servings");
  await pressButton("Save changes");

  expect(await app.readTable("entries")).toEqual([{ ...entry, count: 2, fiberMg: 12_000 }]);
  expect(getCharacter("12 of 25 g")).toBeOnTheScreen();
});

it("keeps the logged fiber when only the slot changes, although the food's value differs", async () => {
  const { app, entry } = await renderEditor({ foodId: FOOD.id, fiberG: 2 });

  await pressControl("radio", "Dinner");
  await pressButton("Save changes");

  expect(await app.readTable("entries")).toEqual([{ ...entry, slot: "dinner" }]);
});

it("does not count the edited entry twice in the preview", async () => {
  await renderEditor({ foodId: FOOD.id });

  expect(screen.getByText("brings today to 6 g")).toBeOnTheScreen();
});

it("applies a correction made from the entry to that entry", async () => {
  await renderEditor({ foodId: FOOD.id });

  await pressButton("Correct the fiber value");
  await typeText("Fiber in grams", "9");
  await pressButton("Save fiber value");
  await pressButton("Save changes");

  expect(getCharacter("9 of 25 g")).toBeOnTheScreen();
});

it("changes the fiber of a manual entry", async () => {
  await renderEditor({ foodId: null });

  await typeText("Fiber in grams", "7.5");
  await pressButton("Save changes");

  expect(getCharacter("7.5 of 25 g")).toBeOnTheScreen();
});

it("changes the count of a meal entry", async () => {
  await renderEditor({ mealId: "meal", ingredients: [buildFoodPortion({ label: "Barley" })] });

  await pressControl("radio", "0.5 servings");
  await pressButton("Save changes");

  expect(getCharacter("3 of 25 g")).toBeOnTheScreen();
});
