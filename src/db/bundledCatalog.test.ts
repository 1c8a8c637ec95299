import { join } from "node:path";

import { openNodeConnection } from "@dev/node/openNodeConnection";
import { COMMON_FOODS } from "@understory/catalog";

import { createBundledCatalog } from "./bundledCatalog";

const connection = openNodeConnection(join(__dirname, "../../assets/catalog/catalog.db"), {
  readOnly: true,
});
const catalog = createBundledCatalog(connection);

afterAll(() => connection.closeAsync());

describe("search", () => {
  it("finds a medium banana with its fiber", async () => {
    const [banana] = await catalog.search("banana", 5);

    expect(banana.name).toBe("Banana");
    expect(banana.servings[0]).toEqual({ label: "1 medium", grams: 118, fiberG: 3.07 });
  });

  it.each([
    ["beans black", /^Black beans/],
    ["raspberry", /^Raspberries$/],
    ["chick peas", /^Chickpeas/],
    ["brocoli", /^Broccoli,/],
    ["aubergine", /^Eggplant/],
    ["jalapeno", /^Jalapeño$/],
    ["egg", /^Egg,/],
    ["strawb", /^Strawberries$/],
    ["b", /^Banana$/],
    ["fresh strawberries", /^Strawberries$/],
    ["dry lentils", /^Lentils, dry$/],
  ])("puts the plain food first for %j", async (query, expectedName) => {
    const [first] = await catalog.search(query, 5);

    expect(first.name).toMatch(expectedName);
  });

  it("puts each common food first for its own name", async () => {
    const missedNames = [];
    for (const { name, ndbNumber } of COMMON_FOODS) {
      const [first] = await catalog.search(name, 1);
      if (first?.id !== ndbNumber) missedNames.push(name);
    }

    expect(missedNames).toEqual([]);
  });

  it("returns at most the limit", async () => {
    expect(await catalog.search("beans", 7)).toHaveLength(7);
  });

  it.each(["triscuit", "sabra", "bush’s black beans", "big mac"])(
    "leaves the brand query %j to the API",
    async (query) => {
      expect(await catalog.search(query, 5)).toEqual([]);
    },
  );

  it("withholds weak matches", async () => {
    expect(await catalog.search("creme", 5)).toEqual([]);
  });

  it("returns weak matches on request", async () => {
    const [first] = await catalog.search("crème", 5, { includeWeakMatches: true });

    expect(first.name).toMatch(/creme/i);
  });

  it.each(["", "zzz", "%", "'\"\\", "🍌", "\u0000", "豆腐"])(
    "returns nothing for %j",
    async (query) => {
      expect(await catalog.search(query, 5, { includeWeakMatches: true })).toEqual([]);
    },
  );
});

describe("findByIds", () => {
  it("returns the known foods in the order of the ids", async () => {
    const foods = await catalog.findByIds(["09040", "unknown", "09003"]);

    expect(foods.map((food) => food.name)).toEqual(["Banana", "Apple"]);
  });

  it("has no restaurant item", async () => {
    expect(await catalog.findByIds(["21237"])).toEqual([]);
  });
});
