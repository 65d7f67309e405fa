import { z } from 'zod';
import { t } from '../../i18n';
import { usePreferences, useSavePreferencesMutation } from '../../store/phone';
import { requiredTextRule } from '../forms/fieldRules';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useSubmit } from '../forms/useSubmit';
import { useZodForm } from '../forms/useZodForm';
import type { SheetProps } from '../sheets/SheetHost';
import { Text } from '../Text';

const schema = z.object({ technician: requiredTextRule('name') });

/** Asked in place before a phone's first save, or opened from Settings to change the name. */
export function TechnicianSheet({ changing, close }: SheetProps<true> & { changing?: boolean }) {
  const [savePreferences] = useSavePreferencesMutation();
  const form = useZodForm(schema, { technician: usePreferences().technician });
  const submission = useSubmit(form, async values => {
    await savePreferences(values).unwrap();
    close(true);
  });
  return (
    <FormSheet
      title={t(changing ? 'gates.technician.changeTitle' : 'gates.technician.title')}
      action={{ title: t(changing ? 'common.save' : 'gates.technician.submit') }}
      submission={submission}
      onCancel={close}
    >
      <Text color="muted">{t('gates.technician.body')}</Text>
      <TextField
        control={form.control}
        name="technician"
        label={t('gates.technician.label')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void submission.submit()}
      />
    </FormSheet>
  );
}
