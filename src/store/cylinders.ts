import { readFilterChoices } from '../database/cylinderChoices';
import {
  findByTag,
  listCylinders,
  listTruckNames,
  readCylinder,
  totalCylinders,
} from '../database/cylinders';
import { listCylinderUsage } from '../database/cylinderUsage';
import { editCylinder, tagCylinder } from '../services/cylinders';
import { generateTags } from '../services/tags';
import { api, paging, reading, running, saving } from './api';

export const {
  useCylindersInfiniteQuery,
  useCylinderTotalsQuery,
  useCylinderFilterChoicesQuery,
  useCylinderQuery,
  useCylinderUsageInfiniteQuery,
  useLazyCylindersByTagQuery,
  useTruckNamesQuery,
  useGenerateTagsMutation,
  useTagCylinderMutation,
  useEditCylinderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    cylinders: build.infiniteQuery(paging(listCylinders)),
    cylinderTotals: build.query(reading(totalCylinders)),
    cylinderFilterChoices: build.query(reading(readFilterChoices)),
    cylinder: build.query(reading(readCylinder)),
    cylinderUsage: build.infiniteQuery(paging(listCylinderUsage)),
    cylindersByTag: build.query(reading(findByTag)),
    truckNames: build.query(reading(listTruckNames)),
    generateTags: build.mutation(running(generateTags)),
    tagCylinder: build.mutation(saving(tagCylinder)),
    editCylinder: build.mutation(saving(editCylinder)),
  }),
});
