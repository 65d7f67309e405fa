import { z } from 'zod';
import { textRule } from '../../components/forms/fieldRules';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { showToast } from '../../components/toast';
import type { ServiceOrder } from '../../domain/records';
import { t } from '../../i18n';
import { useEditOrderNotesMutation } from '../../store/orders';

const schema = z.object({ notes: textRule('notes') });

export const notesAction = ({ notes }: ServiceOrder) =>
  t(notes ? 'orders.notes.edit' : 'orders.notes.add');

export function NotesSheet({ order, close }: SheetProps<never> & { order: ServiceOrder }) {
  const [edit] = useEditOrderNotesMutation();
  const label = t('orders.notes.label');
  const form = useZodForm(schema, { notes: order.notes });
  const submission = useSubmit(form, async ({ notes }) => {
    if (notes !== order.notes) await edit({ id: order.id, notes }).unwrap();
    showToast('done', t('common.saved', { name: label }));
    close();
  });
  return (
    <FormSheet
      title={notesAction(order)}
      action={{ icon: 'check', title: t('common.saveChanges') }}
      submission={submission}
      onCancel={close}
    >
      <TextField multiline autoFocus control={form.control} name="notes" label={label} />
    </FormSheet>
  );
}
