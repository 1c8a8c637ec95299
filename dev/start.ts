import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

import { importFoods, parseConfig, startServer } from "@understory/server";
import { concurrently } from "concurrently";

import { SAMPLE_PRODUCTS } from "./fakes/sampleProducts.ts";

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8081";
const PHONE_PORT = process.env.PHONE_PORT ?? "8082";
const PORT = process.env.PORT ?? "3000";

async function assertPortIsFree(variableName: string, port: string): Promise<void> {
  const server = createServer().listen(Number(port));
  try {
    await once(server, "listening");
  } catch {
    throw new Error(`Port ${port} is in use. Stop its process, or set ${variableName} to another.`);
  }
  await once(server.close(), "close");
}

async function startLookupApi() {
  await assertPortIsFree("PORT", PORT);
  const config = parseConfig({ LOG_LEVEL: "warn", ...process.env, PORT });
  console.log("Preparing the lookup API's database…");
  try {
    const server = await startServer(config);
    await importFoods(config.databaseUrl, SAMPLE_PRODUCTS);
    return server;
  } catch (error) {
    throw new Error(`${(error as Error).message}
Unset DATABASE_URL to use the fake FoodSource.`);
  }
}

function printAddresses(apiUrl: string): void {
  const phoneUrls = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `http://${address}:${PHONE_PORT}`);
  const phoneUrl = phoneUrls.join(" or ") || `http://localhost:${PHONE_PORT}`;
  console.log(`
  Browser  http://localhost:${PREVIEW_PORT}
  Phone    open the development build and enter ${phoneUrl}
  Lookups  ${apiUrl || "DATABASE_URL is not set, so the app uses the fake FoodSource"}

  Ctrl-C stops everything.
`);
}

/** Runs a Metro server for each dev entry until one of them exits. */
async function runMetroServers(apiUrl: string): Promise<void> {
  const env = {
    EXPO_PUBLIC_LOOKUP_API_URL: apiUrl,
    // Nothing here needs Expo's servers or its separately downloaded debugger.
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  };
  const phoneOptions = `--port ${PHONE_PORT} --dev-client --scheme exp+understory`;
  await concurrently(
    [
      { name: "browser", command: `expo start dev/browser --port ${PREVIEW_PORT}`, env },
      { name: "phone", command: `expo start dev/phone ${phoneOptions}`, env },
    ],
    { prefix: "name", killOthersOn: ["success", "failure"] },
  ).result.catch(() => {
    throw new Error("A Metro server stopped. Its output is above.");
  });
}

try {
  await assertPortIsFree("PREVIEW_PORT", PREVIEW_PORT);
  await assertPortIsFree("PHONE_PORT", PHONE_PORT);
  const lookupApi = process.env.DATABASE_URL ? await startLookupApi() : null;
  const apiUrl = lookupApi
    ? `http://127.0.0.1:${PORT}`
    : (process.env.EXPO_PUBLIC_LOOKUP_API_URL ?? "");
  printAddresses(apiUrl);
  await runMetroServers(apiUrl);
  await lookupApi?.close();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
