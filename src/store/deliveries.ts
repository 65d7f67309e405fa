import {
  listPurchaseLines,
  listPurchases,
  readPurchase,
  totalPurchases,
} from '../database/purchases';
import { receiveStock } from '../services/deliveries';
import { api, createPagedEndpoint, createReadEndpoint, createSaveEndpoint } from './api';

export const {
  usePurchasesInfiniteQuery,
  usePurchaseTotalsQuery,
  usePurchaseQuery,
  usePurchaseLinesInfiniteQuery,
  useReceiveStockMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    purchases: build.infiniteQuery(createPagedEndpoint(listPurchases)),
    purchaseTotals: build.query(createReadEndpoint(totalPurchases)),
    purchase: build.query(createReadEndpoint(readPurchase)),
    purchaseLines: build.infiniteQuery(createPagedEndpoint(listPurchaseLines)),
    receiveStock: build.mutation(createSaveEndpoint(receiveStock)),
  }),
});
