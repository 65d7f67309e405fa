import { buildApp } from './app';
import { Postgres } from './postgres';
import { quit, readSettings } from './settings';

const settings = readSettings();
const postgres = new Postgres(settings.DATABASE_URL);
const app = await buildApp(postgres, settings);
app.addHook('onClose', () => postgres.close());

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    app.log.info('Finishing the requests under way, then stopping');
    void app.close();
  });
}

await postgres.ready().catch((error: Error) => {
  app.log.error(
    { reason: error.message },
    'PostgreSQL is unavailable. Answering 503 until it is up',
  );
});
await app
  .listen({ host: settings.HOST, port: settings.PORT })
  .catch((error: Error) => quit(`Cannot listen (${error.message}). Check HOST and PORT`));
