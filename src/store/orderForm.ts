import type { Db } from '../database/connection';
import { readJournalId } from '../database/open';
import { readRecord } from '../database/rows';
import { foreseeLines, type DraftOrder } from '../services/lineOutlook';
import {
  discardOrderDraft,
  finishOrderDraft,
  keepOrderDraft,
  readOrderDraft,
  type OrderText,
} from '../services/orderDraft';
import { api, createJournalEndpoint, createUntaggedEndpoint, createSaveEndpoint } from './api';

interface Origin {
  orderId?: string;
  siteId?: string;
  equipmentId?: string;
}

/** The ids that a new order starts with, resolved from the route parameters. */
export type OrderContext = Pick<OrderText, 'journalId' | 'orderId' | 'siteId' | 'equipmentId'>;

async function readOrderContext(
  db: Db,
  { orderId, siteId = '', equipmentId }: Origin,
): Promise<OrderContext> {
  const order = orderId ? await readRecord(db, 'serviceOrders', orderId) : null;
  const equipment = equipmentId ? await readRecord(db, 'equipment', equipmentId) : null;
  return {
    journalId: await readJournalId(db),
    orderId: order?.id ?? null,
    siteId: (order ?? equipment)?.siteId ?? siteId,
    equipmentId: order?.equipmentId ?? equipment?.id ?? null,
  };
}

export const {
  useOrderFormStartQuery,
  useLineOutlooksQuery,
  useOrderDraftQuery,
  useKeepOrderDraftMutation,
  useDiscardOrderDraftMutation,
  useFinishOrderDraftMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    // Read once each time that the form opens: after that, the draft is the form's own.
    orderFormStart: build.query(
      createUntaggedEndpoint(async (journal, origin: Origin) => ({
        draft: await readOrderDraft(journal),
        context: await journal.database.read(db => readOrderContext(db, origin)),
      })),
    ),
    lineOutlooks: build.query(
      createJournalEndpoint(async (journal, draft: DraftOrder) =>
        (await foreseeLines(journal, draft)).map((outlook, index) => ({
          ...outlook,
          line: draft.lines[index],
        })),
      ),
    ),
    orderDraft: build.query(createJournalEndpoint(readOrderDraft)),
    keepOrderDraft: build.mutation(createUntaggedEndpoint(keepOrderDraft)),
    discardOrderDraft: build.mutation(createSaveEndpoint(discardOrderDraft)),
    finishOrderDraft: build.mutation(createSaveEndpoint(finishOrderDraft)),
  }),
});
