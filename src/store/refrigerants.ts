import { readBalances, readStock } from '../database/balances';
import { listRefrigerants } from '../database/refrigerants';
import { addRefrigerant, editRefrigerant } from '../services/refrigerants';
import { api, reading, saving } from './api';

export const {
  useRefrigerantsQuery,
  useStockQuery,
  useBalancesQuery,
  useAddRefrigerantMutation,
  useEditRefrigerantMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    refrigerants: build.query(reading(listRefrigerants)),
    stock: build.query(reading(readStock)),
    balances: build.query(reading(readBalances)),
    addRefrigerant: build.mutation(saving(addRefrigerant)),
    editRefrigerant: build.mutation(saving(editRefrigerant)),
  }),
});
