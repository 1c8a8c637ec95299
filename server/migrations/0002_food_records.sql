-- Up Migration

-- Every record that a publisher has supplied for a food id. `foods` is derived from this table
-- alone, which makes the catalog independent of the import order.
CREATE TABLE food_records (
  id text COLLATE "C" NOT NULL,
  dataset text COLLATE "C" NOT NULL,
  -- FoodData Central's fdc_id; 0 in data sets that have one record per food id.
  record_number integer NOT NULL,
  revised_at timestamptz,
  has_fiber boolean NOT NULL,
  source text NOT NULL,
  external_id text,
  barcode text,
  name text NOT NULL,
  brand text,
  fiber_per_100g double precision,
  base_unit text NOT NULL,
  servings jsonb NOT NULL,
  publisher text,
  year integer,
  category text,
  synonyms text[] NOT NULL,
  PRIMARY KEY (id, dataset, record_number)
);

-- NHANES report counts by survey food code. They may be imported before the survey foods.
CREATE TABLE report_counts (
  id text COLLATE "C" PRIMARY KEY,
  report_count integer NOT NULL
);

-- Down Migration

DROP TABLE food_records, report_counts;
