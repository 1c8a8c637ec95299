import { stat } from "node:fs/promises";
import { basename } from "node:path";
import { loadFdc } from "./formats/fdc/loadFdc.ts";
import { loadNhanes } from "./formats/loadNhanes.ts";
import { loadMenuStat } from "./formats/menustat/loadMenuStat.ts";
import { loadOff } from "./formats/off/loadOff.ts";
import type { ImportReport, ProgressListener } from "./importContext.ts";
import { runImport } from "./runImport.ts";

const LOADERS = { fdc: loadFdc, off: loadOff, menustat: loadMenuStat, nhanes: loadNhanes };

export type ImportFormat = keyof typeof LOADERS;

export const IMPORT_FORMATS = Object.keys(LOADERS);

export function isImportFormat(text: string): text is ImportFormat {
  return IMPORT_FORMATS.includes(text);
}

/** Imports a publisher's file into a prepared catalog. After an error, the catalog is unchanged. */
export async function importFile(
  databaseUrl: string,
  format: ImportFormat,
  path: string,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new Error(`${path} is not a file`);
  return runImport({
    databaseUrl,
    label: `${format} ${basename(path)}`,
    load: (context) => LOADERS[format](context, path),
    onProgress,
  });
}
