import { once } from "node:events";
import { connect, createServer } from "node:net";

/** Starts a loopback proxy to the PostgreSQL server of `databaseUrl`, for simulating outages. */
export async function startTcpProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();

  const server = createServer((downstream) => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [socket, peer] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      sockets.add(socket);
      socket.on("error", () => peer.destroy()).on("close", () => peer.destroy());
      socket.pipe(peer);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    /** Drops every connection and refuses new ones. */
    async stop() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
    async restart() {
      await once(server.listen(port, "127.0.0.1"), "listening");
    },
    /** Keeps the open connections, but forwards nothing more on them. */
    stall() {
      for (const socket of sockets) socket.unpipe();
    },
  };
}
