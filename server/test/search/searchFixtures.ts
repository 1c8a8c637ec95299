// Every product and menu item here is invented.
import { createFood, normalizeBarcode } from "@understory/catalog";
import pg from "pg";
import { createFoodSearch } from "../../src/search/index.ts";

let productCount = 0;

export function buildProduct(name, brand, fiberPer100g = 5) {
  const barcode = normalizeBarcode(String(100_000 + productCount++));
  return createFood({ id: barcode, barcode, source: "barcode", name, brand, fiberPer100g });
}

/** Returns the search on a read-only pool, as on a replica, and a function that closes it. */
export function openSearch(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    options: "-c default_transaction_read_only=on",
    statement_timeout: 10_000,
  });
  // Dropping the test's database ends the idle connections.
  pool.on("error", () => {});
  return { ...createFoodSearch(pool), close: () => pool.end() };
}

export const getNames = (foods) => foods.map((food) => food.name);
