import { listGasStock } from '../database/gasStock';
import { listRefrigerants } from '../database/refrigerants';
import { listHoldings, listMonthsOfUse, readGasBalance } from '../database/refrigerantUse';
import { addRefrigerant, editRefrigerant } from '../services/refrigerants';
import { api, reading, saving } from './api';

export const {
  useRefrigerantsQuery,
  useGasStockQuery,
  useHoldingsQuery,
  useMonthsOfUseQuery,
  useGasBalanceQuery,
  useAddRefrigerantMutation,
  useEditRefrigerantMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    refrigerants: build.query(reading(listRefrigerants)),
    gasStock: build.query(reading(listGasStock)),
    holdings: build.query(reading(listHoldings)),
    monthsOfUse: build.query(reading(listMonthsOfUse)),
    gasBalance: build.query(reading(readGasBalance)),
    addRefrigerant: build.mutation(saving(addRefrigerant)),
    editRefrigerant: build.mutation(saving(editRefrigerant)),
  }),
});
