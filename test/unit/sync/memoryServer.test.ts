import { describeSyncContract } from '../../support/sync/contract';
import { memoryServer } from '../../support/sync/memoryServer';

const server = memoryServer();

describeSyncContract(() => server);
