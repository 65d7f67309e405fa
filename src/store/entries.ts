import { listEntries, readEntry } from '../database/entries';
import { api, paging, reading } from './api';

export const { useEntriesInfiniteQuery, useEntryQuery } = api.injectEndpoints({
  endpoints: build => ({
    entries: build.infiniteQuery(paging(listEntries)),
    entry: build.query(reading(readEntry)),
  }),
});
