import { listSuppliers } from '../database/suppliers';
import { addSupplier, editSupplier } from '../services/suppliers';
import { api, reading, saving } from './api';

export const { useSuppliersQuery, useAddSupplierMutation, useEditSupplierMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      suppliers: build.query(reading(listSuppliers)),
      addSupplier: build.mutation(saving(addSupplier)),
      editSupplier: build.mutation(saving(editSupplier)),
    }),
  });
