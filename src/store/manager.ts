import { lockManager } from '../services/managerLock';
import { readManagerStatus, setPin, unlockManager } from '../services/pin';
import { api, asking, JOURNAL_TAGS, running, saving } from './api';

const MANAGER_TAGS = ['Manager'] as const;

export const managerApi = api.enhanceEndpoints({ addTagTypes: MANAGER_TAGS }).injectEndpoints({
  endpoints: build => ({
    managerStatus: build.query({
      ...asking(readManagerStatus),
      providesTags: [...JOURNAL_TAGS, ...MANAGER_TAGS],
    }),
    checkManager: build.mutation(running(readManagerStatus)),
    unlockManager: build.mutation({ ...running(unlockManager), invalidatesTags: MANAGER_TAGS }),
    lockManager: build.mutation({ ...running(lockManager), invalidatesTags: MANAGER_TAGS }),
    setPin: build.mutation(saving(setPin)),
  }),
});

export const {
  useManagerStatusQuery,
  useCheckManagerMutation,
  useUnlockManagerMutation,
  useLockManagerMutation,
  useSetPinMutation,
} = managerApi;
