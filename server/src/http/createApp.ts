import { maxHeaderSize } from "node:http";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyInstance, type FastifyReply, LogController } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import type { ServerConfig } from "../config.ts";
import { createPool } from "../database/pool.ts";
import { describeError, handleError } from "./errors.ts";
import { registerRoutes } from "./routes.ts";

const REQUEST_TIMEOUT_MS = 10_000;
/** How many clients' request counts an instance keeps in memory. */
const RATE_LIMIT_CLIENT_COUNT = 100_000;

/** Keeps lookups out of the phone's HTTP cache and out of every proxy's. */
function disableCaching(reply: FastifyReply): FastifyReply {
  return reply.header("Cache-Control", "no-store");
}

/** Returns the lookup API with its own connection pool, which closes when the app does. */
export async function createApp(config: ServerConfig): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.logLevel },
    // Fastify's request log holds the URL and the client address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // An overlong barcode must reach validation, which answers 400.
    routerOptions: { maxParamLength: maxHeaderSize },
    // Errors in the router, such as a malformed URL, bypass the hooks.
    frameworkErrors: (error, request, reply) => handleError(error, request, disableCaching(reply)),
  });

  const pool = createPool(config);
  pool.on("error", (error) => {
    app.log.warn({ error: describeError(error) }, "An idle PostgreSQL connection was lost");
  });
  app.addHook("onClose", () => pool.end());

  let isClosing = false;
  app.addHook("preClose", async () => {
    isClosing = true;
  });
  app.addHook("onSend", async (_request, reply) => {
    disableCaching(reply);
    // A kept-alive connection would delay the shutdown until its idle timeout.
    if (isClosing) reply.header("Connection", "close");
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: "No such route" }));

  await app.register(cors, { origin: "*", methods: ["GET", "HEAD"] });
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: "1 minute",
    cache: RATE_LIMIT_CLIENT_COUNT,
  });
  await app.register(registerRoutes, { pool });
  return app;
}
