import { useEffect } from 'react';
import { z } from 'zod';
import { t } from '../../i18n';
import { useManagerStatusQuery, useUnlockManagerMutation } from '../../store/manager';
import { FormSheet } from '../forms/FormSheet';
import { useSubmit } from '../forms/useSubmit';
import { useZodForm } from '../forms/useZodForm';
import { Notice } from '../Notice';
import type { SheetProps } from '../sheets/SheetHost';
import { Text } from '../Text';
import { PinField } from './PinField';

const schema = z.object({ pin: z.string().trim().min(1, t('input.problems.blank')) });

function waitMessage(waitMs: number): string | null {
  const seconds = Math.ceil(waitMs / 1000);
  if (seconds === 0) return null;
  return seconds > 60
    ? t('gates.unlock.waitMinutes', { count: Math.ceil(seconds / 60) })
    : t('gates.unlock.waitSeconds', { count: seconds });
}

export function UnlockSheet({ close }: SheetProps<true>) {
  const [unlock] = useUnlockManagerMutation();
  const wait = waitMessage(
    useManagerStatusQuery(undefined, { pollingInterval: 1000 }).data?.waitMs ?? 0,
  );
  const form = useZodForm(schema, { pin: '' });
  const submission = useSubmit(form, async ({ pin }) => {
    // A wrong PIN is typed afresh.
    await unlock(pin)
      .unwrap()
      .finally(() => form.resetField('pin'));
    close(true);
  });
  const isWaiting = wait !== null;
  const { reset } = form;
  useEffect(() => reset(), [isWaiting, reset]);

  return (
    <FormSheet
      throwaway
      title={t('gates.unlock.title')}
      action={{
        title: t('gates.unlock.submit'),
        icon: 'lock-open-variant-outline',
        unavailable: wait,
      }}
      submission={isWaiting ? { ...submission, problem: null } : submission}
      onCancel={close}
    >
      <Text color="muted">{t('gates.unlock.body')}</Text>
      {isWaiting ? (
        <Notice tone="danger" text={wait} />
      ) : (
        <PinField
          control={form.control}
          name="pin"
          label={t('gates.unlock.label')}
          autoFocus
          onSubmitEditing={() => void submission.submit()}
        />
      )}
    </FormSheet>
  );
}
