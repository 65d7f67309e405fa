import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { dateOf, dayOf } from '../domain/calendar';
import type { DatePickerProps } from '../platform';

/** Android's dialog, opened once: the library's component would reset it on every render. */
export function DatePicker({ day, latestDay, onPick, onCancel }: DatePickerProps) {
  const finish = useEffectEvent((date?: Date) => (date ? onPick(dayOf(date)) : onCancel()));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dateOf(day),
      maximumDate: latestDay ? dateOf(latestDay) : undefined,
      onValueChange: (_event, date) => finish(date),
      onDismiss: () => finish(),
      onError: () => finish(),
    });
  }, [day, latestDay]);
  useEffect(() => () => void DateTimePickerAndroid.dismiss('date'), []);

  return null;
}
