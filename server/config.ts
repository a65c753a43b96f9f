import { z } from 'zod';

function createIntegerSchema(min: number, max: number) {
  return z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(min).max(max));
}

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

const originSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/` && !url.hostname.includes('*'))
  .transform((url) => url.origin);

// A /0 range would let every client choose its own address with X-Forwarded-For.
const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith('/0'));

export const serverConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()]).default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  // A phone in constant use sends 12 batches a minute, so this allows 50 behind one address.
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(600),
  CORS_ORIGINS: createListSchema(z.union([z.literal('*'), originSchema])),
  TRUST_PROXY: createListSchema(proxyAddressSchema),
});

type ServerConfig = z.infer<typeof serverConfigSchema>;
export type HttpConfig = Omit<ServerConfig, 'DATABASE_URL'>;

const EXPECTED_VALUES: Record<keyof ServerConfig, string> = {
  DATABASE_URL: 'set to a PostgreSQL URL, such as postgres://user:password@127.0.0.1:5432/hopstamp',
  HOST: 'an IP address or a host name, such as 0.0.0.0',
  PORT: 'an integer from 0 to 65535',
  RATE_LIMIT_PER_MINUTE: 'an integer of 1 or more',
  CORS_ORIGINS: '* or comma-separated origins without a path, such as https://app.example.com',
  TRUST_PROXY: 'comma-separated proxy IP addresses or CIDR ranges, such as 10.0.0.0/8',
};

/**
 * Treats a blank variable as unset. Throws an error with one line per invalid variable, which
 * omits the value because it may contain a password.
 */
export function parseConfig<Config extends Partial<ServerConfig>>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const invalidNames = new Set(result.error.issues.map(({ path }) => path[0]));
  const lines = Object.entries(EXPECTED_VALUES)
    .filter(([name]) => invalidNames.has(name))
    .map(([name, expectedValue]) => `${name} must be ${expectedValue}`);
  throw new Error(lines.join('\n'));
}

export function readDatabaseUrl(environment: Record<string, string | undefined>): string {
  return parseConfig(serverConfigSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
