import {
  listOutstanding,
  listSupplierAccounts,
  listSuppliers,
  readSupplierAccount,
} from '../database/suppliers';
import { addSupplier, editSupplier } from '../services/suppliers';
import { api, paging, reading, saving } from './api';

export const {
  useSuppliersQuery,
  useSupplierAccountsInfiniteQuery,
  useSupplierAccountQuery,
  useOutstandingInfiniteQuery,
  useAddSupplierMutation,
  useEditSupplierMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    suppliers: build.query(reading(listSuppliers)),
    supplierAccounts: build.infiniteQuery(paging(listSupplierAccounts)),
    supplierAccount: build.query(reading(readSupplierAccount)),
    outstanding: build.infiniteQuery(paging(listOutstanding)),
    addSupplier: build.mutation(saving(addSupplier)),
    editSupplier: build.mutation(saving(editSupplier)),
  }),
});
