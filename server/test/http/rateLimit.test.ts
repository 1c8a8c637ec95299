import assert from "node:assert/strict";
import { after, it } from "node:test";
import { createCatalog } from "../helpers/catalog.ts";
import { createTestApp } from "../helpers/server.ts";

// Requests are injected, so these addresses are only labels: no socket is opened to them.
const PROXY = "10.0.0.1";
const CLIENT = "203.0.113.1";
const OTHER_CLIENT = "203.0.113.2";

const catalog = await createCatalog({ after });

function createLimitedApp(context) {
  return createTestApp(context, catalog.url, { RATE_LIMIT_PER_MINUTE: "1" });
}

function sendSearch(app, remoteAddress, forwardedFor?) {
  const headers = forwardedFor ? { "x-forwarded-for": forwardedFor } : {};
  return app.inject({ url: "/foods?q=oats", remoteAddress, headers });
}

it("answers 429 with Retry-After past the limit", async (context) => {
  const app = await createLimitedApp(context);
  await sendSearch(app, CLIENT);

  const { statusCode, headers } = await sendSearch(app, CLIENT);

  assert.equal(statusCode, 429);
  assert.ok(Number(headers["retry-after"]) > 0);
  assert.equal(headers["cache-control"], "no-store");
});

it("limits each client behind a proxy separately", async (context) => {
  const app = await createLimitedApp(context);
  await sendSearch(app, PROXY, CLIENT);

  assert.equal((await sendSearch(app, PROXY, OTHER_CLIENT)).statusCode, 200);
  assert.equal((await sendSearch(app, PROXY, CLIENT)).statusCode, 429);
});

it("ignores X-Forwarded-For from a client that is not a proxy", async (context) => {
  const app = await createLimitedApp(context);
  await sendSearch(app, CLIENT);

  assert.equal((await sendSearch(app, CLIENT, OTHER_CLIENT)).statusCode, 429);
});

it("ignores the addresses that a client prepends to a proxy's header", async (context) => {
  const app = await createLimitedApp(context);
  await sendSearch(app, PROXY, CLIENT);

  assert.equal((await sendSearch(app, PROXY, `${OTHER_CLIENT}, ${CLIENT}`)).statusCode, 429);
});

it("does not limit the health check", async (context) => {
  const app = await createLimitedApp(context);
  await app.inject("/health");

  assert.equal((await app.inject("/health")).statusCode, 200);
});

it("allows a minute of typing at 10 characters a second by default", async (context) => {
  const app = await createTestApp(context, catalog.url);
  for (let count = 1; count < 600; count += 1) await sendSearch(app, CLIENT);

  assert.equal((await sendSearch(app, CLIENT)).statusCode, 200);
});
