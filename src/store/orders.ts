import { countOrders, listOrders, readOrderDetail } from '../database/orders';
import { continueOrder, editOrderNotes } from '../services/orders';
import { voidOrder } from '../services/voids';
import { api, paging, createPreviewEndpoint, reading, saving } from './api';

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
    orders: build.infiniteQuery(paging(listOrders)),
    orderCount: build.query(reading(countOrders)),
    orderDetail: build.query(reading(readOrderDetail)),
    closeOrder: build.mutation(
      saving((journal, orderId: string) => continueOrder(journal, { orderId, lines: [] })),
    ),
    editOrderNotes: build.mutation(saving(editOrderNotes)),
    voidOrderPreview: build.query(createPreviewEndpoint(voidOrder.preview)),
    voidOrder: build.mutation(saving(voidOrder)),
  }),
});
