import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import { isPin } from '../../domain/pin';
import { t } from '../../i18n';
import { useSetPinMutation } from '../../store/manager';
import { FormSheet } from '../forms/FormSheet';
import { useSubmit } from '../forms/useSubmit';
import { useZodForm } from '../forms/useZodForm';
import type { SheetProps } from '../sheets/SheetHost';
import { Text } from '../Text';
import { PinField } from './PinField';

const schema = z
  .object({
    pin: z.string().trim().refine(isPin, t('refusals.notAPin')),
    repeat: z.string().trim(),
  })
  .refine(({ pin, repeat }) => pin === repeat, {
    path: ['repeat'],
    error: t('gates.newPin.mismatch'),
  });

export function NewPinSheet({ changing, close }: SheetProps<true> & { changing?: boolean }) {
  const [setPin] = useSetPinMutation();
  const repeatInput = useRef<TextInput>(null);
  const form = useZodForm(schema, { pin: '', repeat: '' });
  const submission = useSubmit(form, async ({ pin }) => {
    await setPin(pin).unwrap();
    close(true);
  });
  return (
    <FormSheet
      throwaway
      title={t(changing ? 'gates.newPin.changeTitle' : 'gates.newPin.createTitle')}
      action={{ title: t('gates.newPin.submit'), icon: 'lock-outline' }}
      submission={submission}
      onCancel={close}
    >
      <Text color="muted">{t('gates.newPin.body')}</Text>
      <PinField
        control={form.control}
        name="pin"
        label={t('gates.newPin.label')}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => repeatInput.current?.focus()}
      />
      <PinField
        ref={repeatInput}
        control={form.control}
        name="repeat"
        label={t('gates.newPin.repeat')}
        onSubmitEditing={() => void submission.submit()}
      />
    </FormSheet>
  );
}
