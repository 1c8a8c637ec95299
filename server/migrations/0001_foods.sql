-- Up Migration

-- One row per committed import. Imports are serialized, so ids increase in commit order.
CREATE TABLE imports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  label text NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);

-- The catalog that the API serves: one row per food id, resolved from the publishers' records.
CREATE TABLE foods (
  id text COLLATE "C" PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('catalog', 'barcode', 'restaurant')),
  external_id text,
  barcode text CHECK (barcode = id),
  name text NOT NULL,
  brand text,
  fiber_per_100g double precision CHECK (fiber_per_100g BETWEEN 0 AND 100),
  base_unit text NOT NULL CHECK (base_unit IN ('g', 'ml')),
  servings jsonb NOT NULL,
  publisher text,
  year integer,
  -- The publisher's menu category of a restaurant item, such as "Beverages".
  category text,
  synonyms text[] NOT NULL DEFAULT '{}',
  -- How often NHANES participants reported eating the food.
  popularity integer NOT NULL DEFAULT 0,
  -- The import that last inserted or changed the row.
  import_id integer NOT NULL
);

CREATE INDEX foods_import_id_index ON foods (import_id);

-- Inside an import's transaction, the rows that this import inserted or changed.
CREATE VIEW changed_foods AS
SELECT * FROM foods WHERE import_id = (SELECT max(id) FROM imports);

-- Down Migration

DROP VIEW changed_foods;
DROP TABLE foods, imports;
