import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import { showToast } from '../toast';
import { FormSheet } from './FormSheet';
import { useSubmit, type Submission } from './useSubmit';
import { changedValues, type Form } from './useZodForm';

type Mutation<Input, Result> = (input: Input) => { unwrap: () => Promise<Result> };

interface RecordSaving<Values, Saved> {
  /** The record being edited, or none for a new one. */
  record: Saved | undefined;
  add: Mutation<NoInfer<Values>, Saved>;
  edit: Mutation<NoInfer<Partial<Values>> & { id: string }, unknown>;
  nameOf: (saved: Saved) => string;
  close: (saved: Saved) => void;
}

/** The save of a sheet that both adds and edits one kind of record. */
export function useRecordSubmit<
  Typed extends FieldValues,
  Values extends object,
  Saved extends { id: string },
>(
  form: Form<Typed, Values>,
  { record, add, edit, nameOf, close }: RecordSaving<Values, Saved>,
): Submission {
  return useSubmit(form, async values => {
    if (record) await edit({ ...changedValues(record, values), id: record.id }).unwrap();
    const saved = record ? { ...record, ...values } : await add(values).unwrap();
    showToast('done', t('common.saved', { name: nameOf(saved) }));
    close(saved);
  });
}

interface RecordSheetProps {
  kind: 'site' | 'equipment' | 'supplier' | 'refrigerant';
  isEdit: boolean;
  submission: Submission;
  onCancel: () => void;
  children: ReactNode;
}

export function RecordSheet({ kind, isEdit, ...sheet }: RecordSheetProps) {
  return (
    <FormSheet
      {...sheet}
      title={t(isEdit ? `pickers.${kind}.edit` : `pickers.${kind}.add`)}
      action={{ icon: 'check', title: t(isEdit ? 'common.saveChanges' : `pickers.${kind}.save`) }}
    />
  );
}
