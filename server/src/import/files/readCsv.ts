import { pipeline } from "node:stream";
import { CsvError, parse } from "csv-parse";
import type { InputFile } from "./openFile.ts";

/** Bounds the memory that an unclosed quote or a file without line breaks can take. */
export const MAX_RECORD_BYTES = 16 * 1024 * 1024;

export interface CsvLayout<Column extends string> {
  /** Column names in lower case. The header's case and column order do not matter. */
  required: readonly Column[];
  /** Columns that read as "" when the file lacks them. */
  optional?: readonly Column[];
  /** Whether the fields are separated by tabs and never quoted. */
  isTabSeparated?: boolean;
  /**
   * Receives each row whose field count differs from the header's, which is otherwise an error.
   * Such a row at the end of the file is always an error, since the file is truncated.
   */
  onMalformedRow?: () => void;
}

/** The type of the rows that `readCsv` yields for `Layout`. */
export type CsvRow<Layout> =
  Layout extends CsvLayout<infer Column> ? Record<Column, string> : never;

/** PostgreSQL's text type cannot hold the null character. */
function cleanField(field = ""): string {
  return (field.includes("\0") ? field.replaceAll("\0", "") : field).trim();
}

function findColumnIndexes<Column extends string>(
  fileName: string,
  header: string[],
  { required, optional = [], isTabSeparated }: CsvLayout<Column>,
): [Column, number][] {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingColumns = required.filter((column) => !names.includes(column));
  if (missingColumns.length === required.length) {
    throw new Error(
      `${fileName} has the wrong format: its first line must be a ` +
        `${isTabSeparated ? "tab" : "comma"}-separated header with ${required.join(", ")}`,
    );
  }
  if (missingColumns.length > 0) {
    throw new Error(`${fileName} lacks the column ${missingColumns.join(", ")}`);
  }
  return [...required, ...optional].map((column) => [column, names.indexOf(column)]);
}

async function* readFields(file: InputFile, isTabSeparated = false): AsyncGenerator<string[]> {
  const parser = parse({
    bom: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_RECORD_BYTES,
    ...(isTabSeparated && { delimiter: "\t", quote: false }),
  });
  try {
    // An error in the pipeline also destroys its last stream, so the iteration throws it.
    yield* pipeline(file.chunks, parser, () => {});
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    throw new Error(`${file.name} is truncated or is not CSV. ${cause.message}`, { cause });
  }
}

/** Yields the trimmed values of the columns in `layout` for each row of `file`. */
export async function* readCsv<Column extends string>(
  file: InputFile,
  layout: CsvLayout<Column>,
): AsyncGenerator<Record<Column, string>> {
  let header: { fieldCount: number; indexes: [Column, number][] } | undefined;
  let rowNumber = 0;
  let lastRowError: Error | undefined;

  for await (const fields of readFields(file, layout.isTabSeparated)) {
    rowNumber += 1;
    if (header === undefined) {
      header = { fieldCount: fields.length, indexes: findColumnIndexes(file.name, fields, layout) };
    } else if (fields.length === header.fieldCount) {
      lastRowError = undefined;
      const row = {} as Record<Column, string>;
      for (const [column, index] of header.indexes) row[column] = cleanField(fields[index]);
      yield row;
    } else {
      lastRowError = new Error(
        `${file.name} is truncated or malformed: row ${rowNumber} has ${fields.length} fields, ` +
          `and the header has ${header.fieldCount}`,
      );
      if (layout.onMalformedRow === undefined) break;
      layout.onMalformedRow();
    }
  }
  if (header === undefined) throw new Error(`${file.name} is empty`);
  if (lastRowError !== undefined) throw lastRowError;
}
