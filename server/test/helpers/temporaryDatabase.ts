import { randomBytes } from "node:crypto";
import { withClient } from "../../src/database/withClient.ts";

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name on the `DATABASE_URL` server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error(
      "DATABASE_URL is not set. Set it to a PostgreSQL role that may create databases, " +
        "for example postgres://user:password@127.0.0.1:5432/postgres.",
    );
  }
  const name = `understory_test_${randomBytes(8).toString("hex")}`;
  await withClient(serverUrl, (client) => client.query(`CREATE DATABASE ${name}`));

  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await withClient(serverUrl, (client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`));
    },
  };
}
