import path from "node:path";

import { prepareJournal } from "@/db/Journal";
import { openNodeConnection } from "@dev/node/openNodeConnection";

export function openCatalogConnection() {
  return openNodeConnection(path.join(__dirname, "../../assets/catalog/catalog.db"), {
    readOnly: true,
  });
}

/** Returns a migrated, empty journal in memory. */
export async function createTestJournal() {
  const connection = openNodeConnection();
  return { connection, journal: await prepareJournal(connection) };
}

/** Makes the next statement that contains `sqlFragment` fail, as on a full disk. */
export function failNextWrite(connection, sqlFragment = "INSERT") {
  const runAsync = connection.runAsync;
  connection.runAsync = async (sql, params) => {
    if (!sql.includes(sqlFragment)) return runAsync(sql, params);
    connection.runAsync = runAsync;
    throw new Error("database or disk is full");
  };
}
