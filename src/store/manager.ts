import { lockManager } from '../services/managerLock';
import { readManagerStatus, setPin, unlockManager } from '../services/pin';
import {
  api,
  createJournalEndpoint,
  JOURNAL_TAGS,
  createUntaggedEndpoint,
  createSaveEndpoint,
} from './api';

const MANAGER_TAGS = ['Manager'] as const;

export const managerApi = api.enhanceEndpoints({ addTagTypes: MANAGER_TAGS }).injectEndpoints({
  endpoints: build => ({
    managerStatus: build.query({
      ...createJournalEndpoint(readManagerStatus),
      providesTags: [...JOURNAL_TAGS, ...MANAGER_TAGS],
    }),
    checkManager: build.mutation(createUntaggedEndpoint(readManagerStatus)),
    unlockManager: build.mutation({
      ...createUntaggedEndpoint(unlockManager),
      invalidatesTags: MANAGER_TAGS,
    }),
    lockManager: build.mutation({
      ...createUntaggedEndpoint(lockManager),
      invalidatesTags: MANAGER_TAGS,
    }),
    setPin: build.mutation(createSaveEndpoint(setPin)),
  }),
});

export const {
  useManagerStatusQuery,
  useCheckManagerMutation,
  useUnlockManagerMutation,
  useLockManagerMutation,
  useSetPinMutation,
} = managerApi;
