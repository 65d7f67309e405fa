import { listEntries, readEntryDetail } from '../database/entries';
import { correctEntry } from '../services/corrections';
import { voidEntry } from '../services/voids';
import { api, paging, createPreviewEndpoint, reading, saving } from './api';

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
    voidEntryPreview: build.query(createPreviewEndpoint(voidEntry.preview)),
    voidEntry: build.mutation(saving(voidEntry)),
    correctionPreview: build.query(createPreviewEndpoint(correctEntry.preview)),
    correctEntry: build.mutation(saving(correctEntry)),
  }),
});
