import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { WhenFields } from '../../components/forms/WhenFields';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { EntryView } from '../../database/entries';
import { actionOf } from '../../domain/ledger/entries';
import { t } from '../../i18n';
import { refusalMessage } from '../../i18n/words';
import { useCorrectEntryMutation, useCorrectionPreviewQuery } from '../../store/entries';
import { useToday } from '../../store/phone';
import { ParticularFields, WeightFields } from './CorrectionFields';
import { correctionSchema, correctionText, type TypedCorrection } from './correctionForm';
import { CylinderOutcome, Obstacle } from './Outcome';

// The reason has no bearing on the outcome, so the preview does not wait for it.
const ANY_REASON = '-';

/** Closes with the id of the entry that replaces the one given. */
export function CorrectionSheet({ entry, close }: SheetProps<string> & { entry: EntryView }) {
  const today = useToday();
  const [correct] = useCorrectEntryMutation();
  const schema = useMemo(() => correctionSchema(entry, today), [entry, today]);
  const form = useZodForm(schema, correctionText(entry));
  const { control } = form;
  const submission = useSubmit(form, async correction => {
    const { entryId } = await correct(correction).unwrap();
    showToast('done', t('entries.correct.done'));
    close(entryId);
  });

  const parsedInput = useWatch({
    control,
    compute: (typed: TypedCorrection) =>
      schema.safeParse({ ...typed, reason: ANY_REASON }).data ?? null,
  });
  const preview = useCorrectionPreviewQuery(parsedInput ?? skipToken);
  const { outcome, refusal } = (parsedInput && preview.data) ?? {};
  // `data` can belong to earlier input. Only a refusal of the current input may disable the save.
  const currentRefusal = preview.currentData?.refusal;
  const previewResult = (
    <>
      {refusal && refusal.code !== 'nothingChanged' && (
        <Obstacle refusal={refusal} onLeave={close} />
      )}
      {outcome && outcome.lb !== entry.lb && (
        <Text variant="note" color="muted">
          {t('entries.correct.amount', { lb: outcome.lb, wasLb: entry.lb })}
        </Text>
      )}
      {outcome && <CylinderOutcome {...outcome} />}
    </>
  );
  // The preview renders directly below the fields that changed.
  const isReweighed =
    (parsedInput?.measure ?? parsedInput?.grossLb ?? parsedInput?.lb) !== undefined;

  return (
    <FormSheet
      title={t('entries.correct.title', { entry: t(`journal.action.${actionOf(entry)}`) })}
      action={{
        icon: 'check',
        title: t('entries.correct.action'),
        unavailable: submission.isDirty
          ? currentRefusal && refusalMessage(currentRefusal)
          : t('refusals.nothingChanged'),
      }}
      submission={submission}
      onCancel={close}
    >
      <WeightFields entry={entry} />
      {isReweighed && previewResult}
      <ParticularFields entry={entry} />
      <WhenFields />
      {!isReweighed && previewResult}
      <TextField
        control={control}
        name="technician"
        label={t('entries.facts.technician')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="reason"
        label={t('entries.reason')}
        hint={t('entries.correct.reasonHint')}
      />
    </FormSheet>
  );
}
