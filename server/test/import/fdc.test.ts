import assert from "node:assert/strict";
import { it } from "node:test";
import { createCatalog } from "../helpers/catalog.ts";
import { writeBrandedZip, writeReferenceZip, writeSurveyZip } from "../helpers/fixtures.ts";

async function importZip(context, pendingPath) {
  const catalog = await createCatalog(context);
  const report = await catalog.importFile("fdc", await pendingPath);
  const foods = await catalog.getFoods();
  return { catalog, report, foods, food: foods[0] };
}

it("imports a branded food under its normalized barcode", async (context) => {
  const { food } = await importZip(context, writeBrandedZip([{}]));

  assert.deepEqual(food, {
    id: "0012345678905",
    source: "barcode",
    externalId: "1",
    barcode: "0012345678905",
    name: "Rye Crackers",
    brand: "Fernhollow Bakery",
    fiberPer100g: 10,
    baseUnit: "g",
    servings: [{ label: "1 oz", grams: 30, fiberG: 3 }],
    publisher: "usda",
    year: null,
  });
});

it("measures a liquid in ml and gives it no weight", async (context) => {
  const columns = {
    serving_size: 250,
    serving_size_unit: "MLT",
    household_serving_fulltext: "1 CUP",
  };
  const { food } = await importZip(
    context,
    writeBrandedZip([{ columns, nutrients: { 1079: 0.8 } }]),
  );

  assert.equal(food.baseUnit, "ml");
  assert.deepEqual(food.servings, [{ label: "1 cup (250 ml)", grams: null, fiberG: 2 }]);
});

it("gives no serving for a size in IU", async (context) => {
  const { food } = await importZip(
    context,
    writeBrandedZip([{ columns: { serving_size_unit: "IU" } }]),
  );

  assert.deepEqual(food.servings, []);
});

for (const [nutrients, expected] of [
  [{ 1079: 4, 2033: 6 }, 4],
  [{ 1079: "", 2033: 6 }, 6],
  [{ 1079: 0 }, 0],
  [{ 1079: 3.3, 1005: 0 }, 3.3],
]) {
  it(`reads ${expected} g of fiber from ${JSON.stringify(nutrients)}`, async (context) => {
    const { food } = await importZip(context, writeBrandedZip([{ nutrients }]));

    assert.equal(food.fiberPer100g, expected);
  });
}

for (const [nutrients, expectedReason] of [
  [{}, "not stated"],
  [{ 1079: 220 }, "more than the food's weight"],
  [{ 1079: -1 }, "negative"],
  [{ 1079: "2,5" }, "not a number"],
  [{ 1079: 40, 1005: 4 }, "contradicts the other nutrients"],
]) {
  it(`marks fiber unknown with the reason "${expectedReason}"`, async (context) => {
    const { food, report } = await importZip(context, writeBrandedZip([{ nutrients }]));

    assert.deepEqual([food.fiberPer100g, food.servings[0].fiberG], [null, null]);
    assert.deepEqual(report.unknownFiberCounts, { [expectedReason]: 1 });
  });
}

it("counts skipped records by reason", async (context) => {
  const products = [{}, { description: " " }, { columns: { gtin_upc: "1.23457E+11" } }];
  const { report } = await importZip(context, writeBrandedZip(products));

  assert.equal(report.importedCount, 1);
  assert.deepEqual(report.skippedCounts, { "no name": 1, "invalid barcode": 1 });
});

it("imports every product of a file that spans several batches", async (context) => {
  const products = Array.from({ length: 3000 }, (_, index) => ({
    columns: { gtin_upc: 100_000 + index },
  }));
  const { foods } = await importZip(context, writeBrandedZip(products));

  assert.equal(foods.length, 3000);
});

it("imports Foundation's foods and not its lab samples", async (context) => {
  const food = { ndbNumber: 100999, description: "Quince paste", fiber: 4 };
  const { foods } = await importZip(context, writeReferenceZip("foundation_food", food));

  assert.deepEqual(
    foods.map(({ id, name }) => [id, name]),
    [["100999", "Quince paste"]],
  );
});

it("labels a Foundation portion by amount, unit and modifier", async (context) => {
  const portions = [{ amount: "2.0", measure_unit_id: 1001, modifier: "chopped", gram_weight: 25 }];
  const source = { ndbNumber: 100999, description: "Quince paste", fiber: 4, portions };
  const { food } = await importZip(context, writeReferenceZip("foundation_food", source));

  assert.deepEqual(food.servings, [{ label: "2 tbsp, chopped", grams: 25, fiberG: 1 }]);
});

it("imports a chain item of SR Legacy as a restaurant food", async (context) => {
  const source = { ndbNumber: 21999, description: "WENDY'S, Barley Bowl", fiber: 4 };
  const { food } = await importZip(context, writeReferenceZip("sr_legacy_food", source));

  assert.deepEqual([food.source, food.brand, food.name], ["restaurant", "Wendy's", "Barley Bowl"]);
});

it("imports a survey food with its fiber and synonyms", async (context) => {
  const { catalog } = await importZip(context, writeSurveyZip());

  assert.deepEqual(await catalog.query("SELECT id, name, fiber_per_100g, synonyms FROM foods"), [
    { id: "75000001", name: "Barley stew", fiber_per_100g: 2, synonyms: ["pottage"] },
  ]);
});

it("imports a chain item of the survey as a restaurant food", async (context) => {
  const { food } = await importZip(
    context,
    writeSurveyZip({ description: "Oat burger (McDonalds)" }),
  );

  assert.deepEqual(
    [food.source, food.brand, food.name],
    ["restaurant", "McDonald's", "Oat burger"],
  );
});

it("puts the survey's typical portion first and drops interview measures", async (context) => {
  const portions = [
    { portion_description: "1 cup", gram_weight: 250 },
    { portion_description: "Guideline amount per sandwich", gram_weight: 30 },
    { portion_description: "1 6 oz container, NFS", gram_weight: 170 },
    { portion_description: "Quantity not specified", modifier: "90000", gram_weight: 170 },
  ];
  const { food } = await importZip(context, writeSurveyZip({ portions }));

  assert.deepEqual(
    food.servings.map(({ label }) => label),
    ["1 container (6 oz)", "1 cup"],
  );
});
