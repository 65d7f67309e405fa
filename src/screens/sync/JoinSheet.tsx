import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { requiredTextRule } from '../../components/forms/fieldRules';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { showToast } from '../../components/toast';
import {
  formatSyncCode,
  hostOf,
  readInvitation,
  readServerAddress,
  readSyncCode,
} from '../../domain/syncCode';
import { usePlatform } from '../../hooks/usePlatform';
import { t } from '../../i18n';
import { useJoinCompanyMutation, useSyncStatus } from '../../store/sync';
import { useScanCode } from '../scan/ScanSheet';

const schema = z.object({
  code: requiredTextRule('name')
    .transform(readSyncCode)
    .pipe(z.string(t('sync.join.notACode'))),
  address: requiredTextRule('address').transform((typed, context) => {
    const read = readServerAddress(typed);
    if ('address' in read) return read.address;
    context.addIssue({ code: 'custom', message: t(`sync.join.${read.problem}`) });
    return z.NEVER;
  }),
});

/** Takes a first code, a rotated one or another company's, typed or scanned. */
export function JoinSheet({ close }: SheetProps<never>) {
  const { serverAddress } = usePlatform().sync;
  const usualAddress = useSyncStatus().address ?? serverAddress ?? '';
  const [wantsAddress, setWantsAddress] = useState('problem' in readServerAddress(usualAddress));
  const [join] = useJoinCompanyMutation();
  const confirm = useConfirm();
  const scanCode = useScanCode();
  const form = useZodForm(schema, { code: '', address: usualAddress });

  const submission = useSubmit(form, async invitation => {
    const { companyName: company, question } = await join(invitation).unwrap();
    if (question) {
      const isAgreed = await confirm({
        title: t(`sync.join.${question}.title`),
        body: t(`sync.join.${question}.body`, { company, host: hostOf(invitation.address) }),
        confirm: t(`sync.join.${question}.confirm`),
        danger: question === 'switchCompany',
      });
      if (!isAgreed) return close();
      await join({ ...invitation, agreedTo: question }).unwrap();
    }
    showToast('done', t('sync.join.joined', { company }));
    close();
  });
  const submit = () => void submission.submit();

  async function scan() {
    const text = await scanCode({
      title: t('sync.join.scan'),
      aim: t('sync.join.aim'),
      cameraOnly: true,
      review: seen =>
        Promise.resolve(
          readInvitation(seen)
            ? undefined
            : { tone: 'warning', text: t('sync.join.notAnInvitation') },
        ),
    });
    if (fillFrom(text ?? '')) submit();
  }

  /** Takes what a QR code holds, whether it was scanned or pasted. */
  function fillFrom(text: string): boolean {
    const invitation = readInvitation(text);
    if (!invitation) return false;
    const address = invitation.address || form.getValues('address');
    form.setValue('code', formatSyncCode(invitation.code));
    form.setValue('address', address);
    if (address !== usualAddress) setWantsAddress(true);
    return true;
  }

  return (
    <FormSheet
      title={t('sync.join.title')}
      action={{ title: t('sync.join.submit') }}
      submission={submission}
      onCancel={close}
    >
      <Button kind="secondary" icon="qrcode-scan" title={t('sync.join.scan')} onPress={scan} />
      <TextField
        control={form.control}
        name="code"
        label={t('sync.join.code')}
        hint={t('sync.join.codeHint')}
        onChangeText={fillFrom}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {wantsAddress ? (
        <TextField
          control={form.control}
          name="address"
          label={t('sync.join.address')}
          hint={t('sync.join.addressHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      ) : (
        <TextButton title={t('sync.join.otherServer')} onPress={() => setWantsAddress(true)} />
      )}
    </FormSheet>
  );
}
