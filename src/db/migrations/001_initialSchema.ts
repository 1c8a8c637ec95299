// Column names equal the record's field names. Nested values are JSON text.
export const INITIAL_SCHEMA = `
CREATE TABLE profile (
  singleton INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (singleton = 1),
  age INTEGER NOT NULL,
  gender TEXT NOT NULL,
  diet TEXT NOT NULL,
  goals TEXT NOT NULL,
  gutSensitive INTEGER NOT NULL,
  baselineG REAL,
  characterId TEXT NOT NULL,
  createdAt TEXT NOT NULL
);

CREATE TABLE plans (
  effectiveDate TEXT NOT NULL PRIMARY KEY,
  targetG REAL NOT NULL,
  rangeLowG REAL NOT NULL,
  rangeHighG REAL NOT NULL,
  rampStartDate TEXT,
  rampStartG REAL
);

CREATE TABLE foods (
  food TEXT NOT NULL,
  id TEXT NOT NULL GENERATED ALWAYS AS (json_extract(food, '$.id')) STORED UNIQUE,
  correction TEXT,
  isPinned INTEGER NOT NULL
);

CREATE TABLE meals (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL,
  items TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

-- An entry is a snapshot that outlives its food and meal, so it has no foreign keys.
CREATE TABLE entries (
  id TEXT NOT NULL PRIMARY KEY,
  date TEXT NOT NULL,
  slot TEXT NOT NULL,
  foodId TEXT,
  mealId TEXT,
  label TEXT NOT NULL,
  brand TEXT,
  serving TEXT NOT NULL,
  count REAL NOT NULL,
  ingredients TEXT NOT NULL,
  fiberMg INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX entriesByDate ON entries (date);
CREATE INDEX entriesByFood ON entries (foodId, createdAt);

CREATE TABLE stoolLogs (
  id TEXT NOT NULL PRIMARY KEY,
  date TEXT NOT NULL,
  at TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  bristolType INTEGER NOT NULL,
  note TEXT
);
CREATE INDEX stoolLogsByDate ON stoolLogs (date);

CREATE TABLE checkIns (
  date TEXT NOT NULL PRIMARY KEY,
  gas INTEGER NOT NULL,
  bloating INTEGER NOT NULL,
  energy INTEGER NOT NULL,
  note TEXT
);

CREATE TABLE entitlement (
  singleton INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (singleton = 1),
  isPro INTEGER NOT NULL,
  productId TEXT,
  expiresAt TEXT,
  inTrial INTEGER NOT NULL,
  lastVerifiedAt TEXT NOT NULL
);
`;
