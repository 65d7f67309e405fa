import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { weightRule } from '../../../components/forms/fieldRules';
import { SwitchField } from '../../../components/forms/SwitchField';
import { UnitsSwitch, WeightField } from '../../../components/forms/WeightField';
import { LiveResult, Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { weightAlertOf } from '../../../domain/ledger/fold';
import { t } from '../../../i18n';
import { ActionSheet, type ActionProps } from './ActionSheet';

const rules = z.object({ grossLb: weightRule, confirmHigh: z.boolean() });

export function WeighSheet(props: ActionProps) {
  const { cylinder } = props;
  return (
    <ActionSheet
      {...props}
      action="weigh"
      rules={rules}
      start={{ grossLb: '', confirmHigh: false }}
      describe={({ unaccountedLb, state }, { grossLb }) => {
        const verdict = unaccountedLb === 0 ? 'matches' : unaccountedLb < 0 ? 'less' : 'more';
        return (
          <>
            <LiveResult
              tone={verdict === 'matches' ? 'success' : 'warning'}
              result={t(`cylinders.actions.weigh.${verdict}`, { gapLb: Math.abs(unaccountedLb) })}
              detail={t('cylinders.actions.weigh.net', { netLb: grossLb - cylinder.tareLb })}
            />
            {weightAlertOf(cylinder, state) === 'overfilled' && (
              <Notice
                tone="danger"
                text={t('cylinders.actions.weigh.overfilled', { limitLb: state.limitLb })}
              />
            )}
          </>
        );
      }}
    >
      {({ control, getValues, setValue }, refusal) => (
        <>
          <View style={styles.bookLine}>
            <Text variant="note" color="muted" style={styles.book}>
              {t('cylinders.actions.weigh.book', { grossLb: cylinder.grossLb })}
            </Text>
            <View style={styles.units}>
              <UnitsSwitch />
            </View>
          </View>
          <WeightField
            control={control}
            name="grossLb"
            label={t('cylinders.actions.weigh.reading')}
            autoFocus
            // A confirmation is for the reading that it was given to.
            onChangeText={() => setValue('confirmHigh', false)}
          />
          {(refusal?.code === 'readingTooHigh' || getValues('confirmHigh')) && (
            <SwitchField
              control={control}
              name="confirmHigh"
              label={t('cylinders.actions.weigh.confirmHigh')}
              hint={t('cylinders.actions.weigh.confirmHighHint')}
            />
          )}
        </>
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  bookLine: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: -8 },
  book: { flex: 1 },
  units: { minWidth: 116 },
});
