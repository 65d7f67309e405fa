import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { buildApp } from '../server/src/app';
import { Postgres } from '../server/src/postgres';
import { readEnvironment } from '../server/src/settings';
import { formatSyncCode } from '../src/domain/syncCode';
import { DEMO_PIN, DEMO_SYNC_CODE } from './demo/logins';
import { ensureDemoCompany } from './demo/onServer';
import { createDatabaseIfMissing, findPostgres } from './postgres';

const HOST = '127.0.0.1';

async function startSyncServer() {
  const url = await findPostgres();
  await createDatabaseIfMissing(url);
  const postgres = new Postgres(url);
  const companyId = await ensureDemoCompany(postgres);
  const app = await buildApp(postgres, { LOG_LEVEL: 'warn', TRUST_PROXY: 'loopback' });
  // The browser comes through Vite, so any port will do when the usual one is taken.
  const address = await app
    .listen({ host: HOST, port: Number(readEnvironment().PORT ?? 8080) })
    .catch(() => app.listen({ host: HOST }));
  return { address, companyId };
}

async function launch() {
  const { values } = parseArgs({ options: { port: { type: 'string' } } });
  const sync = await startSyncServer().catch((error: Error) => {
    console.warn(`Running offline: ${error.message}`);
  });

  if (sync) process.env.VITE_DEMO_COMPANY_ID = sync.companyId;
  else process.env.VITE_NO_SERVER = 'true';
  const vite = await createServer({
    configFile: 'dev/vite.config.mts',
    server: {
      ...(values.port && { port: Number(values.port) }),
      ...(sync && { proxy: { '/sync/': sync.address } }),
    },
  });
  await vite.listen();
  vite.printUrls();
  if (sync) {
    const logins = `demo code ${formatSyncCode(DEMO_SYNC_CODE)}, PIN ${DEMO_PIN}`;
    console.log(`  ➜  Sync:    ${sync.address} (${logins})`);
  }
}

void launch();
