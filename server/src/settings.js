import {z} from 'zod';

const MAX_PORT = 65535;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {error: 'expected IP addresses or CIDR ranges, separated by commas'},
);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'expected an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(3000),
  AUTH_RATE_LIMIT: z.coerce.number().int().min(1).default(30),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS).default('info'),
});

/** Throws a one-line error that names each bad setting but never its value. */
export function parseSettings(schema, environment) {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const values = Object.fromEntries(entries);
  const {data, error} = schema.safeParse(values);
  if (error) {
    const descriptions = error.issues.map(({path: [name], message}) =>
      name in values ? `${name} is invalid (${message})` : `${name} is not set`,
    );
    throw new Error(descriptions.join('; '));
  }
  return data;
}
