import assert from "node:assert/strict";
import { it } from "node:test";
import { withClient } from "../../src/database/withClient.ts";
import { importFoods } from "../../src/index.ts";
import { refreshSearchIndex } from "../../src/search/index.ts";
import { createCatalog } from "../helpers/catalog.ts";
import { writeMenuStat } from "../helpers/fixtures.ts";
import { buildProduct, getNames, openSearch } from "./searchFixtures.ts";

async function createSearchableCatalog(context, products = []) {
  const catalog = await createCatalog(context);
  const search = openSearch(catalog.url);
  context.after(search.close);
  if (products.length > 0) await importFoods(catalog.url, products);
  return { ...catalog, ...search };
}

it("keeps the foods of earlier imports", async (context) => {
  const catalog = await createSearchableCatalog(context, [buildProduct("Rye Crackers", "Marlowe")]);

  await importFoods(catalog.url, [buildProduct("Oat Crackers", "Marlowe")]);

  assert.deepEqual(getNames(await catalog.searchFoods("crackers")), [
    "Rye Crackers",
    "Oat Crackers",
  ]);
});

it("finds a renamed food under its new name only", async (context) => {
  const product = buildProduct("Rye Crackers", "Marlowe");
  const catalog = await createSearchableCatalog(context, [
    product,
    buildProduct("Oat Crackers", "Marlowe"),
  ]);

  await importFoods(catalog.url, [{ ...product, name: "Spelt Wafers" }]);

  assert.deepEqual(getNames(await catalog.searchFoods("crackers")), ["Oat Crackers"]);
  assert.deepEqual(getNames(await catalog.searchFoods("spelt")), ["Spelt Wafers"]);
});

it("removes the terms of a deleted food", async (context) => {
  const catalog = await createSearchableCatalog(context);
  await catalog.importFile("menustat", writeMenuStat([{ Year: 2017, Item_Name: "Tamale" }]));

  await catalog.importFile("menustat", writeMenuStat([{ Year: 2018, Item_Name: "Tostada" }]));

  const terms = await catalog.query("SELECT term FROM search_terms WHERE term LIKE 't%'");
  assert.deepEqual(terms, [{ term: "tostada" }]);
});

it("rebuilds an index of another version", async (context) => {
  const catalog = await createSearchableCatalog(context, [buildProduct("Rye Crackers", "Marlowe")]);
  await catalog.query("UPDATE search_index_version SET version = 'old'");
  await catalog.query("UPDATE search_blocks SET term = upper(term)");

  await importFoods(catalog.url, [buildProduct("Lentil Soup", "Quillon")]);

  assert.deepEqual(getNames(await catalog.searchFoods("rye")), ["Rye Crackers"]);
});

it("answers from the previous index until the import commits", async (context) => {
  const catalog = await createSearchableCatalog(context, [buildProduct("Rye Crackers", "Marlowe")]);

  await withClient(catalog.url, async (client) => {
    await client.query("BEGIN; DELETE FROM foods; INSERT INTO imports (label) VALUES ('test')");
    await refreshSearchIndex(client);

    assert.deepEqual(getNames(await catalog.searchFoods("rye")), ["Rye Crackers"]);
  });
});

it("finds a long name behind thousands of shorter names with its words", async (context) => {
  const shortNames = Array.from({ length: 3000 }, (_, index) =>
    buildProduct(index % 2 === 0 ? "Cocoa" : "Crackers", `Brand ${index}`),
  );
  const longName = buildProduct("Stone Ground Cocoa Nib Crackers", "Marlowe");
  const catalog = await createSearchableCatalog(context, [...shortNames, longName]);

  assert.deepEqual(await catalog.searchFoods("cocoa crackers"), [longName]);
});
