import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { createApp } from "../../src/http/createApp.ts";
import { parseConfig } from "../../src/index.ts";

/** Returns the API on `databaseUrl`, which is closed after the test `context`. */
export async function createTestApp(context, databaseUrl, variables = {}) {
  const app = await createApp(
    parseConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: "silent", ...variables }),
  );
  context.after(() => app.close());
  return app;
}

/** Runs a file of src/commands in a child process, and collects its output. */
export function spawnCommand(name, commandArguments, variables) {
  const path = fileURLToPath(new URL(`../../src/commands/${name}.ts`, import.meta.url));
  const child = spawn(process.execPath, [path, ...commandArguments], { env: variables });
  const command = { child, output: "", exitCode: once(child, "close").then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (command.output += chunk));
  }
  return command;
}

/** Returns the first truthy result of `getValue`. */
export async function waitUntil(getValue) {
  const signal = AbortSignal.timeout(60_000);
  for (;;) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(20, undefined, { signal });
  }
}

/** Blocks every read of `foods` until `release` is called or the test `context` ends. */
export async function lockFoods(context, databaseUrl) {
  const client = new pg.Client(databaseUrl).on("error", () => {});
  await client.connect();
  context.after(() => client.end());
  await client.query("BEGIN; LOCK TABLE foods");
  return {
    release: () => client.query("COMMIT"),
    async waitUntilReaderBlocks() {
      const sql = "SELECT FROM pg_locks WHERE relation = 'foods'::regclass AND NOT granted";
      await waitUntil(async () => (await client.query(sql)).rowCount > 0);
    },
  };
}
