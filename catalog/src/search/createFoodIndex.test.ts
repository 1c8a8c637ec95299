import * as fc from "fast-check";

import { createFood } from "../food.ts";
import { createFoodIndex } from "./createFoodIndex.ts";

function buildFood(name, fields = {}) {
  return createFood({ id: name, source: "manual", name, fiberPer100g: 3, ...fields });
}

function searchNames(names, query) {
  const index = createFoodIndex(names.map((name) => buildFood(name)));
  return index.search(query).map((food) => food.name);
}

describe("matching", () => {
  it.each([
    ["case", "OATS", "Overnight oats"],
    ["accents", "creme", "Crème brûlée"],
    ["accents in the query", "jalapeño", "Jalapeno poppers"],
    ["apostrophes", "Wendy’s", "Wendys chili"],
    ["word order", "beans black", "Black beans"],
    ["a plural in the name", "raspberry", "Raspberries"],
    ["a plural in the query", "tomatoes", "Tomato salad"],
    ["an unfinished last word", "sweet pot", "Sweet potato mash"],
    ["an unfinished plural", "berrie", "Mixed berries"],
    ["a space inside a word", "chick peas", "Roasted chickpeas"],
    ["a missing space", "peanutbutter", "Peanut butter toast"],
    ["a missing letter", "brocoli", "Broccoli bake"],
    ["swapped letters", "quinao", "Quinoa bowl"],
    ["a phonetic spelling", "cantelope", "Cantaloupe salad"],
    ["a regional name", "aubergine", "Eggplant curry"],
    ["a regional name in the food", "zucchini", "Courgette fritters"],
    ["a conjunction", "rice and beans", "Rice & beans"],
    ["the script", "гречка", "Гречка с грибами"],
  ])("ignores %s", (_, query, name) => {
    expect(searchNames([name, "Lemon tart"], query)).toEqual([name]);
  });

  it("requires every word", () => {
    expect(searchNames(["Black beans", "Black tea"], "black beans")).toEqual(["Black beans"]);
  });

  it("does not complete the last word to an earlier one", () => {
    expect(searchNames(["Black beans", "Black tea"], "black b")).toEqual(["Black beans"]);
  });

  it.each([
    ["pear", "Peas"],
    ["beef", "Beet salad"],
    ["dole", "Sole"],
  ])("does not take %j for a misspelling of %j", (query, name) => {
    expect(searchNames([name], query)).toEqual([]);
  });

  it("finds a product by its brand", () => {
    const hummus = buildFood("Classic hummus", { source: "barcode", brand: "Cedar Grove" });

    expect(createFoodIndex([hummus]).search("cedar hummus")).toEqual([hummus]);
  });

  it("finds a common food by its alias", () => {
    const chard = buildFood("Swiss chard, cooked", { id: "11148", source: "catalog" });

    expect(createFoodIndex([chard]).search("silverbeet")).toEqual([chard]);
  });

  it("keeps two of the user's foods that have one name", () => {
    const foods = [buildFood("Soup", { id: "a" }), buildFood("Soup", { id: "b" })];

    expect(createFoodIndex(foods).search("soup")).toEqual(foods);
  });

  it("finds any food by its own name", () => {
    const names = fc
      .stringMatching(/^[b-z]{4,12}( [a-z]{1,12}){0,4}$/)
      .filter((name) => !/^(with|from)\b/.test(name));

    fc.assert(
      fc.property(names, (name) => searchNames([name], name).length === 1),
      { seed: 1 },
    );
  });

  it("accepts any text", () => {
    const index = createFoodIndex([buildFood("Banana")]);

    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => index.search(text).length <= 1),
      { seed: 1 },
    );
  });
});

describe("ranking", () => {
  it.each([
    ["the plain food before a food made with it", "banana", ["Banana", "Banana cereal"]],
    ["a kind of the food before another food", "bread", ["Dark rye bread", "Bread pudding"]],
    ["a whole word before a longer one", "egg", ["Fried egg", "Eggnog"]],
    ["the word order of the query first", "chocolate milk", ["Chocolate milk", "Milk chocolate"]],
    ["a form of the food before a variant", "spinach", ["Spinach, cooked", "Spinach, creamed"]],
  ])("puts %s", (_, query, expected) => {
    expect(searchNames([...expected].reverse(), query)).toEqual(expected);
  });

  it("puts a food with known fiber before one without", () => {
    const unknown = buildFood("Granola", { fiberPer100g: null });
    const known = buildFood("Maple pecan granola");

    expect(createFoodIndex([unknown, known]).search("granola")).toEqual([known, unknown]);
  });
});
