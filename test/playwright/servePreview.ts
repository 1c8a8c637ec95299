import { execSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

/** Exports the preview and serves it on a free port, unless `PREVIEW_URL` names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;

  execSync("npm run build:preview", { stdio: ["ignore", "ignore", "inherit"] });
  const server = createServer(sirv("dev/browser/dist"));
  await once(server.listen(0, "127.0.0.1"), "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
