import { type InputFile, openFile } from "../../files/openFile.ts";
import { readCsv } from "../../files/readCsv.ts";
import { readJsonLines } from "../../files/readJsonLines.ts";
import type { ParsedRecord } from "../../foodRecord.ts";
import { countSkipped, type ImportContext } from "../../importContext.ts";
import { stageRecords } from "../../stageRecords.ts";
import { OFF_COLUMNS, parseOffProduct } from "./offProduct.ts";
import { parseOffJson } from "./parseOffJson.ts";

const JSONL_FILE_NAME = /\.(jsonl|ndjson|json)(\.gz)?$/i;

async function* readRecords(
  file: InputFile,
  onMalformedRow: () => void,
): AsyncGenerator<ParsedRecord> {
  if (JSONL_FILE_NAME.test(file.name)) {
    for await (const value of readJsonLines(file, onMalformedRow)) {
      const product = parseOffJson(value);
      if (product === null) onMalformedRow();
      else yield parseOffProduct(product);
    }
  } else {
    const layout = { ...OFF_COLUMNS, isTabSeparated: true, onMalformedRow };
    for await (const row of readCsv(file, layout)) yield parseOffProduct(row);
  }
}

/** Stages an Open Food Facts export. One malformed row among its millions is only skipped. */
export async function loadOff(context: ImportContext, path: string): Promise<void> {
  const file = await openFile(path, context.onProgress);
  const onMalformedRow = () => countSkipped(context.report, "malformed row");
  await stageRecords(context, readRecords(file, onMalformedRow));
}
