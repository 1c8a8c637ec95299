-- Up Migration

-- The search index is derived from `foods` by refreshSearchIndex. See docs/search.md.

-- The version of the text analysis that built the index. It has at most one row.
CREATE TABLE search_index_version (version text PRIMARY KEY);

-- A term's foods, in blocks of equal rank. `postings` has a line for each food: its id, a tab and
-- its encoded document, so that one scan both tests the query's other terms and returns what the
-- ranker needs. The storage parameter keeps a full block in its page, uncompressed.
CREATE TABLE search_blocks (
  term text COLLATE "C" NOT NULL,
  scope text COLLATE "C" NOT NULL,
  rank integer NOT NULL,
  import_id integer NOT NULL,
  block_number integer NOT NULL,
  posting_count integer NOT NULL,
  postings text COLLATE "C" NOT NULL,
  PRIMARY KEY (term, scope, rank, import_id, block_number)
) WITH (toast_tuple_target = 8160);

CREATE TABLE search_terms (
  scope text COLLATE "C" NOT NULL,
  term text COLLATE "C" NOT NULL,
  document_count integer NOT NULL,
  -- Orders the completions of a prefix, lowest first.
  completion_rank integer NOT NULL,
  PRIMARY KEY (scope, term)
);

-- Finds terms from a misspelling. Rows outlive their terms, so readers join search_terms.
CREATE TABLE search_spellings (
  key text COLLATE "C" NOT NULL,
  term text COLLATE "C" NOT NULL,
  PRIMARY KEY (key, term)
);

-- Down Migration

DROP TABLE search_spellings, search_terms, search_blocks, search_index_version;
