import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Segmented } from '../../components/buttons/Segmented';
import { useRevealOnFailedSave } from '../../components/forms/Field';
import { figureText } from '../../components/forms/fieldRules';
import { UnitsSwitch, WeightField, WeightPair } from '../../components/forms/WeightField';
import { t } from '../../i18n';
import type { LineText, OrderText } from '../../services/orderDraft';
import { useSavePreferencesMutation } from '../../store/phone';
import type { LineProps } from './useLines';

const MEASURES = (['scale', 'amount'] as const).map(value => ({
  value,
  label: t(`orderForm.line.${value}`),
}));

/** Keeps Before at the book's weight. One seen before a restart follows again once the two agree. */
function useBookWeight({ text, outlook, isCurrent, edit }: LineProps) {
  const book = figureText(outlook.book?.grossLb);
  const isBehind = text.beforeSource === (text.before === book ? 'seen' : 'book');
  const follow = useEffectEvent(() => edit({ before: book, beforeSource: 'book' }));
  useEffect(() => {
    if (isCurrent && isBehind) follow();
  }, [isCurrent, isBehind, book]);
}

/** Raises the keypad, once for each way of measuring, when the last weight is all that is left. */
function useFocusWhenNext({ text, outlook, isCurrent }: LineProps, isNext: boolean) {
  const input = useRef<TextInput>(null);
  const focusedFor = useRef<LineText['measureBy']>(null);
  const { measureBy } = text;
  const isBlank = (measureBy === 'scale' ? text.after : text.amount) === '';
  const isDue = isNext && isCurrent && isBlank && !outlook.isUnfit && !outlook.isDotExpired;
  useEffect(() => {
    if (!isDue || focusedFor.current === measureBy) return;
    focusedFor.current = measureBy;
    input.current?.focus();
  }, [isDue, measureBy]);
  return input;
}

export function LineWeights({ isNext, ...line }: LineProps & { isNext: boolean }) {
  const { index, text, outlook, edit } = line;
  const { control, setValue } = useFormContext<OrderText>();
  const [savePreferences] = useSavePreferencesMutation();
  const lastWeight = useFocusWhenNext(line, isNext);
  useBookWeight(line);
  const { book, refusal } = outlook;
  const view = useRevealOnFailedSave(refusal !== null);

  function measure(measureBy: LineText['measureBy']) {
    edit({ measureBy });
    void savePreferences({ measureBy });
  }

  return (
    <>
      <View ref={view} collapsable={false} style={styles.switches}>
        <View style={styles.measure}>
          <Segmented
            label={t('orderForm.line.measureBy')}
            options={MEASURES}
            value={text.measureBy}
            onChange={measure}
          />
        </View>
        <View style={styles.units}>
          <UnitsSwitch />
        </View>
      </View>
      {text.measureBy === 'scale' ? (
        <WeightPair>
          <WeightField
            control={control}
            name={`lines.${index}.before`}
            label={t('orderForm.line.before')}
            hint={
              book && text.beforeSource !== 'book'
                ? t('orderForm.line.book', { grossLb: book.grossLb })
                : undefined
            }
            onChangeText={() => setValue(`lines.${index}.beforeSource`, 'typed')}
          />
          <WeightField
            ref={lastWeight}
            control={control}
            name={`lines.${index}.after`}
            label={t('orderForm.line.after')}
          />
        </WeightPair>
      ) : (
        <WeightField
          ref={lastWeight}
          control={control}
          name={`lines.${index}.amount`}
          label={t('orderForm.line.amount')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  measure: { flexGrow: 3, flexShrink: 1 },
  units: { flexGrow: 1 },
});
