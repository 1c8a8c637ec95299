import pg from "pg";
import type { ServerConfig } from "../config.ts";

const CONNECTION_TIMEOUT_MS = 2000;
/** How long after the statement timeout the client stops waiting for a silent server. */
const NETWORK_MARGIN_MS = 1000;

/**
 * SQLSTATE classes: connection exception, invalid authorization, missing database, conflict with
 * a replica's recovery, insufficient resources, and operator intervention (shutdown or timeout).
 */
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|40|53|57)/;
/** pg reports its own connection failures and timeouts as plain errors without a code. */
const CONNECTION_ERROR_MESSAGE = /connection|timeout/i;

/** Returns a pool of read-only connections whose queries all end within a bounded time. */
export function createPool(config: ServerConfig): pg.Pool {
  return new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: config.statementTimeoutMs,
    query_timeout: config.statementTimeoutMs + NETWORK_MARGIN_MS,
    // JIT compilation takes longer than any lookup.
    options: "-c default_transaction_read_only=on -c jit=off",
  });
}

/** Returns whether `error` means that PostgreSQL is down, unreachable or overloaded. */
export function isDatabaseUnavailable(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE.test(error.code ?? "");
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  return "syscall" in error || CONNECTION_ERROR_MESSAGE.test(error.message);
}
