import { createIndexEntry, type IndexedFood } from "@understory/catalog";

/** A row of `search_blocks`. */
export interface BlockRow {
  term: string;
  scope: string;
  rank: number;
  import_id: number;
  block_number: number;
  posting_count: number;
  postings: string;
}

/** About half a page. */
const POSTINGS_PER_BLOCK = 48;
/** Bounds the memory of an import. Beyond it, the open blocks are written as they are. */
const MAX_OPEN_BLOCKS = 30_000;

/** Yields the postings of `foods`, grouped into blocks by term, scope and rank. */
export async function* packBlocks(
  foods: AsyncIterable<IndexedFood>,
  importId: number,
): AsyncGenerator<BlockRow> {
  const linesByKey = new Map<string, string[]>();
  let blockCount = 0;

  function closeBlock(key: string, lines: string[]): BlockRow {
    linesByKey.delete(key);
    const [term = "", scope = "", rank] = key.split(" ");
    return {
      term,
      scope,
      rank: Number(rank),
      import_id: importId,
      block_number: blockCount++,
      posting_count: lines.length,
      postings: lines.join("\n"),
    };
  }

  function* closeAllBlocks(): Generator<BlockRow> {
    for (const [key, lines] of linesByKey) yield closeBlock(key, lines);
  }

  for await (const food of foods) {
    const { scope, encodedDocument, postings } = createIndexEntry(food);
    const line = `${food.id}\t${encodedDocument}`;
    for (const { term, rank } of postings) {
      const key = `${term} ${scope} ${rank}`;
      const lines = linesByKey.get(key);
      if (lines === undefined) linesByKey.set(key, [line]);
      else if (lines.push(line) === POSTINGS_PER_BLOCK) yield closeBlock(key, lines);
    }
    if (linesByKey.size > MAX_OPEN_BLOCKS) yield* closeAllBlocks();
  }
  yield* closeAllBlocks();
}
