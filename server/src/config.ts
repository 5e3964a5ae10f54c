import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10;

class ConfigError extends Error {}

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}

function createUrlSchema(protocol: RegExp, requirement: string): z.ZodURL {
  return z.url({ protocol, error: requirement, abort: true });
}

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const portSchema = createIntegerSchema(1, 65535);

// No message quotes a value: several hold passwords.
const databaseEnvironmentSchema = z.object({
  // Not parsed as a URL: an address with a Unix socket can have a user and no host.
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: createIntegerSchema(2, 200).default(10),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'must be an https:// URL')
    .refine(url => url.startsWith('https:') || isLoopbackUrl(url), 'must be an https:// URL, except on localhost')
    .transform(url => url.replace(/\/+$/, '')),
  AUTH_SECRET: z
    .string()
    .refine(
      secret => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT,
      `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -base64 32"`,
    ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an address, such as "Porchplate <hello@example.com>"'),
  PHOTO_DIRECTORY: z.string(),
  REGION_DIRECTORY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be a comma-separated list of addresses or CIDR ranges',
        ),
      ),
    )
    .default(['127.0.0.1', '::1']),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

/** Treats a blank variable as unset, and names every variable that is missing or invalid. */
function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (!result.success) {
    const lines = result.error.issues.map(issue => {
      const name = String(issue.path[0]);
      return `${name} ${values[name] === undefined ? 'is required' : issue.message}`;
    });
    throw new ConfigError([...new Set(lines)].join('\n'));
  }
  return result.data;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function readServerEnvironment(environment: NodeJS.ProcessEnv): ServerEnvironment {
  return parseEnvironment(serverEnvironmentSchema, environment);
}

/** Reports the failure of the first use of a setting as a fault of that setting. */
export async function verifySetting(variableName: string, firstUse: Promise<unknown>): Promise<void> {
  try {
    await firstUse;
  } catch (error) {
    // The AggregateError of a refused connection has an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(`${variableName} is not usable: ${message || code}`, { cause: error });
  }
}

/** Ends an entry point that failed: a ConfigError with its message alone, any other error with its stack. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
