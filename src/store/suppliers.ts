import {
  listOutstanding,
  listSupplierAccounts,
  listSuppliers,
  readSupplierAccount,
} from '../database/suppliers';
import { addSupplier, editSupplier } from '../services/suppliers';
import { api, createPagedEndpoint, createReadEndpoint, createSaveEndpoint } from './api';

export const {
  useSuppliersQuery,
  useSupplierAccountsInfiniteQuery,
  useSupplierAccountQuery,
  useOutstandingInfiniteQuery,
  useAddSupplierMutation,
  useEditSupplierMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    suppliers: build.query(createReadEndpoint(listSuppliers)),
    supplierAccounts: build.infiniteQuery(createPagedEndpoint(listSupplierAccounts)),
    supplierAccount: build.query(createReadEndpoint(readSupplierAccount)),
    outstanding: build.infiniteQuery(createPagedEndpoint(listOutstanding)),
    addSupplier: build.mutation(createSaveEndpoint(addSupplier)),
    editSupplier: build.mutation(createSaveEndpoint(editSupplier)),
  }),
});
