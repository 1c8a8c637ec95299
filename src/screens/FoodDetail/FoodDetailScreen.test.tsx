import { fireEvent, screen } from "@testing-library/react-native";

import { buildEntry, buildFood } from "@test/helpers/builders";
import { getCharacter, renderAddFood } from "@test/helpers/foodLogging";
import { pressButton, pressControl, typeText, waitUntilIdle } from "@test/helpers/renderApp";

async function renderFoodDetail(foodFields = {}, entries = []) {
  const foods = [
    { food: buildFood({ publisher: "usda", ...foodFields }), correction: null, isPinned: true },
  ];
  const app = await renderAddFood({ records: { foods, entries } });
  await pressButton(/^Barley salad, /);
  return app;
}

it("logs the chosen serving, count and slot", async () => {
  const app = await renderFoodDetail();

  await pressControl("radio", "100 g");
  await pressButton("Increase servings");
  await pressControl("radio", "Dinner");
  await pressButton("Add 5 g to Dinner");

  expect(await app.readTable("entries")).toMatchObject([
    { serving: { label: "100 g" }, count: 1.25, slot: "dinner", fiberMg: 5000 },
  ]);
});

it("previews the day's total", async () => {
  await renderFoodDetail({}, [buildEntry({ label: "Toast", fiberG: 17.9 })]);

  expect(screen.getByText("brings today to 23.9 g")).toBeOnTheScreen();
});

it("credits the data's source", async () => {
  await renderFoodDetail({ publisher: "menuStat", year: 2018, fiberPer100g: null });

  expect(screen.getByText("MenuStat · 2018 menu")).toBeOnTheScreen();
});

it("logs a typed weight", async () => {
  await renderFoodDetail();

  await pressControl("radio", "Type a weight");
  await typeText("Weight", "62,5");
  await pressButton("Add 2.5 g to Lunch");

  expect(getCharacter("2.5 of 25 g")).toBeOnTheScreen();
});

it("names the fault in a typed weight and logs nothing", async () => {
  const app = await renderFoodDetail();

  await pressControl("radio", "Type a weight");
  await typeText("Weight", "0");
  await pressButton("Add to Lunch");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter 0.1 to 5000 g.");
  expect(await app.readTable("entries")).toEqual([]);
});

it("opens on the serving and count last used", async () => {
  await renderFoodDetail();
  await pressControl("radio", "100 g");
  await pressControl("radio", "2 servings");
  await pressButton("Add 8 g to Lunch");

  await pressButton("Add food");
  await pressButton(/^Barley salad, /);

  expect(screen.getByRole("radio", { name: "100 g" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "2 servings" })).toBeChecked();
});

it("saves once on a double tap", async () => {
  const app = await renderFoodDetail();
  const button = screen.getByRole("button", { name: "Add 6 g to Lunch" });

  await fireEvent.press(button);
  await fireEvent.press(button);
  await waitUntilIdle();

  expect(await app.readTable("entries")).toHaveLength(1);
});

it("shows an unpinned food's removal from Pinned on return", async () => {
  await renderFoodDetail();

  await pressButton("Unpin");
  await pressButton("Back");

  expect(screen.queryByRole("heading", { name: "Pinned" })).toBeNull();
});

describe("corrections", () => {
  async function correctFiber(buttonName, text) {
    await pressButton(buttonName);
    await typeText("Fiber in grams", text);
    await pressButton("Save fiber value");
  }

  it("uses a supplied value for a food with unknown fiber", async () => {
    await renderFoodDetail({ fiberPer100g: null, servings: [] });

    await correctFiber("Add the fiber from its label", "3");

    expect(screen.getByRole("button", { name: "Add 3 g to Lunch" })).toBeOnTheScreen();
  });

  it("shows the corrected value in the list on return", async () => {
    await renderFoodDetail();

    await correctFiber("Correct the fiber value", "9");
    await pressButton("Back");

    expect(
      screen.getByRole("button", { name: "Barley salad, 1 cup, 9 g fiber" }),
    ).toBeOnTheScreen();
  });

  it("returns to the original value on request", async () => {
    await renderFoodDetail();
    await correctFiber("Correct the fiber value", "9");

    await pressButton("Correct the fiber value");
    await pressButton("Use the original value");

    expect(screen.getByRole("button", { name: "Add 6 g to Lunch" })).toBeOnTheScreen();
  });

  it("refuses more fiber than the serving weighs", async () => {
    await renderFoodDetail({ servings: [{ label: "1 tbsp", grams: 12 }] });

    await correctFiber("Correct the fiber value", "13");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter 0 to 12 g.");
  });
});
