import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { wholeNumberRule } from '../../components/forms/fieldRules';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { LiveResult } from '../../components/Notice';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { MAX_DELIVERY_LINES } from '../../domain/records';
import { t } from '../../i18n';
import { useGenerateTagsMutation } from '../../store/cylinders';

const USUAL_COUNT = 12;

/** Asks how many, and gives that many generated tags. `others` are the lines that the delivery keeps. */
export function PalletSheet({ others, close }: SheetProps<string[]> & { others: number }) {
  const [generateTags] = useGenerateTagsMutation();
  const countRule = wholeNumberRule(1, MAX_DELIVERY_LINES - others);
  const form = useZodForm(z.object({ count: countRule }), { count: String(USUAL_COUNT) });
  const { control } = form;
  const submission = useSubmit(form, async ({ count }) =>
    close(await generateTags(count).unwrap()),
  );
  const count = countRule.safeParse(useWatch({ control, name: 'count' })).data;
  return (
    <FormSheet
      throwaway
      title={t('intake.pallet.title')}
      submission={submission}
      action={{ icon: 'plus', title: count ? t('intake.pallet.add', { count }) : t('common.add') }}
      onCancel={close}
    >
      <TextField
        figure
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        control={control}
        name="count"
        label={t('intake.pallet.count')}
        hint={t('intake.pallet.hint')}
      />
      {!!count && <LiveResult result={t('intake.pallet.total', { count: others + count })} />}
    </FormSheet>
  );
}
