import { DatabaseSync } from "node:sqlite";

import type { Food } from "../src/food.ts";
import { createIndexEntry } from "../src/search/createIndexEntry.ts";
import { getSpellingKeys } from "../src/search/spelling.ts";

const SCHEMA = `
  CREATE TABLE foods (id TEXT NOT NULL UNIQUE, json TEXT NOT NULL);
  CREATE TABLE documents (id TEXT PRIMARY KEY, document TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE postings (
    term TEXT, rank INTEGER, id TEXT, PRIMARY KEY (term, rank, id)
  ) WITHOUT ROWID;
  CREATE TABLE terms (
    term TEXT PRIMARY KEY, document_count INTEGER NOT NULL, best_rank INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE spellings (key TEXT, term TEXT, PRIMARY KEY (key, term)) WITHOUT ROWID;`;

function insertFoods(database: DatabaseSync, foods: Food[]): void {
  const insertFood = database.prepare("INSERT INTO foods VALUES (?, ?)");
  const insertDocument = database.prepare("INSERT INTO documents VALUES (?, ?)");
  const insertPosting = database.prepare("INSERT INTO postings VALUES (?, ?, ?)");
  for (const food of foods) {
    const { encodedDocument, postings } = createIndexEntry(food);
    insertFood.run(food.id, JSON.stringify(food));
    insertDocument.run(food.id, encodedDocument);
    for (const { term, rank } of postings) insertPosting.run(term, rank, food.id);
  }
}

function insertVocabulary(database: DatabaseSync): void {
  database.exec("INSERT INTO terms SELECT term, count(*), min(rank) FROM postings GROUP BY term");
  const insertSpelling = database.prepare("INSERT INTO spellings VALUES (?, ?)");
  for (const row of database.prepare("SELECT term FROM terms ORDER BY term").all()) {
    const term = String(row.term);
    for (const key of getSpellingKeys(term)) insertSpelling.run(key, term);
  }
}

/**
 * Writes the generic foods among `foods`, and their search index, to a new SQLite file at `path`.
 * The same foods give the same bytes.
 */
export function writeBundledCatalog(path: string, foods: Food[]): void {
  const database = new DatabaseSync(path);
  try {
    database.exec(`BEGIN; ${SCHEMA}`);
    insertFoods(
      database,
      foods.filter((food) => food.source === "catalog"),
    );
    insertVocabulary(database);
    database.exec("COMMIT; VACUUM");
  } finally {
    database.close();
  }
}
