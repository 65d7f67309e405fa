import { execFile, execSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { findPostgres, runSql, withDatabase } from '../../../dev/postgres';
import { readSyncCode, type Invitation } from '../../../src/domain/syncCode';
import { httpSyncClient } from '../../../src/sync/httpClient';

export const overHttp = { access: { serverAddress: null, connect: httpSyncClient } };

// The programs run from here, where there is no .env to add to a test's settings.
const BUILT = path.resolve('server/dist');

type Environment = Record<string, string>;

const optionsWith = (env: Environment) => ({
  cwd: BUILT,
  env: { ...process.env, HOST: '127.0.0.1', PORT: '0', PUBLIC_URL: '', LOG_LEVEL: 'info', ...env },
});

/** Builds the server, or ends the run with one line if PostgreSQL is missing. */
export async function prepareServer(): Promise<void> {
  process.env.DATABASE_URL = await findPostgres().catch((error: Error) => {
    console.error(`\n${error.message}`);
    process.exit(1);
  });
  execSync('npm run --silent build:server', { stdio: 'inherit' });
}

export async function throwawayDatabase() {
  const admin = withDatabase(await findPostgres(), 'postgres');
  const name = `tarebook_test_${randomBytes(6).toString('hex')}`;
  await runSql(admin, `CREATE DATABASE ${name}`);
  return {
    url: withDatabase(admin, name),
    drop: () => runSql(admin, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export type ThrowawayDatabase = Awaited<ReturnType<typeof throwawayDatabase>>;

/** Runs one of the server's programs to its end. Rejects with its `code` and `stderr` if it fails. */
export const runProgram = async (name: 'main' | 'company', env: Environment, ...args: string[]) =>
  (await promisify(execFile)(process.execPath, [`${name}.mjs`, ...args], optionsWith(env))).stdout;

export const codeIn = (output: string) =>
  readSyncCode(/Sync code: (\S+)/.exec(output)?.[1] ?? '') ?? '';

/** The built server in a process of its own, on a free port. */
export async function startServer(DATABASE_URL: string, env: Environment = {}) {
  const child = spawn(process.execPath, ['main.mjs'], {
    ...optionsWith({ DATABASE_URL, ...env }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  const log: string[] = [];
  const address = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      log.push(line);
      const listening = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (listening) resolve(listening);
    });
    void ended.then(() => reject(new Error(`The server did not start: ${log.join('\n')}`)));
  });

  const company = (...args: string[]) =>
    runProgram('company', { DATABASE_URL, PUBLIC_URL: address }, ...args);
  return {
    address,
    log,
    pid: child.pid,
    company,
    createCompany: async (name: string): Promise<Invitation> => ({
      address,
      code: codeIn(await company('create', name)),
    }),
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startServer>>;
