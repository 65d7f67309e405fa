import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg, { type PoolClient, type QueryResultRow } from 'pg';
import { raw, type Sql } from 'sql-template-tag';

// Both are short of a phone's 15 seconds, so that it hears why.
const CONNECT_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 12_000;

// A server that freezes in mid-push must not hold its company's lock for ever.
const BEGIN = raw(
  "BEGIN ISOLATION LEVEL READ COMMITTED; SET LOCAL idle_in_transaction_session_timeout = '15s'",
);

export type Query = <Result extends QueryResultRow>(statement: Sql) => Promise<Result[]>;

/** PostgreSQL could not be reached, or could not do what was asked. Its message holds no values. */
export class PostgresFailure extends Error {}

function fail(error: unknown): never {
  const { message, code } = error as NodeJS.ErrnoException;
  throw new PostgresFailure(message || code);
}

const ignore = () => undefined;

export class Postgres {
  private readonly address: pg.ClientConfig;
  private readonly pool: pg.Pool;
  private migrated: Promise<unknown> | null = null;

  constructor(connectionString: string) {
    this.address = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
    this.pool = new pg.Pool({ ...this.address, query_timeout: QUERY_TIMEOUT_MS, keepAlive: true });
    // A connection that breaks fails the query that meets it, and the pool opens another.
    this.pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  }

  /** Runs the migrations once. If PostgreSQL is down, the next call tries again. */
  ready(): Promise<unknown> {
    return (this.migrated ??= this.migrate().catch((error: unknown) => {
      this.migrated = null;
      fail(error);
    }));
  }

  readonly query: Query = statement => this.withConnection(query => query(statement));

  transaction<Result>(work: (query: Query) => Promise<Result>): Promise<Result> {
    return this.withConnection(async query => {
      await query(BEGIN);
      const result = await work(query);
      await query(raw('COMMIT'));
      return result;
    });
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private async withConnection<Result>(work: (query: Query) => Promise<Result>): Promise<Result> {
    await this.ready();
    const client = await this.pool.connect().catch(fail);
    let isSpoiled = true;
    try {
      const result = await work(queryOn(client));
      isSpoiled = false;
      return result;
    } finally {
      // Closing a connection rolls back its transaction, even when it can no longer be asked to.
      client.release(isSpoiled);
    }
  }

  private async migrate(): Promise<void> {
    const dbClient = new pg.Client(this.address).on('error', ignore);
    await dbClient.connect();
    try {
      await runner({
        dbClient,
        dir: fileURLToPath(new URL('../migrations', import.meta.url)),
        migrationsTable: 'migrations',
        direction: 'up',
        singleTransaction: true,
        // Several servers may start at once.
        advisoryLockMode: 'wait',
        log: ignore,
      });
    } finally {
      await dbClient.end();
    }
  }
}

const queryOn =
  (client: PoolClient): Query =>
  async <Result extends QueryResultRow>({ text, values }: Sql) =>
    (await client.query<Result>(text, values).catch(fail)).rows;
