import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/buttons/Button';
import { Split } from '../components/layout';
import { dateOf, dayOf } from '../domain/calendar';
import { t } from '../i18n';
import type { DatePickerProps } from '../platform';
import { useColors } from '../theme';

/**
 * The calendar unfolds beneath its field. It needs a button of its own, because it reports every
 * turn of its year wheel as a pick, and a press on the highlighted day not at all.
 */
export function DatePicker({ day, latestDay, onPick, onCancel }: DatePickerProps) {
  const [highlighted, setHighlighted] = useState(day);
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={dateOf(highlighted)}
        maximumDate={latestDay ? dateOf(latestDay) : undefined}
        accentColor={useColors().primary}
        onValueChange={(_event, date) => setHighlighted(dayOf(date))}
        style={styles.calendar}
      />
      <Split>
        <Button kind="secondary" title={t('common.cancel')} onPress={onCancel} />
        <Button title={t('common.choose')} onPress={() => onPick(highlighted)} />
      </Split>
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
