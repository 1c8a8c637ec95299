import { type InputFile, openFile } from "../../files/openFile.ts";
import { readCsv } from "../../files/readCsv.ts";
import { countSkipped, type ImportContext } from "../../importContext.ts";
import { stageRecords } from "../../stageRecords.ts";
import { MENUSTAT_COLUMNS, parseMenuItem } from "./menuItem.ts";

/** A restaurant food's id starts with its chain, and its `revised_at` is the menu's year. */
const FIND_NEWEST_MENUS = `
  CREATE TEMPORARY TABLE newest_menus AS
  SELECT split_part(id, '/', 1) AS chain, max(revised_at) AS newest_year
  FROM (
    SELECT id, revised_at FROM staged_records
    UNION ALL
    SELECT id, revised_at FROM food_records WHERE dataset = 'menuStat'
  ) AS items
  GROUP BY chain`;

const IS_OUTDATED = `dataset = 'menuStat'
  AND split_part(id, '/', 1) = chain AND revised_at < newest_year`;

async function* readRecords(file: InputFile) {
  for await (const item of readCsv(file, MENUSTAT_COLUMNS)) yield parseMenuItem(item);
}

/** Stages a MenuStat file, and keeps each chain's newest year among it and the stored records. */
export async function loadMenuStat(context: ImportContext, path: string): Promise<void> {
  const { client, report, onProgress } = context;
  await stageRecords(context, readRecords(await openFile(path, onProgress)));

  await client.query(FIND_NEWEST_MENUS);
  await client.query(`
    WITH removed AS (
      DELETE FROM food_records USING newest_menus WHERE ${IS_OUTDATED} RETURNING id
    )
    INSERT INTO affected_foods SELECT id FROM removed`);

  const { rowCount } = await client.query(
    `DELETE FROM staged_records USING newest_menus WHERE ${IS_OUTDATED}`,
  );
  countSkipped(report, "the chain has a newer year", rowCount ?? 0);
  report.importedCount -= rowCount ?? 0;
}
