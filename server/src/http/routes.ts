import { isBarcode, MAX_QUERY_LENGTH } from "@understory/catalog";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type pg from "pg";
import { z } from "zod";
import { findFoodByBarcode } from "../database/findFoodByBarcode.ts";
import { createFoodSearch } from "../search/index.ts";

const searchSchema = {
  querystring: z.object({
    q: z
      .string("q must be given once")
      .overwrite((text) => text.replace(/\p{Cc}/gu, " ").trim())
      .min(1, "q must not be blank")
      .max(MAX_QUERY_LENGTH, `q must be at most ${MAX_QUERY_LENGTH} characters`),
  }),
};

const barcodeSchema = {
  params: z.object({ code: z.string().refine(isBarcode, "code must be 6 to 14 digits") }),
};

export const registerRoutes: FastifyPluginAsyncZod<{ pool: pg.Pool }> = async (app, { pool }) => {
  const search = createFoodSearch(pool);

  app.get("/foods", { schema: searchSchema }, (request) => search.searchFoods(request.query.q));

  app.get("/restaurants", { schema: searchSchema }, (request) =>
    search.searchRestaurants(request.query.q),
  );

  app.get("/foods/barcode/:code", { schema: barcodeSchema }, async (request, reply) => {
    const food = await findFoodByBarcode(pool, request.params.code);
    return food ?? reply.code(404).send({ error: "No product has this barcode" });
  });

  app.get("/health", { config: { rateLimit: false } }, async () => {
    await pool.query("SELECT FROM foods LIMIT 1");
    return { status: "ok" };
  });
};
