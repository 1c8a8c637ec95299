import assert from "node:assert/strict";
import { it } from "node:test";
import { createCatalog } from "../helpers/catalog.ts";
import {
  writeBrandedZip,
  writeFixture,
  writeMenuStat,
  writeOffCsv,
  writeReferenceZip,
  writeSurveyZip,
} from "../helpers/fixtures.ts";

const buildUsdaFile = async (...products) => ["fdc", await writeBrandedZip(products)];
const buildOffFile = (...products) => ["off", writeOffCsv(products)];

function getPermutations(items) {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    getPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

/** Asserts that `columns` of `foods` are `expectedRows` after `files` are imported in any order. */
async function assertEveryOrder(context, files, columns, expectedRows) {
  for (const permutation of getPermutations(files)) {
    const catalog = await createCatalog(context);
    for (const [format, path] of permutation) await catalog.importFile(format, path);

    assert.deepEqual(await catalog.query(`SELECT ${columns} FROM foods ORDER BY id`), expectedRows);
  }
}

const assertWinner = (context, files) =>
  assertEveryOrder(context, files, "name", [{ name: "Winner" }]);

it("prefers known fiber to USDA and to a newer record", async (context) => {
  await assertWinner(context, [
    buildOffFile({ product_name: "Winner" }),
    buildOffFile({ fiber_100g: "", last_modified_t: 1_800_000_000 }),
    await buildUsdaFile({ nutrients: {} }),
  ]);
});

it("prefers USDA to a newer Open Food Facts record", async (context) => {
  await assertWinner(context, [
    await buildUsdaFile({ description: "Winner", date: "2019-01-01" }),
    buildOffFile({}),
  ]);
});

it("prefers the newer Open Food Facts record", async (context) => {
  await assertWinner(context, [
    buildOffFile({ product_name: "Winner", code: "12345678905", last_modified_t: 1_800_000_000 }),
    buildOffFile({}),
  ]);
});

it("prefers the later publication date to a higher fdc_id", async (context) => {
  await assertWinner(context, [
    await buildUsdaFile({ fdc_id: 1, date: "2/1/2024", description: "Winner" }),
    await buildUsdaFile({ fdc_id: 2, date: "2023-12-01" }),
  ]);
});

it("prefers the highest fdc_id when a revision has no date", async (context) => {
  await assertWinner(context, [
    await buildUsdaFile({ fdc_id: 1, date: "2024-01-01" }),
    await buildUsdaFile({ fdc_id: 2, date: "2023-01-01" }),
    await buildUsdaFile({ fdc_id: 3, description: "Winner" }),
  ]);
});

it("prefers the latest revision within one file", async (context) => {
  const latest = { date: "2024-01-01", description: "Winner" };

  await assertWinner(context, [
    await buildUsdaFile({ date: "2022-01-01" }, latest, { date: "2023-01-01" }),
  ]);
});

it("prefers SR Legacy to Foundation", async (context) => {
  const food = { ndbNumber: 9999, description: "Winner", fiber: 1 };

  await assertWinner(context, [
    ["fdc", await writeReferenceZip("sr_legacy_food", food)],
    ["fdc", await writeReferenceZip("foundation_food", { ...food, description: "Loser" })],
  ]);
});

it("keeps only a chain's newest menu across files", async (context) => {
  await assertWinner(context, [
    ["menustat", writeMenuStat([{ Year: 2018, Item_Name: "Winner" }])],
    ["menustat", writeMenuStat([{ Year: 2017, Item_Name: "Discontinued" }])],
  ]);
});

it("applies NHANES counts before or after the survey foods", async (context) => {
  const files = [
    ["fdc", await writeSurveyZip()],
    ["nhanes", writeFixture("nhanes.csv", "food_code,report_count\n75000001,42\n")],
  ];

  await assertEveryOrder(context, files, "popularity", [{ popularity: 42 }]);
});

it("changes nothing when a file is imported again", async (context) => {
  const catalog = await createCatalog(context);
  const path = await writeBrandedZip([{}, { columns: { gtin_upc: "4311501062449" } }]);
  await catalog.importFile("fdc", path);
  const rowsBefore = await catalog.query("SELECT * FROM foods ORDER BY id");

  const report = await catalog.importFile("fdc", path);

  assert.equal(report.changedFoodCount, 0);
  assert.deepEqual(await catalog.query("SELECT * FROM foods ORDER BY id"), rowsBefore);
});

it("applies a corrected value in the same revision of a file", async (context) => {
  const catalog = await createCatalog(context);
  await catalog.importFile("menustat", writeMenuStat([{ Dietary_Fiber: 9 }]));

  await catalog.importFile("menustat", writeMenuStat([{ Dietary_Fiber: 7 }]));

  assert.equal((await catalog.getFood("casa-frijol/bean-bowl")).servings[0].fiberG, 7);
});
