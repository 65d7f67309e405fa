import { z } from 'zod';
import { requiredTextRule, textRule, wholeNumberRule } from '../../components/forms/fieldRules';
import { RecordSheet, useRecordSubmit } from '../../components/forms/RecordSheet';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { MAX_RENTAL_DAYS, type Supplier } from '../../domain/records';
import { t } from '../../i18n';
import { useAddSupplierMutation, useEditSupplierMutation } from '../../store/suppliers';

const USUAL_RENTAL_DAYS = 30;

const schema = z.object({
  name: requiredTextRule('name'),
  returnLocation: textRule('address'),
  rentalDays: wholeNumberRule(1, MAX_RENTAL_DAYS),
});

/** Adds a supplier, or edits the one given. */
export function SupplierSheet({ supplier, close }: SheetProps<Supplier> & { supplier?: Supplier }) {
  const [add] = useAddSupplierMutation();
  const [edit] = useEditSupplierMutation();
  const form = useZodForm(schema, {
    name: supplier?.name ?? '',
    returnLocation: supplier?.returnLocation ?? '',
    rentalDays: String(supplier?.rentalDays ?? USUAL_RENTAL_DAYS),
  });
  const { control } = form;
  const submission = useRecordSubmit(form, {
    record: supplier,
    add,
    edit,
    close,
    nameOf: saved => saved.name,
  });
  return (
    <RecordSheet kind="supplier" isEdit={!!supplier} submission={submission} onCancel={close}>
      <TextField
        control={control}
        name="name"
        label={t('pickers.supplier.name')}
        autoFocus={!supplier}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="returnLocation"
        label={t('pickers.supplier.returnLocation')}
        hint={t('pickers.supplier.returnLocationHint')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="rentalDays"
        label={t('pickers.supplier.rentalDays')}
        hint={t('pickers.supplier.rentalDaysHint')}
        after={t('pickers.supplier.days')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </RecordSheet>
  );
}
