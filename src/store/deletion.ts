import { deleteRecord, restoreRecord } from '../services/deletion';
import { api, createJournalEndpoint, createSaveEndpoint } from './api';

export const { useDeletionPreviewQuery, useDeleteRecordMutation, useRestoreRecordMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      deletionPreview: build.query(createJournalEndpoint(deleteRecord.preview)),
      deleteRecord: build.mutation(createSaveEndpoint(deleteRecord)),
      restoreRecord: build.mutation(createSaveEndpoint(restoreRecord)),
    }),
  });
