import { existsSync } from 'node:fs';
import { z } from 'zod';
import { readServerAddress } from '../../src/domain/syncCode';

const EXAMPLE_URL = 'postgres://USER:PASSWORD@HOST:5432/DATABASE';

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const isProxyList = (list: string) =>
  list.split(',').every(address => proxyAddress.safeParse(address.trim()).success);

const schema = z.object({
  DATABASE_URL: z
    .string(`is not set. Set it to PostgreSQL's address, as in ${EXAMPLE_URL}`)
    .regex(/^postgres(ql)?:\/\//, `must look like ${EXAMPLE_URL}`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8080),
  PUBLIC_URL: z
    .string()
    .transform(readServerAddress)
    .transform(read => ('address' in read ? read.address : null))
    .pipe(z.string('must be an https:// address'))
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      isProxyList,
      'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal, with commas',
    )
    .default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export type Settings = z.infer<typeof schema>;

/** Ends the program with one line for whoever ran it. */
export function quit(message: string): never {
  console.error(message);
  process.exit(1);
}

/** The environment, then ./.env for whatever that leaves out. A blank value is no value. */
export function readEnvironment(): Record<string, string | undefined> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function readSettings(): Settings {
  const { data, error } = schema.safeParse(readEnvironment());
  return (
    data ?? quit(error.issues.map(issue => `${issue.path.join()} ${issue.message}`).join('\n'))
  );
}
