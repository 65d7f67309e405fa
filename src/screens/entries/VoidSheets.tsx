import { z } from 'zod';
import { requiredTextRule } from '../../components/forms/fieldRules';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { actionOf } from '../../domain/ledger/entries';
import type { Entry } from '../../domain/records';
import { t } from '../../i18n';
import { refusalMessage } from '../../i18n/words';
import type { Consequence } from '../../services/voids';
import type { Preview } from '../../store/api';
import { useVoidEntryMutation, useVoidEntryPreviewQuery } from '../../store/entries';
import { useVoidOrderMutation, useVoidOrderPreviewQuery } from '../../store/orders';
import { CylinderOutcome, Obstacle } from './Outcome';

const schema = z.object({ reason: requiredTextRule('address') });

interface VoidSheetProps extends SheetProps<never> {
  words: Record<'title' | 'body' | 'action' | 'done', string>;
  preview: { data?: Preview<Consequence | Consequence[]> };
  save: (reason: string) => Promise<unknown>;
}

function VoidSheet({ words, preview, save, close }: VoidSheetProps) {
  const form = useZodForm(schema, { reason: '' });
  const submission = useSubmit(form, async ({ reason }) => {
    await save(reason);
    showToast('done', words.done);
    close();
  });
  const { outcome = [], refusal } = preview.data ?? {};
  return (
    <FormSheet
      title={words.title}
      action={{
        kind: 'danger',
        icon: 'cancel',
        title: words.action,
        unavailable: refusal && refusalMessage(refusal),
      }}
      submission={submission}
      onCancel={close}
    >
      {refusal ? (
        <Obstacle refusal={refusal} onLeave={close} />
      ) : (
        <>
          <Text color="muted">{words.body}</Text>
          {[outcome].flat().map(consequence => (
            <CylinderOutcome key={consequence.cylinderId} {...consequence} />
          ))}
          <TextField
            control={form.control}
            name="reason"
            label={t('entries.reason')}
            placeholder={t('entries.void.reasonPlaceholder')}
          />
        </>
      )}
    </FormSheet>
  );
}

export function VoidEntrySheet({ entry, close }: SheetProps<never> & { entry: Entry }) {
  const { id } = entry;
  const [voidEntry] = useVoidEntryMutation();
  return (
    <VoidSheet
      words={t('entries.void', {
        returnObjects: true,
        entry: t(`journal.action.${actionOf(entry)}`),
      })}
      preview={useVoidEntryPreviewQuery({ id, reason: '' })}
      save={reason => voidEntry({ id, reason }).unwrap()}
      close={close}
    />
  );
}

export function VoidOrderSheet({ id, close }: SheetProps<never> & { id: string }) {
  const [voidOrder] = useVoidOrderMutation();
  return (
    <VoidSheet
      words={t('orders.void', { returnObjects: true })}
      preview={useVoidOrderPreviewQuery({ id, reason: '' })}
      save={reason => voidOrder({ id, reason }).unwrap()}
      close={close}
    />
  );
}
