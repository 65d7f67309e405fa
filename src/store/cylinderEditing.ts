import { readEditableCylinder } from '../database/editableCylinder';
import { editCylinder } from '../services/cylinders';
import { api, createJournalEndpoint, createReadEndpoint } from './api';

export const { useEditableCylinderQuery, useCylinderEditPreviewQuery } = api.injectEndpoints({
  endpoints: build => ({
    editableCylinder: build.query(createReadEndpoint(readEditableCylinder)),
    cylinderEditPreview: build.query(createJournalEndpoint(editCylinder.preview)),
  }),
});
