import { listEntries, readEntryDetail } from '../database/entries';
import { correctEntry } from '../services/corrections';
import { voidEntry } from '../services/voids';
import { api, asking, paging, reading, saving } from './api';

export const {
  useEntriesInfiniteQuery,
  useEntryQuery,
  useVoidEntryPreviewQuery,
  useVoidEntryMutation,
  useCorrectionPreviewQuery,
  useCorrectEntryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    entries: build.infiniteQuery(paging(listEntries)),
    entry: build.query(reading(readEntryDetail)),
    voidEntryPreview: build.query(asking(voidEntry.preview)),
    voidEntry: build.mutation(saving(voidEntry)),
    correctionPreview: build.query(asking(correctEntry.preview)),
    correctEntry: build.mutation(saving(correctEntry)),
  }),
});
