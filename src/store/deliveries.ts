import { receiveStock } from '../services/deliveries';
import { api, saving } from './api';

export const { useReceiveStockMutation } = api.injectEndpoints({
  endpoints: build => ({ receiveStock: build.mutation(saving(receiveStock)) }),
});
