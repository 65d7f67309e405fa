import { deleteRecord, restoreRecord } from '../services/deletion';
import { api, asking, saving } from './api';

export const { useDeletionPreviewQuery, useDeleteRecordMutation, useRestoreRecordMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      deletionPreview: build.query(asking(deleteRecord.preview)),
      deleteRecord: build.mutation(saving(deleteRecord)),
      restoreRecord: build.mutation(saving(restoreRecord)),
    }),
  });
