import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { listRejected, type RejectedChange } from '../database/pending';
import type { JoinRequest } from '../sync/join';
import { ALONE, type SyncStatus } from '../sync/status';
import { api, createEndpoint, createReadEndpoint } from './api';
import { useAppSelector } from './useStore';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: ALONE,
  reducers: { statusChanged: (_state, { payload }: PayloadAction<SyncStatus>) => payload },
});

export const useSyncStatus = () => useAppSelector(state => state.sync);

export const { useSyncNowMutation, useJoinCompanyMutation, useRejectedChangesQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      syncNow: build.mutation(
        createEndpoint<SyncStatus>(async ({ sync }) => {
          await sync.syncEverything();
          return sync.status;
        }),
      ),
      joinCompany: build.mutation(
        createEndpoint(({ sync }, request: JoinRequest) => sync.join(request)),
      ),
      /** The argument is the rejected count, so the query runs again when that count changes. */
      rejectedChanges: build.query(createReadEndpoint<RejectedChange[], number>(listRejected)),
    }),
  });
