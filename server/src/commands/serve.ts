import { parseConfig } from "../config.ts";
import { startServer } from "../startServer.ts";
import { runCommand } from "./runCommand.ts";

await runCommand(async () => {
  const server = await startServer(parseConfig(process.env));
  // The handlers stay registered: under npm, Ctrl+C delivers SIGINT twice.
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await server.close();
});
