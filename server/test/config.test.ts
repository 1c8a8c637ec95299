import assert from "node:assert/strict";
import { it } from "node:test";
import { parseConfig } from "../src/index.ts";

const DATABASE_URL = "postgres://user:secret@127.0.0.1/catalog";

it("uses port 3000 when PORT is blank", () => {
  assert.equal(parseConfig({ DATABASE_URL, PORT: "" }).port, 3000);
});

it("reads a comma-separated list of proxies", () => {
  const config = parseConfig({ DATABASE_URL, TRUSTED_PROXIES: "loopback, 203.0.113.0/24" });

  assert.deepEqual(config.trustedProxies, ["loopback", "203.0.113.0/24"]);
});

for (const [name, value] of [
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://127.0.0.1/catalog"],
  ["PORT", "http"],
  ["PORT", "70000"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["STATEMENT_TIMEOUT_MS", "1.5"],
  ["TRUSTED_PROXIES", "true"],
  ["LOG_LEVEL", "trace"],
]) {
  it(`names ${name} when its value is ${value}`, () => {
    assert.throws(() => parseConfig({ DATABASE_URL, [name]: value }), new RegExp(name));
  });
}
