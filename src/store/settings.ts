import { readSetting } from '../database/settings';
import { setCompanyName } from '../services/settings';
import { api, createReadEndpoint, createSaveEndpoint } from './api';

export const { useCompanyNameQuery, useSetCompanyNameMutation } = api.injectEndpoints({
  endpoints: build => ({
    companyName: build.query(createReadEndpoint(db => readSetting(db, 'companyName'))),
    setCompanyName: build.mutation(createSaveEndpoint(setCompanyName)),
  }),
});
