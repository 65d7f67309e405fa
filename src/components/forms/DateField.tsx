import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatDay, type Day } from '../../domain/calendar';
import { parseDay, parseExpiry } from '../../domain/dateInput';
import { usePlatform } from '../../hooks/usePlatform';
import { t } from '../../i18n';
import { useToday } from '../../store/phone';
import { GlyphButton } from '../buttons/GlyphButton';
import { Field } from './Field';
import { InputBox } from './InputBox';
import { useField, type FieldProps } from './useField';

interface DateFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
  /** `work` offers no future day, and `expiry` also takes a month and year. */
  kind: 'work' | 'due' | 'expiry';
  placeholder?: string;
}

/** A day, typed or picked. What is typed is read back in words, so that 3/4 is never a surprise. */
export function DateField<Typed extends FieldValues>({
  kind,
  placeholder,
  ...props
}: DateFieldProps<Typed>) {
  const { value, onChange, frame } = useField<string, Typed>(props);
  const { DatePicker } = usePlatform();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const day = (kind === 'expiry' ? parseExpiry : parseDay)(value, today);
  const readBack = day.ok && formatDay(day.value) !== value ? formatDay(day.value) : undefined;

  function togglePicker() {
    Keyboard.dismiss();
    setPicking(!picking);
  }

  function pick(picked: Day) {
    setPicking(false);
    onChange(formatDay(picked));
  }

  return (
    <Field {...frame} hint={readBack ?? frame.hint}>
      <InputBox
        aria-label={frame.label}
        placeholder={placeholder}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        invalid={!!frame.error}
        after={
          <GlyphButton
            icon="calendar-outline"
            edge="end"
            label={t('common.pickDate')}
            onPress={togglePicker}
          />
        }
      />
      {picking && (
        <DatePicker
          day={day.ok ? day.value : today}
          latestDay={kind === 'work' ? today : undefined}
          onPick={pick}
          onCancel={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
