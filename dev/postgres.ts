import pg from 'pg';
import { readEnvironment } from '../server/src/settings';

const DEVELOPMENT_DATABASE = 'tarebook_dev';

// As Docker's image, Homebrew or Postgres.app, and Linux packages set a local PostgreSQL up.
const USUAL_URLS = [
  `postgres://postgres:postgres@localhost:5432/${DEVELOPMENT_DATABASE}`,
  `postgres://localhost:5432/${DEVELOPMENT_DATABASE}`,
  `postgres://localhost/${DEVELOPMENT_DATABASE}?host=/var/run/postgresql`,
];

const NO_SUCH_DATABASE = '3D000';

/** The same server and login, and another database. */
export function withDatabase(url: string, name: string): string {
  const other = new URL(url);
  other.pathname = name;
  return other.href;
}

export async function runSql(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Record<string, unknown>>(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function databaseExists(url: string): Promise<boolean> {
  try {
    await runSql(url, 'SELECT');
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE) return false;
    throw error;
  }
}

/** DATABASE_URL, or else a usual local address that answers. Its database may not exist yet. */
export async function findPostgres(): Promise<string> {
  const given = readEnvironment().DATABASE_URL;
  const reasons: string[] = [];
  for (const url of given ? [given] : USUAL_URLS) {
    try {
      await databaseExists(url);
      return url;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      reasons.push(message || String(code));
    }
  }
  throw new Error(
    `PostgreSQL can't be reached ${given ? 'at DATABASE_URL' : 'on localhost'} (${reasons[0]}). ` +
      'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/tarebook in the environment or .env.',
  );
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  if (await databaseExists(url)) return;
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  await runSql(withDatabase(url, 'postgres'), `CREATE DATABASE ${name}`);
}
