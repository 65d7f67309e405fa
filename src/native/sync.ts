import { syncServer } from '../../app.json';
import type { SyncAccess } from '../platform';
import { httpSyncClient } from '../sync/httpClient';

// Android refuses plain HTTP in a release by itself, but iOS lets it through to a local address.
const secured = (address: string) => (__DEV__ ? address : address.replace(/^http:/, 'https:'));

export const sync: SyncAccess = {
  serverAddress: syncServer || null,
  connect: ({ address, code }, signal) =>
    httpSyncClient({ address: secured(address), code }, signal),
};
