import assert from "node:assert/strict";
import { after, describe, it } from "node:test";
import { importFile, importFoods, prepareCatalog } from "../../src/index.ts";
import { writeMenuStat } from "../helpers/fixtures.ts";
import { createTemporaryDatabase } from "../helpers/temporaryDatabase.ts";
import { buildProduct, getNames, openSearch } from "./searchFixtures.ts";

const PRODUCTS = [
  buildProduct("Banana Cereal", "Fernhollow"),
  buildProduct("Banana", "Fernhollow", 9),
  buildProduct("Crème Caramel", "Fernhollow", 0),
  buildProduct("Brocoli", "Potager", 2),
  buildProduct("Aubergine", "Potager", 3),
  buildProduct("Seed Crackers", "Marlowe", null),
  buildProduct("Rosemary Seed Crackers", "Marlowe"),
  buildProduct("Nutella", "Marlowe"),
  buildProduct("Barley Puffs", "Quillon", 10),
  buildProduct("Barley Puffs, 12 oz", "Quillon", 10.7),
  buildProduct("Original Barley Puffs", "Quillon", 10),
  buildProduct("Tepary Beans", "Quillon", 6),
  buildProduct("Tepary Beans", "Quillon", 17),
  ...[60, 8, 8.2, 7.9, 8].map((fiber, index) => buildProduct("Freekeh", `Mill ${index}`, fiber)),
];

const MENU_ITEMS = [
  ["Casa Frijol", "Cola", "Beverages"],
  ["Casa Frijol", "Black Beans", "Toppings & Ingredients"],
  ["Casa Frijol", "Slow Roasted Pork Burrito Bowl", "Entrees"],
  ["Casa Frijol", "Corn Chips", "Appetizers & Sides"],
  ["Juniper Grill", "Casa Frijol Style Black Beans", "Entrees"],
  ["Juniper Grill", "Chili", "Soup"],
  ["Forno Rosso", "Regular Cheese, for Large Pizza", "Toppings & Ingredients"],
  ["Forno Rosso", "Cheese Pizza, Crunchy Thin Crust", "Pizza"],
  ["Chili's", "Ribeye", "Entrees"],
].map(([restaurant, Item_Name, Food_Category]) => ({ restaurant, Item_Name, Food_Category }));

const database = await createTemporaryDatabase();
const search = openSearch(database.url);
after(async () => {
  await search.close();
  await database.drop();
});
await prepareCatalog(database.url);
await importFoods(database.url, PRODUCTS);
await importFile(database.url, "menustat", writeMenuStat(MENU_ITEMS));

describe("searchFoods", () => {
  for (const [query, expectedName] of [
    ["banana", "Banana"],
    ["beans black", "Black beans, cooked"],
    ["raspberry", "Raspberries"],
    ["chick peas", "Chickpeas, cooked"],
    ["brocoli", "Broccoli, raw"],
    ["aubergine", "Eggplant, cooked"],
    ["sweet pot", "Sweet potato, baked"],
    ["1 cup blueberries", "Blueberries"],
    ["b", "Banana"],
  ]) {
    it(`puts the plain food first for "${query}"`, async () => {
      const [first] = await search.searchFoods(query);

      assert.deepEqual([first.name, first.source], [expectedName, "catalog"]);
    });
  }

  it("ignores accents", async () => {
    assert.equal((await search.searchFoods("creme caramel"))[0].name, "Crème Caramel");
  });

  it("finds a product by a misspelled brand", async () => {
    assert.equal((await search.searchFoods("fernholow banana"))[0].brand, "Fernhollow");
  });

  it("puts a product before the generic food that stands in for it", async () => {
    const foods = await search.searchFoods("nutella");

    assert.deepEqual(getNames(foods), ["Nutella", "Chocolate hazelnut spread"]);
  });

  it("puts known fiber before unknown fiber", async () => {
    const foods = await search.searchFoods("marlowe seed crackers");

    assert.deepEqual(getNames(foods), ["Rosemary Seed Crackers", "Seed Crackers"]);
  });

  it("collapses near-identical products to one row", async () => {
    assert.deepEqual(getNames(await search.searchFoods("quillon barley puffs")), ["Barley Puffs"]);
  });

  it("keeps products of one name whose fiber differs widely", async () => {
    assert.equal((await search.searchFoods("quillon tepary beans")).length, 2);
  });

  it("puts a product last when its fiber disagrees with the others of its name", async () => {
    assert.equal((await search.searchFoods("freekeh")).at(-1).fiberPer100g, 60);
  });

  it("leaves out one word when no food has them all", async () => {
    assert.equal((await search.searchFoods("yummy barley puffs"))[0].name, "Barley Puffs");
  });

  it("returns no restaurant item", async () => {
    assert.deepEqual(await search.searchFoods("casa frijol"), []);
  });
});

describe("searchRestaurants", () => {
  for (const query of ["casa frijol", "casafrijol", "casa fri", "casa frijoll"]) {
    it(`lists the chain's menu for "${query}", food before drinks`, async () => {
      const foods = await search.searchRestaurants(query);

      assert.deepEqual(getNames(foods).slice(0, 4), [
        "Slow Roasted Pork Burrito Bowl",
        "Corn Chips",
        "Black Beans",
        "Cola",
      ]);
    });
  }

  it("puts the named chain's item before another chain's with the same words", async () => {
    const [first] = await search.searchRestaurants("casa frijol black beans");

    assert.deepEqual([first.brand, first.name], ["Casa Frijol", "Black Beans"]);
  });

  it("puts a dish before a topping for that dish", async () => {
    const [first] = await search.searchRestaurants("forno rosso cheese pizza");

    assert.equal(first.name, "Cheese Pizza, Crunchy Thin Crust");
  });

  it("ignores apostrophes", async () => {
    assert.equal((await search.searchRestaurants("Wendy’s"))[0].brand, "Wendy's");
  });

  for (const [query, expectedName] of [
    ["chili", "Chili"],
    ["chilis", "Ribeye"],
  ]) {
    it(`tells a food from a chain of the same name for "${query}"`, async () => {
      assert.equal((await search.searchRestaurants(query))[0].name, expectedName);
    });
  }

  it("does not answer an unknown item with the rest of the menu", async () => {
    assert.deepEqual(await search.searchRestaurants("casa frijol kumquat"), []);
  });
});

describe("any query text", () => {
  const queries = [
    "zzz",
    "\0",
    "'\"",
    "\\",
    "%_",
    "🍌",
    "\ud83c",
    "?!",
    "豆腐",
    "гречка",
    "q".repeat(100),
  ];
  for (const query of queries) {
    it(`finds nothing for ${JSON.stringify(query)}`, async () => {
      assert.deepEqual(await search.searchFoods(query), []);
      assert.deepEqual(await search.searchRestaurants(query), []);
    });
  }

  it("searches the words between symbols", async () => {
    assert.equal((await search.searchFoods("🍌\0'banana'\\;--"))[0].name, "Banana");
  });
});
