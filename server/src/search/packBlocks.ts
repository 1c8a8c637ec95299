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

interface OpenBlock {
  term: string;
  scope: string;
  rank: number;
  lines: string[];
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
  const blocksByTerm = new Map<string, OpenBlock[]>();
  let openBlockCount = 0;
  let rowCount = 0;

  function getOpenBlock(term: string, scope: string, rank: number): OpenBlock {
    let blocks = blocksByTerm.get(term);
    if (blocks === undefined) blocksByTerm.set(term, (blocks = []));
    for (const block of blocks) if (block.rank === rank && block.scope === scope) return block;

    const block = { term, scope, rank, lines: [] };
    blocks.push(block);
    openBlockCount += 1;
    return block;
  }

  /** Returns the block's postings as a row, and empties the block. */
  function flushBlock({ term, scope, rank, lines }: OpenBlock): BlockRow {
    return {
      term,
      scope,
      rank,
      import_id: importId,
      block_number: rowCount++,
      posting_count: lines.length,
      postings: lines.splice(0).join("\n"),
    };
  }

  function* flushAllBlocks(): Generator<BlockRow> {
    for (const blocks of blocksByTerm.values()) {
      for (const block of blocks) if (block.lines.length > 0) yield flushBlock(block);
    }
    blocksByTerm.clear();
    openBlockCount = 0;
  }

  for await (const food of foods) {
    const { scope, encodedDocument, postings } = createIndexEntry(food);
    const line = [food.id, encodedDocument].join("\t");
    for (const { term, rank } of postings) {
      const block = getOpenBlock(term, scope, rank);
      if (block.lines.push(line) === POSTINGS_PER_BLOCK) yield flushBlock(block);
    }
    if (openBlockCount > MAX_OPEN_BLOCKS) yield* flushAllBlocks();
  }
  yield* flushAllBlocks();
}
