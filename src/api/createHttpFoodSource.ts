import { type Food, foodSchema } from "@understory/catalog";
import { z } from "zod";

import type { FoodSource } from "./FoodSource";

const HTTP_NOT_FOUND = 404;

/** Drops each invalid record, so that one of them does not fail the response. */
const foodListSchema = z
  .array(z.unknown())
  .transform((records) => records.flatMap((record) => foodSchema.safeParse(record).data ?? []));

async function readBody<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  if (!response.ok) throw new Error(`The lookup API answered with status ${response.status}`);
  return schema.parse(await response.json());
}

/** Returns the client of the lookup API at `baseUrl`. It sends only the query or the barcode. */
export function createHttpFoodSource(baseUrl: string): FoodSource {
  const urlPrefix = baseUrl.replace(/\/+$/, "");

  function sendRequest(path: string, signal?: AbortSignal): Promise<Response> {
    return fetch(urlPrefix + path, {
      signal,
      credentials: "omit",
      headers: { Accept: "application/json" },
    });
  }

  async function searchFoods(path: string, query: string, signal?: AbortSignal): Promise<Food[]> {
    const response = await sendRequest(`${path}?${new URLSearchParams({ q: query })}`, signal);
    return readBody(response, foodListSchema);
  }

  return {
    search: (query, signal) => searchFoods("/foods", query, signal),
    restaurants: (query, signal) => searchFoods("/restaurants", query, signal),
    async byBarcode(code, signal) {
      const response = await sendRequest(`/foods/barcode/${encodeURIComponent(code)}`, signal);
      return response.status === HTTP_NOT_FOUND ? null : readBody(response, foodSchema);
    },
  };
}
