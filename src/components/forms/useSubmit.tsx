import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, type FieldPath, type FieldValues } from 'react-hook-form';
import { refusalMessage } from '../../i18n/words';
import type { Refusal } from '../../services/refusal';
import { useAttempt } from '../gates/useAttempt';
import { FailedSavesContext } from './Field';
import { isFieldShown } from './useField';
import type { Form } from './useZodForm';

/** A form's save, as its frame needs it. */
export interface Submission {
  submit: () => Promise<void>;
  isSaving: boolean;
  isDirty: boolean;
  /** Returns true once the save has succeeded, without waiting for a render. */
  hasSaved: () => boolean;
  /** Gives the fields inside their form, and scrolls to the first error when a save fails. */
  provide: (fields: ReactNode) => ReactNode;
  /** The last refusal, until something is changed: for offering the way out. */
  refusal: Refusal | null;
  /** A refusal that no field on screen is showing. */
  problem: string | null;
}

/**
 * Validates `form`, then runs `save`, which awaits a mutation's `unwrap()`. Prompts for the
 * technician's name or the PIN when needed, sets a refusal as its field's error, and ignores
 * repeated submits. A `FormScreen` blocks navigation during `save`, so it navigates in `onSaved`.
 */
export function useSubmit<Typed extends FieldValues, Values, Result>(
  form: Form<Typed, Values>,
  save: (values: Values) => Promise<Result>,
  onSaved?: (values: Values, result: Result) => void,
): Submission {
  const attempt = useAttempt();
  const busy = useRef(false);
  const isSaved = useRef(false);
  const [isSaving, setSaving] = useState(false);
  const [failedSaves, setFailedSaves] = useState(0);
  const [refused, setRefused] = useState<{ refusal: Refusal; problem: string | null } | null>(null);
  const { subscribe, clearErrors } = form;
  useEffect(() => {
    if (!refused) return;
    const { field } = refused.refusal;
    return subscribe({
      formState: { values: true },
      callback({ name }) {
        if (!name) return;
        setRefused(null);
        // A change to any field may be the cure, such as another date for a weight.
        if (field) clearErrors(field as FieldPath<Typed>);
      },
    });
  }, [refused, subscribe, clearErrors]);

  function show(refusal: Refusal) {
    const { field = '' } = refusal;
    const message = refusalMessage(refusal);
    const hasPlace = isFieldShown(form.control, field);
    if (hasPlace) form.setError(field as FieldPath<Typed>, { message });
    setRefused({ refusal, problem: hasPlace ? null : message });
  }

  async function submit() {
    if (busy.current) return;
    busy.current = true;
    setSaving(true);
    setRefused(null);
    await form.handleSubmit(async values => {
      const outcome = await attempt(async () => {
        const result = await save(values);
        isSaved.current = true;
        onSaved?.(values, result);
      });
      if (outcome.refusal) show(outcome.refusal);
    })();
    if (isSaved.current) return;
    busy.current = false;
    setSaving(false);
    setFailedSaves(count => count + 1);
  }

  return {
    submit,
    isSaving,
    isDirty: form.formState.isDirty,
    hasSaved: () => isSaved.current,
    provide: fields => (
      <FormProvider {...form}>
        <FailedSavesContext value={failedSaves}>{fields}</FailedSavesContext>
      </FormProvider>
    ),
    refusal: refused?.refusal ?? null,
    problem: refused?.problem ?? null,
  };
}
