import { pipeline } from "node:stream";
import split from "split2";
import type { InputFile } from "./openFile.ts";
import { MAX_RECORD_BYTES } from "./readCsv.ts";

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/**
 * Yields the value on each line of `file`, and calls `onMalformedLine` for a line that is not JSON.
 * Such a line is an error at the start of the file (wrong format) and at its end (truncation).
 */
export async function* readJsonLines(file: InputFile, onMalformedLine: () => void) {
  // An error in the pipeline also destroys its last stream, so the iteration throws it.
  const lines = pipeline(file.chunks, split({ maxLength: MAX_RECORD_BYTES }), () => {});
  let lineNumber = 0;
  let malformedLineNumber: number | undefined;

  for await (const line of lines as AsyncIterable<string>) {
    lineNumber += 1;
    const text = line.trim();
    if (text === "") continue;
    const value = parseJson(text);
    malformedLineNumber = value === undefined ? lineNumber : undefined;
    if (value !== undefined) yield value;
    else if (lineNumber > 1) onMalformedLine();
    else throw new Error(`${file.name} has the wrong format: its first line is not a JSON value`);
  }
  if (malformedLineNumber !== undefined) {
    throw new Error(`${file.name} is truncated: line ${malformedLineNumber} is incomplete JSON`);
  }
}
