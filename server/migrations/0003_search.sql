-- Up Migration

-- The search index is derived from `foods` by refreshSearchIndex. See docs/search.md.

-- The version of the text analysis that built the index. It has at most one row.
CREATE TABLE search_index_version (version text PRIMARY KEY);

-- Each food's index entry, which finds its postings again when the food changes or is deleted.
CREATE TABLE search_entries (
  food_id text COLLATE "C" PRIMARY KEY,
  scope text COLLATE "C" NOT NULL,
  document text COLLATE "C" NOT NULL,
  terms text[] COLLATE "C" NOT NULL,
  ranks integer[] NOT NULL
);

-- A term's foods, best first. Each posting carries its document, so that one index-only scan
-- both tests the query's other terms and returns what the ranker needs.
CREATE TABLE search_postings (
  rank integer NOT NULL,
  term text COLLATE "C" NOT NULL,
  scope text COLLATE "C" NOT NULL,
  food_id text COLLATE "C" NOT NULL,
  document text COLLATE "C" NOT NULL,
  PRIMARY KEY (term, scope, rank, food_id) INCLUDE (document)
);

CREATE TABLE search_terms (
  scope text COLLATE "C" NOT NULL,
  term text COLLATE "C" NOT NULL,
  document_count integer NOT NULL,
  -- Orders the completions of a prefix, lowest first.
  completion_rank integer NOT NULL,
  PRIMARY KEY (scope, term) INCLUDE (document_count, completion_rank)
);

-- Finds terms from a misspelling. Rows outlive their terms, so readers join search_terms.
CREATE TABLE search_spellings (
  key text COLLATE "C" NOT NULL,
  term text COLLATE "C" NOT NULL,
  PRIMARY KEY (key, term)
);

-- Down Migration

DROP TABLE search_spellings, search_terms, search_postings, search_entries, search_index_version;
