import {
  listPurchaseLines,
  listPurchases,
  readPurchase,
  totalPurchases,
} from '../database/purchases';
import { receiveStock } from '../services/deliveries';
import { api, paging, reading, saving } from './api';

export const {
  usePurchasesInfiniteQuery,
  usePurchaseTotalsQuery,
  usePurchaseQuery,
  usePurchaseLinesInfiniteQuery,
  useReceiveStockMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    purchases: build.infiniteQuery(paging(listPurchases)),
    purchaseTotals: build.query(reading(totalPurchases)),
    purchase: build.query(reading(readPurchase)),
    purchaseLines: build.infiniteQuery(paging(listPurchaseLines)),
    receiveStock: build.mutation(saving(receiveStock)),
  }),
});
