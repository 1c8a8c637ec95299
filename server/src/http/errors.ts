import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseUnavailable } from "../database/pool.ts";

/** Returns the fields of `error` that are safe to log. Its message can quote the user's query. */
export function describeError(error: Error & { code?: string }) {
  const frames = error.stack?.split("\n").filter((line) => /^ {4}at .+:\d+:\d+\)?$/.test(line));
  return { type: error.constructor.name, code: error.code, frames: frames?.join("\n") };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const message = error.validation?.[0]?.message ?? error.message;
    return reply.code(error.statusCode).send({ error: message });
  }

  const details = { route: request.routeOptions.url, error: describeError(error) };
  if (isDatabaseUnavailable(error)) {
    request.log.warn(details, "PostgreSQL is unavailable");
    return reply.code(503).send({ error: "The catalog is temporarily unavailable" });
  }
  request.log.error(details, "Request failed");
  return reply.code(500).send({ error: "Internal server error" });
}
