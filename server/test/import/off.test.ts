import assert from "node:assert/strict";
import { it } from "node:test";
import { createCatalog } from "../helpers/catalog.ts";
import { formatOffCsv, formatOffJsonl, writeFixture } from "../helpers/fixtures.ts";

async function importText(context, fileName, text) {
  const catalog = await createCatalog(context);
  const report = await catalog.importFile("off", writeFixture(fileName, text));
  const [food] = await catalog.getFoods();
  return { report, food };
}

const importCsv = (context, product) => importText(context, "off.csv", formatOffCsv([product]));
const importJsonl = (context, product) =>
  importText(context, "off.jsonl", formatOffJsonl([product]));

function buildNutrition(fiber, fields = {}) {
  return { aggregated_set: { per: "100g", nutrients: { fiber }, ...fields } };
}

const JSON_PRODUCT = {
  brands: "Nordkorn",
  serving_size: "2 slices (20 g)",
  serving_quantity: 20,
  nutriments: { fiber_100g: 15 },
};

for (const [fileName, text] of [
  ["off.csv", formatOffCsv([{}])],
  ["off.csv.gz", formatOffCsv([{}])],
  ["windows.csv", `\ufeff${formatOffCsv([{}]).replaceAll("\n", "\r\n")}`],
  ["off.jsonl", formatOffJsonl([JSON_PRODUCT])],
  ["off.jsonl.gz", formatOffJsonl([JSON_PRODUCT])],
]) {
  it(`imports a product from ${fileName}`, async (context) => {
    const { food } = await importText(context, fileName, text);

    assert.deepEqual(food, {
      id: "0012345678905",
      source: "barcode",
      externalId: "0012345678905",
      barcode: "0012345678905",
      name: "Seeded crispbread",
      brand: "Nordkorn",
      fiberPer100g: 15,
      baseUnit: "g",
      servings: [{ label: "2 slices", grams: 20, fiberG: 3 }],
      publisher: "openFoodFacts",
      year: null,
    });
  });
}

it("reads a quote in the CSV export as text", async (context) => {
  const { food } = await importCsv(context, { product_name: '"Thin crust 10&quot;' });

  assert.equal(food.name, '"Thin crust 10"');
});

it("stores a name with SQL, a null character and a lone surrogate as text", async (context) => {
  const { food } = await importJsonl(context, { product_name: "Bran'); -- \\N\u0000\ud83d bar" });

  assert.equal(food.name, "Bran'); -- \\N bar");
});

it("measures a serving in ml when its size is a volume", async (context) => {
  const product = { serving_size: "1 cup (250 mL)", serving_quantity: 250, fiber_100g: 0.8 };
  const { food } = await importCsv(context, product);

  assert.deepEqual(food.servings, [{ label: "1 cup (250 ml)", grams: null, fiberG: 2 }]);
});

it("marks fiber unknown when the nutrients exceed 100 g", async (context) => {
  const { food } = await importCsv(context, { fiber_100g: 57, carbohydrates_100g: 212 });

  assert.equal(food.fiberPer100g, null);
});

it("keeps fiber above carbohydrate, which European labels state separately", async (context) => {
  const { food } = await importCsv(context, { fiber_100g: 34, carbohydrates_100g: 5 });

  assert.equal(food.fiberPer100g, 34);
});

it("reads fiber from the newer nutrition field", async (context) => {
  const nutrition = buildNutrition({ value: 2.8235, source: "packaging" });

  assert.equal((await importJsonl(context, { nutrition })).food.fiberPer100g, 2.82);
});

it("marks estimated fiber unknown", async (context) => {
  const nutrition = buildNutrition({ value: 3, source: "estimate" });
  const { food, report } = await importJsonl(context, { nutrition });

  assert.equal(food.fiberPer100g, null);
  assert.deepEqual(report.unknownFiberCounts, { estimated: 1 });
});

it("ignores the fiber of the prepared food", async (context) => {
  const nutrition = buildNutrition({ value: 3 }, { preparation: "prepared" });

  assert.equal((await importJsonl(context, { nutrition })).food.fiberPer100g, null);
});

it("prefers the label's own serving value to the computed one", async (context) => {
  const nutriments = { fiber_100g: 14, fiber_serving: 3 };
  const product = { ...JSON_PRODUCT, nutrition_data_per: "serving", nutriments };

  assert.equal((await importJsonl(context, product)).food.servings[0].fiberG, 3);
});

it("derives fiber per 100 g from a serving's", async (context) => {
  const product = { ...JSON_PRODUCT, nutriments: { fiber_serving: "3" } };

  assert.equal((await importJsonl(context, product)).food.fiberPer100g, 15);
});

for (const [fileName, text] of [
  ["off.csv", formatOffCsv([{ product_name: "Extra\ttab" }, {}])],
  ["off.jsonl", `${formatOffJsonl([{}])}{"code":\n${formatOffJsonl([{}])}`],
]) {
  it(`skips and counts a malformed row inside ${fileName}`, async (context) => {
    const { report } = await importText(context, fileName, text);

    assert.deepEqual(report.skippedCounts, { "malformed row": 1 });
  });
}
