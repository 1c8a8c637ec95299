import assert from "node:assert/strict";
import { after, it } from "node:test";
import { createCatalog } from "../helpers/catalog.ts";
import { createTestApp, lockFoods } from "../helpers/server.ts";
import { startTcpProxy } from "../helpers/tcpProxy.ts";

const catalog = await createCatalog({ after });

/** Returns an app that already holds a connection through the proxy. */
async function createProxiedApp(context, variables = {}) {
  const proxy = await startTcpProxy(catalog.url);
  context.after(proxy.stop);
  const app = await createTestApp(context, proxy.url, variables);
  await app.inject("/health");
  return { app, proxy };
}

for (const url of ["/health", "/foods?q=oats", "/restaurants?q=chili", "/foods/barcode/123456"]) {
  it(`answers ${url} with 503 while PostgreSQL is down`, async (context) => {
    const { app, proxy } = await createProxiedApp(context);
    await proxy.stop();

    assert.equal((await app.inject(url)).statusCode, 503);
  });
}

it("recovers without a restart when PostgreSQL is back", async (context) => {
  const { app, proxy } = await createProxiedApp(context);
  await proxy.stop();
  await app.inject("/foods?q=oats");
  await proxy.restart();

  assert.equal((await app.inject("/foods?q=oats")).statusCode, 200);
});

it("answers 503 when the connection drops during a query", async (context) => {
  const { app, proxy } = await createProxiedApp(context, { STATEMENT_TIMEOUT_MS: "60000" });
  const lock = await lockFoods(context, catalog.url);
  const response = app.inject({ url: "/health" }).then(({ statusCode }) => statusCode);
  await lock.waitUntilReaderBlocks();
  await proxy.stop();

  assert.equal(await response, 503);
});

it("replaces a connection that has gone silent", async (context) => {
  const { app, proxy } = await createProxiedApp(context, { STATEMENT_TIMEOUT_MS: "500" });
  proxy.stall();

  assert.equal((await app.inject("/health")).statusCode, 503);
  assert.equal((await app.inject("/health")).statusCode, 200);
});

it("has PostgreSQL cancel a statement that exceeds the timeout", async (context) => {
  const app = await createTestApp(context, catalog.url, { STATEMENT_TIMEOUT_MS: "100" });
  await lockFoods(context, catalog.url);

  assert.equal((await app.inject("/foods/barcode/123456")).statusCode, 503);
  const blockedLocks = await catalog.query(
    `SELECT FROM pg_locks JOIN pg_database ON oid = database
     WHERE datname = current_database() AND NOT granted`,
  );
  assert.equal(blockedLocks.length, 0);
});
