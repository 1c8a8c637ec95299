import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, it } from "node:test";
import pg from "pg";
import { createCatalog } from "../helpers/catalog.ts";
import {
  buildBrandedTables,
  formatMenuStat,
  formatOffCsv,
  formatOffJsonl,
  writeBrandedZip,
  writeFdcZip,
  writeFixture,
  writeMenuStat,
  writeOffCsv,
} from "../helpers/fixtures.ts";
import { createTestApp, spawnCommand, waitUntil } from "../helpers/server.ts";

const MANY_PRODUCTS = Array.from({ length: 2500 }, (_, index) => ({ code: 100_000 + index }));
const TABLES = buildBrandedTables([{}]);

const truncateFile = (name, path) => writeFixture(name, readFileSync(path).subarray(0, -30));

async function writeCorruptZip() {
  const bytes = readFileSync(await writeFdcZip(TABLES, { compress: false }));
  bytes.write("RYA", bytes.indexOf("RYE"));
  return writeFixture("fdc.zip", bytes);
}

const BAD_FILES = [
  ["a truncated zip file", "fdc", truncateFile("a.zip", await writeBrandedZip([{}])), /truncated/],
  ["a corrupt zip file", "fdc", await writeCorruptZip(), /food\.csv .* checksum/],
  ["another zip file", "fdc", await writeFdcZip({ notes: [{ a: 1 }] }), /not a FoodData Central/],
  ["a CSV file as fdc", "fdc", writeMenuStat([{}]), /not a zip file/],
  [
    "a missing table",
    "fdc",
    await writeFdcZip({ food: TABLES.food, branded_food: TABLES.branded_food }),
    /has no food_nutrient\.csv/,
  ],
  [
    "a missing column in a table",
    "fdc",
    await writeFdcZip({ ...TABLES, food_nutrient: [{ fdc_id: 1, nutrient_id: 1079 }] }),
    /food_nutrient\.csv lacks the column amount/,
  ],
  [
    "a truncated gzip file",
    "off",
    truncateFile("a.csv.gz", writeOffCsv(MANY_PRODUCTS)),
    /truncated/,
  ],
  [
    "a truncated TSV file",
    "off",
    writeFixture("a.csv", formatOffCsv(MANY_PRODUCTS).slice(0, -30)),
    /truncated/,
  ],
  [
    "a truncated JSONL file",
    "off",
    writeFixture("a.jsonl", formatOffJsonl([{}, {}]).slice(0, -9)),
    /truncated: line 2/,
  ],
  ["a CSV file as JSONL", "off", writeFixture("a.jsonl", formatOffCsv([{}])), /wrong format/],
  ["a MenuStat file as off", "off", writeMenuStat([{}]), /wrong format.*tab-separated/],
  ["a zip file as menustat", "menustat", await writeBrandedZip([{}]), /wrong format|not CSV/],
  ["only invalid records", "off", writeOffCsv([{ code: "x" }]), /no usable .*invalid barcode: 1/],
  [
    "a truncated CSV file",
    "menustat",
    writeFixture("a.csv", formatMenuStat([{}]).slice(0, -8)),
    /truncated/,
  ],
  [
    "a missing column",
    "menustat",
    writeFixture("a.csv", "restaurant,item_name,year\n"),
    /dietary_fiber/,
  ],
  ["only a header", "nhanes", writeFixture("a.csv", "food_code,report_count\n"), /no records/],
  ["an empty file", "nhanes", writeFixture("a.csv", ""), /a\.csv is empty/],
  ["a missing file", "nhanes", `${writeFixture("a.csv", "")}.absent`, /no such file/],
];

const catalog = await createCatalog({ after });
await catalog.importFile("off", writeOffCsv([{}]));

const getSnapshot = () =>
  Promise.all(
    ["foods", "food_records", "imports"].map((table) => catalog.query(`TABLE ${table} ORDER BY 1`)),
  );

/** Stops an import at its last step, after it has written `foods`, until the result is called. */
async function blockSearchRefresh(context) {
  const client = new pg.Client(catalog.url);
  await client.connect();
  context.after(() => client.end());
  await client.query("BEGIN; LOCK TABLE search_index_version IN SHARE MODE");
  return () => client.query("COMMIT");
}

for (const [description, format, path, expectedMessage] of BAD_FILES) {
  it(`names the cause and changes nothing for ${description}`, async () => {
    const snapshot = await getSnapshot();

    await assert.rejects(catalog.importFile(format, path), expectedMessage);

    assert.deepEqual(await getSnapshot(), snapshot);
  });
}

it("changes nothing when the connection is lost at the last step", async (context) => {
  const snapshot = await getSnapshot();
  await blockSearchRefresh(context);
  const rejection = assert.rejects(catalog.importFile("menustat", writeMenuStat([{}])));

  await waitUntil(async () => {
    const terminated = await catalog.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event = 'relation'`,
    );
    return terminated.length > 0;
  });

  await rejection;
  assert.deepEqual(await getSnapshot(), snapshot);
});

it("answers from the previous catalog until an import commits", async (context) => {
  const app = await createTestApp(context, catalog.url);
  const getName = async () => (await app.inject("/foods/barcode/012345678905")).json().name;
  const unblock = await blockSearchRefresh(context);
  let currentStep;
  const path = await writeBrandedZip([{}]);
  const pendingImport = catalog.importFile("fdc", path, (step) => (currentStep = step));
  await waitUntil(() => currentStep === "Updating the search index");

  assert.equal(await getName(), "Seeded crispbread");
  await unblock();
  await pendingImport;
  assert.equal(await getName(), "Rye Crackers");
});

it("prints progress and the counts by reason", async (context) => {
  const { url } = await createCatalog(context);
  const path = writeOffCsv([{}, { code: "4311501062449", fiber_100g: "" }, { code: "1" }]);

  const command = spawnCommand("import", ["off", path], { DATABASE_URL: url });

  assert.equal(await command.exitCode, 0);
  assert.match(command.output, /100%.*imported: 2\n.*not stated: 1\n.*invalid barcode: 1\n/s);
});

it("exits with the usage for an unknown format", async () => {
  const command = spawnCommand("import", ["usda", "foods.zip"], {});

  assert.equal(await command.exitCode, 1);
  assert.match(command.output, /Unknown format "usda".*fdc\|off\|menustat\|nhanes/);
});
