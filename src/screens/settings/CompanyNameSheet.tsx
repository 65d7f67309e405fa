import { z } from 'zod';
import { requiredTextRule } from '../../components/forms/fieldRules';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { t } from '../../i18n';
import { useSetCompanyNameMutation } from '../../store/settings';

const schema = z.object({ name: requiredTextRule('name') });

export function CompanyNameSheet({ name, close }: SheetProps<never> & { name: string }) {
  const [setCompanyName] = useSetCompanyNameMutation();
  const form = useZodForm(schema, { name });
  const submission = useSubmit(form, async values => {
    await setCompanyName(values.name).unwrap();
    close();
  });
  return (
    <FormSheet
      title={t('settings.company.title')}
      action={{ icon: 'check', title: t('common.save') }}
      submission={submission}
      onCancel={close}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('settings.company.name')}
        hint={t('settings.company.nameHint')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => void submission.submit()}
      />
    </FormSheet>
  );
}
