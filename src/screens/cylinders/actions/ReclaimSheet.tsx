import { z } from 'zod';
import { Chip, ChipBar } from '../../../components/buttons/Chip';
import {
  optionalRule,
  requiredTextRule,
  textRule,
  weightRule,
} from '../../../components/forms/fieldRules';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { TextField } from '../../../components/forms/TextField';
import { WeightField, WeightPair } from '../../../components/forms/WeightField';
import { Stack } from '../../../components/layout';
import { LiveResult } from '../../../components/Notice';
import { RECLAIM_OUTCOMES } from '../../../domain/records';
import { nameKey } from '../../../domain/text';
import { t } from '../../../i18n';
import { useRecipientsQuery } from '../../../store/cylinderActions';
import { ActionSheet, type ActionProps } from './ActionSheet';

export function ReclaimSheet(props: ActionProps) {
  const recipients = useRecipientsQuery().data ?? [];
  // One spelling for each recipient, so that the compliance report reads as one company.
  const asKnown = (typed: string) =>
    recipients.find(name => nameKey(name) === nameKey(typed)) ?? typed;
  const rules = z.object({
    recipient: requiredTextRule('name').overwrite(asKnown),
    outcome: z.enum(RECLAIM_OUTCOMES),
    reference: optionalRule(textRule('name')),
    lb: optionalRule(weightRule),
  });

  return (
    <ActionSheet
      {...props}
      action="reclaim"
      rules={rules}
      start={{ recipient: '', outcome: 'reclaimed', reference: '', lb: '' }}
      describe={({ movedLb: lb, unaccountedLb }, { outcome }) => (
        <LiveResult
          tone={unaccountedLb === 0 ? 'info' : 'warning'}
          result={t(`cylinders.actions.reclaim.${outcome}`, { lb })}
        />
      )}
    >
      {({ control, getValues, setValue }) => (
        <>
          <Stack tight>
            <TextField
              control={control}
              name="recipient"
              label={t('cylinders.actions.reclaim.recipient')}
              placeholder={t('cylinders.actions.reclaim.recipientPlaceholder')}
              autoCapitalize="words"
            />
            {recipients.length > 0 && (
              <ChipBar>
                {recipients.map(name => (
                  <Chip
                    key={name}
                    title={name}
                    selected={name === asKnown(getValues('recipient'))}
                    onPress={() =>
                      setValue('recipient', name, { shouldDirty: true, shouldValidate: true })
                    }
                  />
                ))}
              </ChipBar>
            )}
          </Stack>
          <SegmentedField
            control={control}
            name="outcome"
            label={t('cylinders.actions.reclaim.outcome')}
            options={RECLAIM_OUTCOMES.map(value => ({
              value,
              label: t(`journal.outcome.${value}`),
            }))}
          />
          <WeightPair>
            <TextField
              optional
              control={control}
              name="reference"
              label={t('cylinders.actions.reclaim.reference')}
              placeholder={t('cylinders.actions.reclaim.referencePlaceholder')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <WeightField
              optional
              control={control}
              name="lb"
              label={t('cylinders.actions.reclaim.lb')}
              hint={t('cylinders.actions.reclaim.lbHint')}
            />
          </WeightPair>
        </>
      )}
    </ActionSheet>
  );
}
