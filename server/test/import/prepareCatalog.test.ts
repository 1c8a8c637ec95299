import assert from "node:assert/strict";
import { after, it } from "node:test";
import { readSr28Foods } from "@understory/catalog/usda";
import { withClient } from "../../src/database/withClient.ts";
import { prepareCatalog } from "../../src/index.ts";
import { createCatalog } from "../helpers/catalog.ts";
import { writeReferenceZip } from "../helpers/fixtures.ts";
import { createTemporaryDatabase } from "../helpers/temporaryDatabase.ts";

const BUNDLED_FOODS = readSr28Foods();
const getBundledFood = (id) => BUNDLED_FOODS.find((food) => food.id === id);

const catalog = await createCatalog({ after });
await prepareCatalog(catalog.url);

function createReadOnlyUrl(databaseUrl) {
  const url = new URL(databaseUrl);
  url.searchParams.set("options", "-c default_transaction_read_only=on");
  return url.href;
}

it("loads the foods once when several instances start on an empty database", async (context) => {
  const { url, drop } = await createTemporaryDatabase();
  context.after(drop);

  await Promise.all([prepareCatalog(url), prepareCatalog(url), prepareCatalog(url)]);

  const { rows } = await withClient(url, (client) => client.query("SELECT count(*) FROM foods"));
  assert.equal(Number(rows[0].count), BUNDLED_FOODS.length);
});

it("serves a food exactly as the phone bundles it", async () => {
  assert.deepEqual(await catalog.getFood("09003"), getBundledFood("09003"));
});

it("runs no import on a database that is current", async () => {
  const importsBefore = await catalog.query("SELECT id FROM imports");

  await prepareCatalog(catalog.url);

  assert.deepEqual(await catalog.query("SELECT id FROM imports"), importsBefore);
});

it("starts on a read-only database without writing", async (context) => {
  const replica = await createCatalog(context);

  await prepareCatalog(createReadOnlyUrl(replica.url));

  assert.deepEqual(await replica.getFoods(), []);
});

it("names the cause when a read-only database lacks a migration", async (context) => {
  const { url, drop } = await createTemporaryDatabase();
  context.after(drop);

  await assert.rejects(prepareCatalog(createReadOnlyUrl(url)), /read-only and has pending/);
});

it("adds SR Legacy's portions and keeps the bundled name, fiber and servings", async () => {
  const banana = getBundledFood("09040");
  const portions = [{ modifier: "same weight", gram_weight: 118 }, { gram_weight: 50 }];
  const food = { ndbNumber: 9040, description: "Bananas, legacy", fiber: 9, portions };

  await catalog.importFile("fdc", await writeReferenceZip("sr_legacy_food", food));

  assert.deepEqual(await catalog.getFood("09040"), {
    ...banana,
    servings: [...banana.servings, { label: "1 wedge", grams: 50, fiberG: 1.3 }],
  });
});

it("leaves a bundled food unchanged by Foundation", async () => {
  const food = { ndbNumber: 11090, description: "Broccoli, foundation", fiber: 9 };

  await catalog.importFile("fdc", await writeReferenceZip("foundation_food", food));

  assert.deepEqual(await catalog.getFood("11090"), getBundledFood("11090"));
});

it("keeps a bundled food's unknown fiber when SR Legacy has a value", async () => {
  const { id } = BUNDLED_FOODS.find((food) => food.fiberPer100g === null);
  const food = { ndbNumber: id, description: "Legacy", fiber: 9 };

  await catalog.importFile("fdc", await writeReferenceZip("sr_legacy_food", food));

  const { fiberPer100g, servings } = await catalog.getFood(id);
  assert.deepEqual([fiberPer100g, servings.at(-1).fiberG], [null, null]);
});
