import { countOrders, listOrders, readOrderDetail } from '../database/orders';
import { continueOrder, editOrderNotes } from '../services/orders';
import { voidOrder } from '../services/voids';
import {
  api,
  createPagedEndpoint,
  createPreviewEndpoint,
  createReadEndpoint,
  createSaveEndpoint,
} from './api';

export const {
  useOrdersInfiniteQuery,
  useOrderCountQuery,
  useOrderDetailQuery,
  useCloseOrderMutation,
  useEditOrderNotesMutation,
  useVoidOrderPreviewQuery,
  useVoidOrderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    orders: build.infiniteQuery(createPagedEndpoint(listOrders)),
    orderCount: build.query(createReadEndpoint(countOrders)),
    orderDetail: build.query(createReadEndpoint(readOrderDetail)),
    closeOrder: build.mutation(
      createSaveEndpoint((journal, orderId: string) =>
        continueOrder(journal, { orderId, lines: [] }),
      ),
    ),
    editOrderNotes: build.mutation(createSaveEndpoint(editOrderNotes)),
    voidOrderPreview: build.query(createPreviewEndpoint(voidOrder.preview)),
    voidOrder: build.mutation(createSaveEndpoint(voidOrder)),
  }),
});
