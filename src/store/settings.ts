import { readSetting } from '../database/settings';
import { setCompanyName } from '../services/settings';
import { api, reading, saving } from './api';

export const { useCompanyNameQuery, useSetCompanyNameMutation } = api.injectEndpoints({
  endpoints: build => ({
    companyName: build.query(reading(db => readSetting(db, 'companyName'))),
    setCompanyName: build.mutation(saving(setCompanyName)),
  }),
});
