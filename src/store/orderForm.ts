import { readRecord } from '../database/rows';
import type { Journal } from '../services/journal';
import { foreseeLines, type DraftOrder } from '../services/lineOutlook';
import {
  discardOrderDraft,
  finishOrderDraft,
  keepOrderDraft,
  readOrderDraft,
} from '../services/orderDraft';
import { api, asking, reading, running, saving } from './api';

interface Origin {
  orderId?: string;
  siteId?: string;
  equipmentId?: string;
}

/** Where the work is, as far as the screen that opened the form knew it. */
const workplaceOf = ({ database }: Journal, { orderId, siteId = '', equipmentId }: Origin) =>
  database.read(async db => {
    const order = orderId ? await readRecord(db, 'serviceOrders', orderId) : null;
    const unit = equipmentId ? await readRecord(db, 'equipment', equipmentId) : null;
    return order
      ? { orderId: order.id, siteId: order.siteId, equipmentId: order.equipmentId }
      : { orderId: null, siteId: unit?.siteId ?? siteId, equipmentId: unit?.id ?? null };
  });

export const {
  useOrderFormStartQuery,
  useLineOutlooksQuery,
  useLazyScaleReadingQuery,
  useOrderDraftQuery,
  useKeepOrderDraftMutation,
  useDiscardOrderDraftMutation,
  useFinishOrderDraftMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    // Read once each time that the form opens: after that, the draft is the form's own.
    orderFormStart: build.query({
      ...running(async (journal, origin: Origin) => ({
        draft: await readOrderDraft(journal),
        workplace: await workplaceOf(journal, origin),
      })),
      keepUnusedDataFor: 0,
    }),
    lineOutlooks: build.query(
      asking(async (journal, draft: DraftOrder) =>
        (await foreseeLines(journal, draft)).map((outlook, index) => ({
          ...outlook,
          line: draft.lines[index],
        })),
      ),
    ),
    scaleReading: build.query(
      reading(
        async (db, entryId: string) =>
          (await readRecord(db, 'transactions', entryId))?.afterGrossLb,
      ),
    ),
    orderDraft: build.query(asking(readOrderDraft)),
    keepOrderDraft: build.mutation(running(keepOrderDraft)),
    discardOrderDraft: build.mutation(saving(discardOrderDraft)),
    finishOrderDraft: build.mutation(saving(finishOrderDraft)),
  }),
});
