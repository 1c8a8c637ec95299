import assert from "node:assert/strict";
import { after, it } from "node:test";
import { createFood, foodSchema } from "@understory/catalog";
import * as fc from "fast-check";
import { importFoods, prepareCatalog } from "../../src/index.ts";
import { createCatalog } from "../helpers/catalog.ts";
import { createTestApp } from "../helpers/server.ts";

function buildProduct(barcode, name, fiberPer100g = 8) {
  return createFood({ id: barcode, barcode, source: "barcode", name, fiberPer100g });
}

const CRACKERS = buildProduct("0042563008123", "Rye crackers");

const catalog = await createCatalog({ after });
await prepareCatalog(catalog.url);
await importFoods(catalog.url, [
  CRACKERS,
  buildProduct("0042100005264", "Stored expanded"),
  buildProduct("0000001234565", "Stored short"),
  buildProduct("0000006543217", "Short without fiber", null),
  buildProduct("0065100004327", "Expanded with fiber"),
]);
const app = await createTestApp({ after }, catalog.url);

it("answers a food search with an array of foods", async () => {
  const foods = (await app.inject("/foods?q=banana")).json();

  assert.equal(foodSchema.array().parse(foods)[0].id, "09040");
});

it("answers a restaurant search with a chain's items", async () => {
  const [food] = (await app.inject("/restaurants?q=wendys+frosty")).json();

  assert.deepEqual([food.source, food.brand], ["restaurant", "Wendy's"]);
});

for (const code of ["42563008123", "042563008123", "00042563008123"]) {
  it(`finds a product by the zero padding ${code}`, async () => {
    assert.deepEqual((await app.inject(`/foods/barcode/${code}`)).json(), CRACKERS);
  });
}

for (const [code, expectedName] of [
  ["04252614", "Stored expanded"],
  ["012345000065", "Stored short"],
  ["06543217", "Expanded with fiber"],
]) {
  it(`finds "${expectedName}" by the other form of its UPC-E code`, async () => {
    assert.equal((await app.inject(`/foods/barcode/${code}`)).json().name, expectedName);
  });
}

for (const [description, url, expectedStatus] of [
  ["the health check", "/health", 200],
  ["a query of 100 characters", `/foods?q=${"a".repeat(100)}`, 200],
  ["a query with a null character", "/foods?q=oat%00s", 200],
  ["a query with invalid percent-encoding", "/foods?q=100%", 200],
  ["a missing query", "/foods", 400],
  ["a blank query", "/restaurants?q=%20%09", 400],
  ["a repeated query", "/foods?q=a&q=b", 400],
  ["a query of 101 characters", `/foods?q=${"a".repeat(101)}`, 400],
  ["an empty code", "/foods/barcode/", 400],
  ["a code of 5 digits", "/foods/barcode/12345", 400],
  ["a code of 15 digits", "/foods/barcode/123456789012345", 400],
  ["a code of 500 digits", `/foods/barcode/${"1".repeat(500)}`, 400],
  ["a code with a letter", "/foods/barcode/12345678a", 400],
  ["a code with invalid percent-encoding", "/foods/barcode/%E0%A4%A", 400],
  ["an unknown code", "/foods/barcode/4311501062449", 404],
  ["an unknown route", "/recipes", 404],
]) {
  it(`answers ${description} with an uncacheable ${expectedStatus}`, async () => {
    const { statusCode, headers } = await app.inject(url);

    assert.deepEqual([statusCode, headers["cache-control"]], [expectedStatus, "no-store"]);
  });
}

it("names the cause of a 400", async () => {
  assert.deepEqual((await app.inject("/foods?q=")).json(), { error: "q must not be blank" });
});

it("allows a browser on another origin to read the answer", async () => {
  const headers = { origin: "http://localhost:8081" };
  const response = await app.inject({ url: "/foods?q=oats", headers });

  assert.equal(response.headers["access-control-allow-origin"], "*");
});

it("answers any query text with 200 or 400", async () => {
  const fragment = fc.oneof(
    fc.string({ unit: "binary", maxLength: 8 }),
    fc.constantFrom("'", '"', "\\", "%", "_", ":*", "&", "{", " ", "oat", "wendys", "constructor"),
  );
  const path = fc.constantFrom("/foods", "/restaurants");

  await fc.assert(
    fc.asyncProperty(path, fc.array(fragment), async (url, fragments) => {
      const { statusCode } = await app.inject({ url, query: { q: fragments.join("") } });
      assert.ok(statusCode === 200 || statusCode === 400, `received ${statusCode}`);
    }),
    { seed: 1, numRuns: 300 },
  );
});
