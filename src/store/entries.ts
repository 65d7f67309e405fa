import { listEntries, readEntryDetail } from '../database/entries';
import { correctEntry } from '../services/corrections';
import { voidEntry } from '../services/voids';
import {
  api,
  createPagedEndpoint,
  createPreviewEndpoint,
  createReadEndpoint,
  createSaveEndpoint,
} from './api';

export const {
  useEntriesInfiniteQuery,
  useEntryQuery,
  useVoidEntryPreviewQuery,
  useVoidEntryMutation,
  useCorrectionPreviewQuery,
  useCorrectEntryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    entries: build.infiniteQuery(createPagedEndpoint(listEntries)),
    entry: build.query(createReadEndpoint(readEntryDetail)),
    voidEntryPreview: build.query(createPreviewEndpoint(voidEntry.preview)),
    voidEntry: build.mutation(createSaveEndpoint(voidEntry)),
    correctionPreview: build.query(createPreviewEndpoint(correctEntry.preview)),
    correctEntry: build.mutation(createSaveEndpoint(correctEntry)),
  }),
});
