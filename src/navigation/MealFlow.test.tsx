import { screen } from "@testing-library/react-native";

import { createFoodPortion } from "@/domain/entry";
import { SAMPLE_BARCODES } from "@dev/fakes/sampleProducts";
import { buildFood, buildFoodPortion, buildMeal } from "@test/helpers/builders";
import { scanBarcode, searchFoods } from "@test/helpers/foodLogging";
import { renderMealEditor } from "@test/helpers/meals";
import { pressButton, pressControl, typeText } from "@test/helpers/renderApp";

const FOOD = buildFood({ name: "Barley salad" });
const MEAL = buildMeal({
  items: [
    createFoodPortion(FOOD, { serving: FOOD.servings[0], count: 1 }),
    buildFoodPortion({ label: "Peas", fiberG: 3 }),
  ],
});

function renderSavedMeal() {
  return renderMealEditor(MEAL, { foods: [{ food: FOOD, correction: null, isPinned: false }] });
}

async function saveAndReadItems(app) {
  await pressButton("Save meal");
  const [meal] = await app.readTable("meals");
  return meal.items;
}

describe("adding an ingredient", () => {
  async function renderPicker() {
    const app = await renderMealEditor();
    await typeText("Meal name", "Breakfast");
    await pressButton("Add ingredient");
    return app;
  }

  it("takes a search result, saves its food and logs no entry", async () => {
    const app = await renderPicker();

    await searchFoods("pancakes banana");
    await pressButton("Add Banana oat pancakes");
    expect(screen.getByText("Added 3.6 g · 3.6 g in this meal")).toBeOnTheScreen();
    await pressButton("Back");

    expect(await saveAndReadItems(app)).toMatchObject([{ foodId: "c3", count: 1 }]);
    expect(await app.readTable("foods")).toMatchObject([{ food: { id: "c3" } }]);
    expect(await app.readTable("entries")).toEqual([]);
  });

  it("takes a scanned product through Food Detail", async () => {
    const app = await renderPicker();

    await pressButton("Scan");
    await scanBarcode(app, SAMPLE_BARCODES.crackers);
    await pressControl("radio", "2 servings");
    await pressButton("Add 9 g to the meal");

    expect(await saveAndReadItems(app)).toMatchObject([{ label: "Seeded rye crackers", count: 2 }]);
  });

  it("takes an unnamed manual amount", async () => {
    const app = await renderPicker();

    await pressButton("Manual");
    await typeText("Fiber in grams", "6,5");
    await pressButton("Add 6.5 g to the meal");

    expect(await saveAndReadItems(app)).toMatchObject([{ foodId: null, serving: { fiberG: 6.5 } }]);
  });

  it("removes the ingredient on undo", async () => {
    await renderPicker();
    await searchFoods("pancakes banana");
    await pressButton("Add Banana oat pancakes");

    await pressButton("Undo");
    await pressButton("Back");

    expect(screen.getByText("An empty pot")).toBeOnTheScreen();
  });

  it("refuses a 51st ingredient", async () => {
    const items = Array.from({ length: 49 }, () => buildFoodPortion());
    const app = await renderMealEditor({ ...MEAL, items });
    await pressButton("Add ingredient");
    await pressButton("Add Pear");

    await pressButton("Add Raspberries");
    expect(screen.getByText("A meal holds up to 50 ingredients.")).toBeOnTheScreen();
    await pressButton("Back");

    expect(await saveAndReadItems(app)).toHaveLength(50);
  });
});

describe("editing an ingredient", () => {
  it("changes its serving", async () => {
    const app = await renderSavedMeal();

    await pressButton(/^Barley salad, /);
    await pressControl("radio", "100 g");
    await pressButton("Update ingredient");

    expect((await saveAndReadItems(app))[0].serving).toMatchObject({ label: "100 g", fiberG: 4 });
  });

  it("takes a typed weight", async () => {
    const app = await renderSavedMeal();

    await pressButton(/^Barley salad, /);
    await pressControl("radio", "Type a weight");
    await typeText("Weight", "250");
    await pressButton("Update ingredient");

    expect((await saveAndReadItems(app))[0].serving).toMatchObject({ label: "250 g", fiberG: 10 });
  });

  it("shows a correction of its fiber in the draft's total", async () => {
    await renderSavedMeal();

    await pressButton(/^Barley salad, /);
    await pressButton("Correct the fiber value");
    await typeText("Fiber in grams", "9");
    await pressButton("Save fiber value");
    await pressButton("Back");

    expect(screen.getByText("12 g fiber")).toBeOnTheScreen();
  });

  it("asks before it drops a changed serving", async () => {
    await renderSavedMeal();
    await pressButton(/^Barley salad, /);
    await pressControl("radio", "100 g");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("removes it", async () => {
    const app = await renderSavedMeal();

    await pressButton(/^Barley salad, /);
    await pressButton("Remove ingredient");

    expect(await saveAndReadItems(app)).toMatchObject([{ label: "Peas" }]);
  });

  it("returns it to its index when the removal is undone", async () => {
    const app = await renderSavedMeal();
    await pressButton(/^Barley salad, /);
    await pressButton("Remove ingredient");

    await pressButton("Undo");

    expect(await saveAndReadItems(app)).toEqual(MEAL.items);
  });
});
