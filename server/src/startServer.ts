import type { ServerConfig } from "./config.ts";
import { createApp } from "./http/createApp.ts";
import { prepareCatalog } from "./import/prepareCatalog.ts";

export interface RunningServer {
  /** The address that the server listens on, such as "http://127.0.0.1:3000". */
  url: string;
  /** Stops listening, answers the requests in progress, and closes the connection pool. */
  close(): Promise<void>;
}

/** Prepares the catalog, then serves the lookup API. */
export async function startServer(config: ServerConfig): Promise<RunningServer> {
  await prepareCatalog(config.databaseUrl);
  const app = await createApp(config);
  const url = await app.listen({ host: config.host, port: config.port });
  return { url, close: () => app.close() };
}
