import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/buttons/Button';
import { Split } from '../components/layout';
import { ScrollBody } from '../components/ScrollBody';
import { Sheet } from '../components/sheets/Sheet';
import { useOpenSheet, type SheetProps } from '../components/sheets/SheetHost';
import { dateOf, dayOf, type Day } from '../domain/calendar';
import { t } from '../i18n';
import type { DatePickerProps } from '../platform';
import { useColors } from '../theme';

/** Opens the calendar in a sheet, because its fixed native width overflows a half-width field. */
export function DatePicker({ day, latestDay, onPick, onCancel }: DatePickerProps) {
  const openSheet = useOpenSheet();
  const openCalendar = useEffectEvent(async () => {
    const pickedDay = await openSheet(CalendarSheet, { day, latestDay });
    if (pickedDay) onPick(pickedDay);
    else onCancel();
  });
  useEffect(() => void openCalendar(), []);
  return null;
}

type CalendarSheetProps = Pick<DatePickerProps, 'day' | 'latestDay'> & SheetProps<Day>;

/**
 * Needs a confirm button: `onValueChange` fires for each turn of the year wheel, and does not fire
 * for a press on the selected day.
 */
function CalendarSheet({ day, latestDay, close }: CalendarSheetProps) {
  const { primary } = useColors();
  const [selectedDay, setSelectedDay] = useState(day);
  const buttons = (
    <Split>
      <Button kind="secondary" title={t('common.cancel')} onPress={close} />
      <Button title={t('common.choose')} onPress={() => close(selectedDay)} />
    </Split>
  );
  return (
    <Sheet title={t('common.chooseDate')} onDismiss={close} footer={buttons}>
      <ScrollBody>
        <DateTimePicker
          mode="date"
          display="inline"
          value={dateOf(selectedDay)}
          maximumDate={latestDay ? dateOf(latestDay) : undefined}
          accentColor={primary}
          onValueChange={(_event, date) => setSelectedDay(dayOf(date))}
          style={styles.calendar}
        />
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
