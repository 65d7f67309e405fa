import { describeSyncContract } from '../support/sync/contract';
import {
  overHttp,
  startServer,
  throwawayDatabase,
  type RealServer,
  type ThrowawayDatabase,
} from '../support/sync/realServer';

let database: ThrowawayDatabase;
let server: RealServer;

beforeAll(async () => {
  database = await throwawayDatabase();
  server = await startServer(database.url);
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

describeSyncContract(() => ({ ...overHttp, createCompany: server.createCompany }));
