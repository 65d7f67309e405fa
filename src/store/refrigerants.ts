import { listGasStock } from '../database/gasStock';
import { listRefrigerants } from '../database/refrigerants';
import { listHoldings, listMonthsOfUse, readGasBalance } from '../database/refrigerantUse';
import { addRefrigerant, editRefrigerant } from '../services/refrigerants';
import { api, createReadEndpoint, createSaveEndpoint } from './api';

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
    refrigerants: build.query(createReadEndpoint(listRefrigerants)),
    gasStock: build.query(createReadEndpoint(listGasStock)),
    holdings: build.query(createReadEndpoint(listHoldings)),
    monthsOfUse: build.query(createReadEndpoint(listMonthsOfUse)),
    gasBalance: build.query(createReadEndpoint(readGasBalance)),
    addRefrigerant: build.mutation(createSaveEndpoint(addRefrigerant)),
    editRefrigerant: build.mutation(createSaveEndpoint(editRefrigerant)),
  }),
});
