import { expect } from "@playwright/test";
import { importFoods, parseConfig, startServer } from "@understory/server";
import { createTemporaryDatabase } from "@understory/server/testing";

import { SAMPLE_PRODUCTS } from "../../dev/fakes/sampleProducts";
import { previewTest } from "../playwright/previewTest";

/** Opens the preview against the real lookup API, on a database that is dropped afterwards. */
export const test = previewTest.extend({
  apiUrl: [
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      try {
        const server = await startServer(
          parseConfig({
            DATABASE_URL: database.url,
            HOST: "127.0.0.1",
            PORT: "0",
            LOG_LEVEL: "error",
          }),
        );
        await importFoods(database.url, SAMPLE_PRODUCTS);
        await provide(server.url);
        await server.close();
      } finally {
        await database.drop();
      }
    },
    { scope: "worker", timeout: 120_000 },
  ],
});

export { expect };
