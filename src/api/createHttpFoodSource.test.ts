import { once } from "node:events";
import { createServer } from "node:http";

import { createHttpFoodSource } from "./createHttpFoodSource";

const OATS = {
  id: "c1",
  source: "catalog",
  name: "Rolled oats",
  fiberPer100g: 10.1,
  servings: [{ label: "1 cup", grams: 80, fiberG: 8.1 }],
};

let server;

/** Starts a server that gives `reply` to every request, or never answers without one. */
async function startApi(reply) {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    if (!reply) return;
    response.writeHead(reply.status ?? 200, { "Set-Cookie": "visitor=1" });
    response.end(reply.text ?? JSON.stringify(reply.body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { requests, source: createHttpFoodSource(`http://127.0.0.1:${server.address().port}/`) };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it.each([
  ["search", "mac & cheese", [], "/foods?q=mac+%26+cheese"],
  ["search", "crème \ud83c", [], "/foods?q=cr%C3%A8me+%EF%BF%BD"],
  ["restaurants", "chili", [], "/restaurants?q=chili"],
  ["byBarcode", "042563008123", OATS, "/foods/barcode/042563008123"],
])("sends %s(%j) to its route", async (method, argument, body, expectedUrl) => {
  const { source, requests } = await startApi({ body });

  await source[method](argument);

  expect(requests.map((request) => request.url)).toEqual([expectedUrl]);
});

it("fills the optional fields of a record", async () => {
  const { source } = await startApi({ body: [OATS] });

  expect(await source.search("oats")).toMatchObject([{ ...OATS, brand: null, baseUnit: "g" }]);
});

it("keeps the valid records of a response that has invalid ones", async () => {
  const { source } = await startApi({ body: [{ ...OATS, fiberPer100g: -1 }, null, OATS] });

  expect(await source.search("oats")).toMatchObject([OATS]);
});

it("resolves to null for an unknown barcode", async () => {
  const { source } = await startApi({ status: 404, body: {} });

  expect(await source.byBarcode("012345678905")).toBeNull();
});

it.each([404, 429, 500])("rejects a search answered with status %i", async (status) => {
  const { source } = await startApi({ status, body: [] });

  await expect(source.search("oats")).rejects.toThrow(`status ${status}`);
});

it.each(["<html>Sign in to this network</html>", "{}"])("rejects the body %s", async (text) => {
  const { source } = await startApi({ text });

  await expect(source.search("oats")).rejects.toBeDefined();
  await expect(source.byBarcode("012345678905")).rejects.toBeDefined();
});

it("rejects when the signal aborts a pending lookup", async () => {
  const { source } = await startApi();
  const controller = new AbortController();
  const lookup = source.search("oats", controller.signal);

  await once(server, "request");
  controller.abort();

  await expect(lookup).rejects.toMatchObject({ name: "AbortError" });
});

it("tells fetch to send no cookies", async () => {
  const { source } = await startApi({ body: [] });
  const fetchSpy = jest.spyOn(globalThis, "fetch");

  await source.search("oats");

  expect(fetchSpy.mock.calls[0][1].credentials).toBe("omit");
});
