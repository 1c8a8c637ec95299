import assert from "node:assert/strict";
import { after, it } from "node:test";
import { describeError } from "../../src/http/errors.ts";
import { createCatalog } from "../helpers/catalog.ts";
import { lockFoods, spawnCommand, waitUntil } from "../helpers/server.ts";
import { startTcpProxy } from "../helpers/tcpProxy.ts";

const catalog = await createCatalog({ after });

async function spawnServer(context, databaseUrl) {
  const server = spawnCommand("serve", [], {
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: "0",
    STATEMENT_TIMEOUT_MS: "60000",
  });
  context.after(() => server.child.kill("SIGKILL"));
  const [url] = await waitUntil(() => /http:\/\/127\.0\.0\.1:\d+(?=")/.exec(server.output));
  return { server, url };
}

it("answers the request in progress, then exits with 0 on SIGTERM", async (context) => {
  const { server, url } = await spawnServer(context, catalog.url);
  const lock = await lockFoods(context, catalog.url);
  const pendingResponse = fetch(`${url}/health`);
  await lock.waitUntilReaderBlocks();

  server.child.kill("SIGTERM");
  await waitUntil(() => fetch(`${url}/unknown`).then(() => false, Boolean));
  await lock.release();

  const response = await pendingResponse;
  assert.deepEqual([response.status, response.headers.get("connection")], [200, "close"]);
  assert.equal(await server.exitCode, 0);
});

it("logs no query, barcode or client address, in an outage either", async (context) => {
  const proxy = await startTcpProxy(catalog.url);
  context.after(proxy.stop);
  const { server, url } = await spawnServer(context, proxy.url);
  const paths = [
    "/foods?q=quince",
    "/restaurants?q=quince",
    "/foods/barcode/4311501062449",
    "/foods/barcode/quince%E0%A4%A",
    "/quince",
  ];
  const headers = { "x-forwarded-for": "203.0.113.77" };
  const sendRequests = () => Promise.all(paths.map((path) => fetch(url + path, { headers })));

  await sendRequests();
  await proxy.stop();
  await sendRequests();
  server.child.kill("SIGTERM");
  await server.exitCode;

  assert.match(server.output, /PostgreSQL is unavailable/);
  assert.doesNotMatch(server.output, /quince|4311501062449|203\.0\.113\.77|remoteAddress/);
});

it("leaves an error's message out of the log", () => {
  const description = describeError(new RangeError('Cannot parse "quince"'));

  assert.equal(description.type, "RangeError");
  assert.doesNotMatch(JSON.stringify(description), /quince/);
});

it("exits with a message when PostgreSQL is down at startup", async () => {
  const proxy = await startTcpProxy(catalog.url);
  await proxy.stop();

  const server = spawnCommand("serve", [], { DATABASE_URL: proxy.url });

  assert.equal(await server.exitCode, 1);
  assert.match(server.output, /^Cannot connect to PostgreSQL/);
});
