import { z } from 'zod';

const limitSchema = z.coerce.number().int().positive();
const listSchema = z
  .string()
  .transform(list => list.split(',').map(item => item.trim()))
  .default([]);

const configSchema = z.object({
  DATABASE_URL: z
    .string({
      error: 'Expected a URL such as postgres://user@localhost/thocket',
    })
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: limitSchema.default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listSchema,
  ALLOWED_ORIGINS: listSchema,
  BODY_LIMIT_BYTES: limitSchema.default(1024),
  // A carrier's NAT puts thousands of phones behind one address, so the address limits are high.
  REQUESTS_PER_ADDRESS_PER_MINUTE: limitSchema.default(6000),
  JOINS_PER_ADDRESS_PER_MINUTE: limitSchema.default(120),
  REQUESTS_PER_PLAYER_PER_MINUTE: limitSchema.default(120),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});
export type ServerConfig = z.infer<typeof configSchema>;

/** Reads the configuration from `environment`. An empty variable counts as unset. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): ServerConfig {
  const result = configSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (!result.success) {
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
