import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { Db } from '../database/connection';
import type { Page } from '../database/fragments';
import type { Journal } from '../services/journal';
import { Refused, type Refusal } from '../services/refusal';
import type { SyncEngine } from '../sync/engine';

/** One tag: after any change, whatever is on screen reads the journal again. */
export const JOURNAL_TAGS = ['Journal'] as const;

/** Each feature adds its endpoints to this, made with the helpers below. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Refusal>(),
  tagTypes: JOURNAL_TAGS,
  // Reads are local and fast, so a screen reads on mount instead of showing a cached result.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Hook options for a caller that only uses the trigger, so request state does not re-render it. */
export const TRIGGER_ONLY = { selectFromResult: () => ({}) };

export interface StoreExtra {
  journal: Journal;
  sync: SyncEngine;
}

type JournalWork<Arg, Result> = (journal: Journal, arg: Arg) => Promise<Result> | Result;

/** Maps the result of `work` to `data`, and a thrown `Refused` to `error`. */
export function createEndpoint<Result, Arg = void>(
  work: (extra: StoreExtra, arg: Arg) => Promise<Result> | Result,
) {
  async function queryFn(
    arg: NoInfer<Arg>,
    { extra }: BaseQueryApi,
  ): Promise<{ data: Result } | { error: Refusal }> {
    try {
      // RTK Query takes undefined for a missing result.
      return { data: (await work(extra as StoreExtra, arg)) ?? (null as Result) };
    } catch (error) {
      if (error instanceof Refused) return { error: error.refusal };
      console.error(error);
      return { error: { code: 'failed', values: {} } };
    }
  }
  return { queryFn };
}

/** An endpoint with no cache tags: it is never refetched, and invalidates nothing. */
export const createUntaggedEndpoint = <Result, Arg = void>(work: JournalWork<Arg, Result>) =>
  createEndpoint(({ journal }, arg: Arg) => work(journal, arg));

export const invalidateJournal = () => api.util.invalidateTags([...JOURNAL_TAGS]);

/** A mutation that calls a service. Every subscribed query is refetched after it succeeds. */
export function createSaveEndpoint<Result, Arg = void>(work: JournalWork<Arg, Result>) {
  const endpoint = createUntaggedEndpoint(work);
  async function queryFn(arg: NoInfer<Arg>, queryApi: BaseQueryApi) {
    const result = await endpoint.queryFn(arg, queryApi);
    // Deferred so that the caller navigates first. RTK Query then holds the invalidation until the
    // new screen's queries settle, and the screens behind it do not delay them.
    if ('data' in result) setTimeout(() => queryApi.dispatch(invalidateJournal()), 0);
    return result;
  }
  return { queryFn };
}

/** A query that receives the whole `Journal`, as a service's preview does. */
export const createJournalEndpoint = <Result, Arg = void>(work: JournalWork<Arg, Result>) => ({
  ...createUntaggedEndpoint(work),
  providesTags: JOURNAL_TAGS,
});

export interface Preview<Outcome> {
  outcome?: Outcome;
  refusal?: Refusal;
}

/** Returns a refusal as data, not as an error, so it stays rendered while the next preview loads. */
export const createPreviewEndpoint = <Outcome, Arg>(preview: JournalWork<Arg, Outcome>) =>
  createJournalEndpoint(async (journal, arg: Arg): Promise<Preview<Outcome>> => {
    try {
      return { outcome: await preview(journal, arg) };
    } catch (error) {
      if (error instanceof Refused) return { refusal: error.refusal };
      throw error;
    }
  });

/** A query that runs `read` on the database. */
export const createReadEndpoint = <Result, Arg = void>(
  read: (db: Db, arg: Arg) => Promise<Result>,
) => createJournalEndpoint((journal, arg: Arg) => journal.database.read(db => read(db, arg)));

/**
 * A mutation that runs `read` once, for an event handler to await. A lazy query would resolve from
 * the cache, whose entry is removed as soon as its component unmounts.
 */
export const createLookupEndpoint = <Result, Arg>(read: (db: Db, arg: Arg) => Promise<Result>) =>
  createUntaggedEndpoint((journal, arg: Arg) => journal.database.read(db => read(db, arg)));

/** An infinite query over a paged read. */
export const createPagedEndpoint = <Item, Arg = void>(
  read: (db: Db, arg: Arg, offset: number) => Promise<Page<Item>>,
) => ({
  ...createReadEndpoint((db, { queryArg, pageParam }: { queryArg: Arg; pageParam: number }) =>
    read(db, queryArg, pageParam),
  ),
  infiniteQueryOptions: {
    initialPageParam: 0,
    getNextPageParam: (page: Page<Item>) => page.nextOffset,
  },
});
