import { lruMemoize } from '@reduxjs/toolkit';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Day } from '../../domain/calendar';
import { parseDay } from '../../domain/dateInput';
import { t } from '../../i18n';
import { useToday } from '../../store/phone';
import { Split } from '../layout';
import { DateField } from './DateField';
import { dayText, optionalRule, timeRule, workDayRule } from './fieldRules';
import { TextField } from './TextField';

/** Spread into a form's schema. */
export const whenRules = (today: Day) => ({
  date: workDayRule(today),
  time: optionalRule(timeRule),
});

// Memoized because a form requests its schema on every keystroke, and Zod compiles each new one.
export const getDateTimeSchema = lruMemoize((today: Day) => z.object(whenRules(today)));

/** Spread into a form's starting values. A blank time is now, or the end of a past day. */
export const whenText = (day: Day) => ({ date: dayText(day), time: '' });

/** When the work was done, for any form that has a `date` and a `time`. */
export function WhenFields() {
  const today = useToday();
  const { control } = useFormContext<ReturnType<typeof whenText>>();
  const day = parseDay(useWatch({ control, name: 'date' }), today);
  return (
    <Split least={165}>
      <DateField kind="work" control={control} name="date" label={t('pickers.when.date')} />
      <TextField
        control={control}
        name="time"
        label={t('pickers.when.time')}
        placeholder={t(day.ok && day.value < today ? 'pickers.when.endOfDay' : 'pickers.when.now')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Split>
  );
}
