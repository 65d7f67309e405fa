import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { listRejected, type RejectedChange } from '../database/pending';
import type { JoinRequest } from '../sync/join';
import { ALONE, type SyncStatus } from '../sync/status';
import { api, endpointOf, reading } from './api';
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
        endpointOf<SyncStatus>(async ({ sync }) => {
          await sync.syncEverything();
          return sync.status;
        }),
      ),
      joinCompany: build.mutation(
        endpointOf(({ sync }, request: JoinRequest) => sync.join(request)),
      ),
      /** Asked with how many there are, so that it reads again when that changes. */
      rejectedChanges: build.query({
        ...reading<RejectedChange[], number>(listRejected),
        keepUnusedDataFor: 0,
      }),
    }),
  });
