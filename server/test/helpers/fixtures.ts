// Writers of small files in the publishers' layouts. Every row is invented.
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import { ZipFile } from "yazl";

const rootDirectory = mkdtempSync(join(tmpdir(), "understory-fixtures-"));
process.on("exit", () => rmSync(rootDirectory, { recursive: true }));

/** Writes `content` to a new file and returns its path. Text is gzipped for a ".gz" name. */
export function writeFixture(name, content) {
  const path = join(mkdtempSync(join(rootDirectory, "file-")), name);
  const shouldCompress = name.endsWith(".gz") && typeof content === "string";
  writeFileSync(path, shouldCompress ? gzipSync(content) : content);
  return path;
}

function formatTable(rows, delimiter, formatField) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ""))];
  return lines.map((fields) => `${fields.map(formatField).join(delimiter)}\n`).join("");
}

export function formatCsv(rows) {
  return formatTable(rows, ",", (field) => `"${String(field).replaceAll('"', '""')}"`);
}

/** Writes a FoodData Central download from rows by table name. */
export async function writeFdcZip(tables, options = {}) {
  const zipFile = new ZipFile();
  for (const [name, rows] of Object.entries(tables)) {
    zipFile.addBuffer(Buffer.from(formatCsv(rows)), `FoodData_Central_csv/${name}.csv`, options);
  }
  zipFile.end();
  return writeFixture("fdc.zip", await buffer(zipFile.outputStream));
}

export function buildBrandedTables(products) {
  const rows = products.map((product, index) => ({ fdc_id: index + 1, ...product }));
  return {
    food: rows.map(({ fdc_id, description = "RYE CRACKERS", date = "" }) => ({
      fdc_id,
      data_type: "branded_food",
      description,
      publication_date: date,
    })),
    branded_food: rows.map(({ fdc_id, columns }) => ({
      fdc_id,
      brand_owner: "FERNHOLLOW BAKERY, INC.",
      gtin_upc: "12345678905",
      serving_size: "30.0",
      serving_size_unit: "GRM",
      household_serving_fulltext: "1 ONZ",
      ...columns,
    })),
    food_nutrient: rows.flatMap(({ fdc_id, nutrients = { 1079: 10 } }) =>
      Object.entries({ 1003: 5, ...nutrients }).map(([nutrient_id, amount]) => ({
        fdc_id,
        nutrient_id,
        amount,
      })),
    ),
  };
}

export function writeBrandedZip(products) {
  return writeFdcZip(buildBrandedTables(products));
}

/** Writes an SR Legacy or Foundation download with one food. */
export function writeReferenceZip(table, { ndbNumber, description, fiber, portions = [{}] }) {
  return writeFdcZip({
    [table]: [{ fdc_id: 7, NDB_number: ndbNumber }],
    food: [
      { fdc_id: 6, description: "LAB SAMPLE", publication_date: "2019-04-01" },
      { fdc_id: 7, description, publication_date: "2019-04-01" },
    ],
    food_nutrient: [{ fdc_id: 7, nutrient_id: 1079, amount: fiber }],
    food_portion: portions.map((portion, index) => ({
      fdc_id: 7,
      seq_num: index + 1,
      amount: 1,
      measure_unit_id: 9999,
      modifier: "wedge",
      gram_weight: 41,
      ...portion,
    })),
    measure_unit: [
      { id: 1001, name: "tablespoon" },
      { id: 9999, name: "undetermined" },
    ],
  });
}

export function writeSurveyZip({ description = "Barley stew, NFS", portions = [{}] } = {}) {
  return writeFdcZip({
    survey_fndds_food: [{ fdc_id: 9, food_code: "75000001" }],
    food: [{ fdc_id: 9, description, publication_date: "2024-10-31" }],
    food_nutrient: [{ fdc_id: 9, nutrient_id: 291, amount: 2 }],
    food_portion: portions.map((portion, index) => ({
      fdc_id: 9,
      seq_num: index + 1,
      portion_description: "1 cup",
      modifier: "10205",
      gram_weight: 250,
      ...portion,
    })),
    food_attribute: [
      { fdc_id: 9, food_attribute_type_id: 999, value: "Soups" },
      { fdc_id: 9, food_attribute_type_id: 1001, value: "pottage" },
    ],
  });
}

export function formatOffCsv(products) {
  const rows = products.map((product) => ({
    code: "0012345678905",
    product_name: "Seeded crispbread",
    brands: "Nordkorn,Nordkorn Foods",
    serving_size: "2 slices (20 g)",
    serving_quantity: "20",
    fiber_100g: "15",
    last_modified_t: "1700000000",
    ...product,
  }));
  return formatTable(rows, "\t", String);
}

export function writeOffCsv(products) {
  return writeFixture("products.csv.gz", formatOffCsv(products));
}

export function formatOffJsonl(products) {
  const defaults = { code: "0012345678905", product_name: "Seeded crispbread" };
  return products.map((product) => `${JSON.stringify({ ...defaults, ...product })}\n`).join("");
}

export function formatMenuStat(items) {
  const defaults = { Year: 2018, restaurant: "Casa Frijol", Item_Name: "Bean Bowl" };
  return formatCsv(items.map((item) => ({ ...defaults, Dietary_Fiber: 9, ...item })));
}

export function writeMenuStat(items) {
  return writeFixture("menustat.csv", formatMenuStat(items));
}
