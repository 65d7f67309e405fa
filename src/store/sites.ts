import { listEquipment, listEquipmentUsage, readEquipment } from '../database/equipment';
import { countSites, listRecentSites, listSites, readSite } from '../database/sites';
import { readUsage } from '../database/usage';
import { addEquipment, addSite, editEquipment, editSite } from '../services/sites';
import { api, paging, reading, saving } from './api';

export const {
  useSitesInfiniteQuery,
  useSiteCountQuery,
  useRecentSitesQuery,
  useSiteQuery,
  useSiteEquipmentQuery,
  useLazySiteEquipmentQuery,
  useEquipmentUsageQuery,
  useEquipmentQuery,
  useWorkplaceUsageQuery,
  useAddSiteMutation,
  useEditSiteMutation,
  useAddEquipmentMutation,
  useEditEquipmentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sites: build.infiniteQuery(paging(listSites)),
    siteCount: build.query(reading(countSites)),
    recentSites: build.query(reading(listRecentSites)),
    site: build.query(reading(readSite)),
    siteEquipment: build.query(reading(listEquipment)),
    equipment: build.query(reading(readEquipment)),
    equipmentUsage: build.query(reading(listEquipmentUsage)),
    workplaceUsage: build.query(reading(readUsage)),
    addSite: build.mutation(saving(addSite)),
    editSite: build.mutation(saving(editSite)),
    addEquipment: build.mutation(saving(addEquipment)),
    editEquipment: build.mutation(saving(editEquipment)),
  }),
});
