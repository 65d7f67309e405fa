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
  endpoints: () => ({}),
});

export interface StoreExtra {
  journal: Journal;
  sync: SyncEngine;
}

type JournalWork<Arg, Result> = (journal: Journal, arg: Arg) => Promise<Result> | Result;

/** An endpoint whose work gives its data, or throws the refusal that becomes its error. */
export function endpointOf<Result, Arg = void>(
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

/** A mutation that changes no record, so that nothing is read again after it. */
export const running = <Result, Arg = void>(work: JournalWork<Arg, Result>) =>
  endpointOf(({ journal }, arg: Arg) => work(journal, arg));

/** A mutation that calls a service. */
export const saving = <Result, Arg = void>(work: JournalWork<Arg, Result>) => ({
  ...running(work),
  invalidatesTags: (_result: unknown, refusal?: Refusal) => (refusal ? [] : JOURNAL_TAGS),
});

/** A query that needs more of the journal than its tables, such as a service's preview. */
export const asking = <Result, Arg = void>(work: JournalWork<Arg, Result>) => ({
  ...running(work),
  providesTags: JOURNAL_TAGS,
  // Its answer can depend on the time, so it is not kept.
  keepUnusedDataFor: 0,
});

export interface Preview<Outcome> {
  outcome?: Outcome;
  refusal?: Refusal;
}

/** Returns a refusal as data, not as an error, so it stays rendered while the next preview loads. */
export const createPreviewEndpoint = <Outcome, Arg>(preview: JournalWork<Arg, Outcome>) =>
  asking(async (journal, arg: Arg): Promise<Preview<Outcome>> => {
    try {
      return { outcome: await preview(journal, arg) };
    } catch (error) {
      if (error instanceof Refused) return { refusal: error.refusal };
      throw error;
    }
  });

/** A query straight on the database. */
export const reading = <Result, Arg = void>(read: (db: Db, arg: Arg) => Promise<Result>) => ({
  ...running((journal, arg: Arg) => journal.database.read(db => read(db, arg))),
  providesTags: JOURNAL_TAGS,
});

/** An infinite query over a paged read. */
export const paging = <Item, Arg = void>(
  read: (db: Db, arg: Arg, offset: number) => Promise<Page<Item>>,
) => ({
  ...reading((db, { queryArg, pageParam }: { queryArg: Arg; pageParam: number }) =>
    read(db, queryArg, pageParam),
  ),
  infiniteQueryOptions: {
    initialPageParam: 0,
    getNextPageParam: (page: Page<Item>) => page.nextOffset,
  },
});
