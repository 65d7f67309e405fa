import { listEquipment, listEquipmentUsage, readEquipment } from '../database/equipment';
import {
  countSites,
  listRecentSites,
  listSiteRecords,
  listSites,
  readSite,
} from '../database/sites';
import { readUsage } from '../database/usage';
import { addEquipment, addSite, editEquipment, editSite } from '../services/sites';
import {
  api,
  createLookupEndpoint,
  createPagedEndpoint,
  createReadEndpoint,
  createSaveEndpoint,
} from './api';

export const {
  useSitesInfiniteQuery,
  useSiteRecordsInfiniteQuery,
  useSiteCountQuery,
  useRecentSitesQuery,
  useSiteQuery,
  useSiteEquipmentQuery,
  useListEquipmentMutation,
  useEquipmentUsageQuery,
  useEquipmentQuery,
  useWorkplaceUsageQuery,
  useAddSiteMutation,
  useEditSiteMutation,
  useAddEquipmentMutation,
  useEditEquipmentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sites: build.infiniteQuery(createPagedEndpoint(listSites)),
    siteRecords: build.infiniteQuery(createPagedEndpoint(listSiteRecords)),
    siteCount: build.query(createReadEndpoint(countSites)),
    recentSites: build.query(createReadEndpoint(listRecentSites)),
    site: build.query(createReadEndpoint(readSite)),
    siteEquipment: build.query(createReadEndpoint(listEquipment)),
    listEquipment: build.mutation(createLookupEndpoint(listEquipment)),
    equipment: build.query(createReadEndpoint(readEquipment)),
    equipmentUsage: build.query(createReadEndpoint(listEquipmentUsage)),
    workplaceUsage: build.query(createReadEndpoint(readUsage)),
    addSite: build.mutation(createSaveEndpoint(addSite)),
    editSite: build.mutation(createSaveEndpoint(editSite)),
    addEquipment: build.mutation(createSaveEndpoint(addEquipment)),
    editEquipment: build.mutation(createSaveEndpoint(editEquipment)),
  }),
});
