import { listEquipment, readEquipment } from '../database/equipment';
import { listRecentSites, listSites, readSite } from '../database/sites';
import { addEquipment, addSite, editEquipment, editSite } from '../services/sites';
import { api, paging, reading, saving } from './api';

export const {
  useSitesInfiniteQuery,
  useRecentSitesQuery,
  useSiteQuery,
  useSiteEquipmentQuery,
  useLazySiteEquipmentQuery,
  useEquipmentQuery,
  useAddSiteMutation,
  useEditSiteMutation,
  useAddEquipmentMutation,
  useEditEquipmentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sites: build.infiniteQuery(paging(listSites)),
    recentSites: build.query(reading(listRecentSites)),
    site: build.query(reading(readSite)),
    siteEquipment: build.query(reading(listEquipment)),
    equipment: build.query(reading(readEquipment)),
    addSite: build.mutation(saving(addSite)),
    editSite: build.mutation(saving(editSite)),
    addEquipment: build.mutation(saving(addEquipment)),
    editEquipment: build.mutation(saving(editEquipment)),
  }),
});
