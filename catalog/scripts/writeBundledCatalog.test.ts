import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createFood } from "../src/food.ts";
import { writeBundledCatalog } from "./writeBundledCatalog.ts";

const directory = mkdtempSync(join(tmpdir(), "understory-catalog-"));

afterAll(() => rmSync(directory, { recursive: true }));

it("writes the same bytes for the same foods", () => {
  const foods = ["Rye bread", "Lentils, cooked"].map((name) =>
    createFood({ id: name, source: "catalog", name }),
  );
  const [first, second] = ["first.db", "second.db"].map((fileName) => {
    writeBundledCatalog(join(directory, fileName), foods);
    return readFileSync(join(directory, fileName));
  });

  expect(first.equals(second)).toBe(true);
});
