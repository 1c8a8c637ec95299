import { z } from "zod";

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: "must be set to a URL such as postgres://user:password@host:5432/database",
});

const proxySchema = z.union(
  [z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal",
);

function createIntegerSchema(minimum: number, maximum: number) {
  const error = `must be an integer between ${minimum} and ${maximum}`;
  return z.coerce.number(error).int(error).min(minimum, error).max(maximum, error);
}

const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    HOST: z.string().default("0.0.0.0"),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(1200),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(",").map((proxy) => proxy.trim()))
      .pipe(z.array(proxySchema))
      .default(["loopback", "linklocal", "uniquelocal"]),
    DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(10),
    STATEMENT_TIMEOUT_MS: createIntegerSchema(1, 60_000).default(2000),
    LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
    poolSize: variables.DATABASE_POOL_SIZE,
    statementTimeoutMs: variables.STATEMENT_TIMEOUT_MS,
    logLevel: variables.LOG_LEVEL,
  }));

export type ServerConfig = z.infer<typeof configSchema>;

/** Returns the configuration in `environment`, where a blank variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(`Invalid configuration: ${causes.join("; ")}`);
}
