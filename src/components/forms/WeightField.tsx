import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import { usePreferences, useSavePreferencesMutation } from '../../store/phone';
import { Segmented } from '../buttons/Segmented';
import { Split } from '../layout';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { useField, type FieldProps } from './useField';
import { asOneBox, asTwoBoxes, joinBoxes } from './weightBoxes';

type WeightFieldProps<Typed extends FieldValues> = FieldProps<Typed> &
  Pick<InputBoxProps, 'ref' | 'autoFocus' | 'onChangeText' | 'onSubmitEditing'>;

/** One box for lb, or two for lb and oz, as the phone last had it. */
export function WeightField<Typed extends FieldValues>(props: WeightFieldProps<Typed>) {
  const { ref, label, autoFocus, onChangeText, onSubmitEditing } = props;
  const { value, onChange, frame } = useField<string, Typed>(props, onChangeText);
  const inOunces = usePreferences().weightUnits === 'lbOz';
  const [pounds, ounces] = inOunces ? asTwoBoxes(value) : [asOneBox(value), ''];
  const box = {
    figure: true,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    invalid: !!frame.error,
    onSubmitEditing,
  } as const;

  return (
    <Field {...frame}>
      <Split least={80}>
        <InputBox
          {...box}
          ref={ref}
          autoFocus={autoFocus}
          aria-label={inOunces ? t('common.poundsOf', { label }) : label}
          after={t('common.lb')}
          value={pounds}
          onChangeText={text => onChange(inOunces ? joinBoxes(text, ounces) : text)}
        />
        {inOunces && (
          <InputBox
            {...box}
            aria-label={t('common.ouncesOf', { label })}
            after={t('common.oz')}
            value={ounces}
            onChangeText={text => onChange(joinBoxes(pounds, text))}
          />
        )}
      </Split>
    </Field>
  );
}

/** Two weight fields side by side, or one above the other where four boxes would not fit. */
export function WeightPair({ children }: { children: ReactNode }) {
  return <Split least={usePreferences().weightUnits === 'lbOz' ? 220 : 110}>{children}</Split>;
}

/** Switches every weight field on the phone between lb and lb oz. */
export function UnitsSwitch() {
  const [savePreferences] = useSavePreferencesMutation();
  return (
    <Segmented
      label={t('common.weightUnits')}
      options={[
        { value: 'lb', label: t('common.lb') },
        { value: 'lbOz', label: t('common.lbOz') },
      ]}
      value={usePreferences().weightUnits}
      onChange={weightUnits => savePreferences({ weightUnits })}
    />
  );
}
