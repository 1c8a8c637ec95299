import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { readSr28Foods } from "../src/usda/index.ts";
import { writeBundledCatalog } from "./writeBundledCatalog.ts";

const VERSION_LENGTH = 12;

const outputDirectory = join(import.meta.dirname, "../../assets/catalog");
const databasePath = join(outputDirectory, "catalog.db");
// A running bundler or test never sees a partial file.
const temporaryPath = `${databasePath}.tmp`;

mkdirSync(outputDirectory, { recursive: true });
rmSync(temporaryPath, { force: true });
writeBundledCatalog(temporaryPath, readSr28Foods());
renameSync(temporaryPath, databasePath);

const hash = createHash("sha256").update(readFileSync(databasePath)).digest("hex");
const version = hash.slice(0, VERSION_LENGTH);
writeFileSync(join(outputDirectory, "version.json"), `${JSON.stringify({ version })}\n`);
console.log(`Built the bundled catalog, version ${version}`);
