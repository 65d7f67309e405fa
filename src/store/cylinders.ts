import {
  findByTag,
  listCylinders,
  listTruckNames,
  readCylinder,
  totalCylinders,
} from '../database/cylinders';
import { editCylinder, tagCylinder } from '../services/cylinders';
import { generateTags } from '../services/tags';
import { api, paging, reading, running, saving } from './api';

export const {
  useCylindersInfiniteQuery,
  useCylinderTotalsQuery,
  useCylinderQuery,
  useLazyCylindersByTagQuery,
  useTruckNamesQuery,
  useGenerateTagsMutation,
  useTagCylinderMutation,
  useEditCylinderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    cylinders: build.infiniteQuery(paging(listCylinders)),
    cylinderTotals: build.query(reading(totalCylinders)),
    cylinder: build.query(reading(readCylinder)),
    cylindersByTag: build.query(reading(findByTag)),
    truckNames: build.query(reading(listTruckNames)),
    generateTags: build.mutation(running(generateTags)),
    tagCylinder: build.mutation(saving(tagCylinder)),
    editCylinder: build.mutation(saving(editCylinder)),
  }),
});
