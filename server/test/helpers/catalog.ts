import { FOOD_COLUMNS, mapRowToFood } from "../../src/database/foodRow.ts";
import { migrateDatabase } from "../../src/database/migrate.ts";
import { withClient } from "../../src/database/withClient.ts";
import { importFile } from "../../src/index.ts";
import { createTemporaryDatabase } from "./temporaryDatabase.ts";

/** Returns a migrated database without foods, which is dropped after the test `context`. */
export async function createCatalog(context) {
  const { url, drop } = await createTemporaryDatabase();
  context.after(drop);
  await migrateDatabase(url);

  const query = async (sql, values?) =>
    (await withClient(url, (client) => client.query(sql, values))).rows;
  return {
    url,
    query,
    importFile: (format, path, onProgress?) => importFile(url, format, path, onProgress),
    async getFoods() {
      return (await query(`SELECT ${FOOD_COLUMNS} FROM foods ORDER BY id`)).map(mapRowToFood);
    },
    async getFood(id) {
      const [row] = await query(`SELECT ${FOOD_COLUMNS} FROM foods WHERE id = $1`, [id]);
      return mapRowToFood(row);
    },
  };
}
