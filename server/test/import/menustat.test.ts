import assert from "node:assert/strict";
import { it } from "node:test";
import { readSr28Foods } from "@understory/catalog/usda";
import { formatChainName } from "../../src/import/formats/menustat/chainNames.ts";
import { createCatalog } from "../helpers/catalog.ts";
import { formatMenuStat, writeFixture, writeMenuStat } from "../helpers/fixtures.ts";

async function importPath(context, path) {
  const catalog = await createCatalog(context);
  const report = await catalog.importFile("menustat", path);
  const foods = await catalog.getFoods();
  return { report, foods, food: foods[0] };
}

const importItems = (context, items) => importPath(context, writeMenuStat(items));

it("imports an item as served, without a weight", async (context) => {
  const { food } = await importItems(context, [{ Menu_Item_ID: 5, Item_Name: "Bowl w/ Beans" }]);

  assert.deepEqual(food, {
    id: "casa-frijol/bowl-with-beans",
    source: "restaurant",
    externalId: "5",
    barcode: null,
    name: "Bowl with Beans",
    brand: "Casa Frijol",
    fiberPer100g: null,
    baseUnit: "g",
    servings: [{ label: "1 serving", grams: null, fiberG: 9 }],
    publisher: "menuStat",
    year: 2018,
  });
});

it("reads a header in any case", async (context) => {
  const text = formatMenuStat([{}]).replace(/.*/, (header) => header.toUpperCase());
  const { food } = await importPath(context, writeFixture("menustat.csv.gz", text));

  assert.equal(food.servings[0].fiberG, 9);
});

it("keeps each chain's newest year", async (context) => {
  const { foods, report } = await importItems(context, [
    { Year: 2018 },
    { Year: 2017, Item_Name: "Discontinued Taco" },
    { Year: 2017, restaurant: "Juniper Grill" },
  ]);

  assert.deepEqual(
    foods.map(({ id, year }) => [id, year]),
    [
      ["casa-frijol/bean-bowl", 2018],
      ["juniper-grill/bean-bowl", 2017],
    ],
  );
  assert.deepEqual(report.skippedCounts, { "the chain has a newer year": 1 });
});

for (const [item, expectedLabel, expectedGrams] of [
  [{ Serving_Size: "1,200", Serving_Size_Unit: "g" }, "1 serving", 1200],
  [{ Serving_Size: 4, Serving_Size_Unit: "oz" }, "4 oz", 113],
  [
    { Serving_Size: 16, Serving_Size_Unit: "oz", Food_Category: "Beverages" },
    "16 fl oz (473 ml)",
    null,
  ],
  [{ Serving_Size_household: "Bowl" }, "1 bowl", null],
]) {
  it(`reads the serving "${expectedLabel}"`, async (context) => {
    const { food } = await importItems(context, [item]);

    assert.deepEqual(food.servings, [{ label: expectedLabel, grams: expectedGrams, fiberG: 9 }]);
  });
}

for (const item of [
  { Dietary_Fiber: "" },
  { Dietary_Fiber: "", Dietary_Fiber_text: "<1" },
  { Dietary_Fiber: 9, Carbohydrates: 4 },
  { Dietary_Fiber: 51, Carbohydrates: 51 },
  { Dietary_Fiber: 13, Carbohydrates: 30, Sugar: 28 },
  { Dietary_Fiber: 9, Serving_Size: 5, Serving_Size_Unit: "g" },
]) {
  it(`marks fiber unknown for ${JSON.stringify(item)}`, async (context) => {
    const { food } = await importItems(context, [item]);

    assert.equal(food.servings[0].fiberG, null);
  });
}

it("spells each chain as the USDA foods do", () => {
  const usdaChains = new Set(readSr28Foods().map(({ brand }) => brand));

  for (const chain of ["Chick-Fil-A", "Dominos", "TGI Friday's", "McDonald's", "Papa John's"]) {
    assert.ok(usdaChains.has(formatChainName(chain)), chain);
  }
});
