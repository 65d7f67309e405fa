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
import {
  api,
  createLookupEndpoint,
  createPagedEndpoint,
  createReadEndpoint,
  createUntaggedEndpoint,
  createSaveEndpoint,
} from './api';

export const {
  useCylindersInfiniteQuery,
  useCylinderTotalsQuery,
  useCylinderFilterChoicesQuery,
  useCylinderQuery,
  useCylinderUsageInfiniteQuery,
  useFindByTagMutation,
  useTruckNamesQuery,
  useGenerateTagsMutation,
  useTagCylinderMutation,
  useEditCylinderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    cylinders: build.infiniteQuery(createPagedEndpoint(listCylinders)),
    cylinderTotals: build.query(createReadEndpoint(totalCylinders)),
    cylinderFilterChoices: build.query(createReadEndpoint(readFilterChoices)),
    cylinder: build.query(createReadEndpoint(readCylinder)),
    cylinderUsage: build.infiniteQuery(createPagedEndpoint(listCylinderUsage)),
    findByTag: build.mutation(createLookupEndpoint(findByTag)),
    truckNames: build.query(createReadEndpoint(listTruckNames)),
    generateTags: build.mutation(createUntaggedEndpoint(generateTags)),
    tagCylinder: build.mutation(createSaveEndpoint(tagCylinder)),
    editCylinder: build.mutation(createSaveEndpoint(editCylinder)),
  }),
});
