import { readEditableCylinder } from '../database/editableCylinder';
import { editCylinder } from '../services/cylinders';
import { api, asking, reading } from './api';

export const { useEditableCylinderQuery, useCylinderEditPreviewQuery } = api.injectEndpoints({
  endpoints: build => ({
    // The form starts from the first answer that it gets, which must not be a kept one.
    editableCylinder: build.query({ ...reading(readEditableCylinder), keepUnusedDataFor: 0 }),
    cylinderEditPreview: build.query(asking(editCylinder.preview)),
  }),
});
