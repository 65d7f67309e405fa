import { StyleSheet, View } from 'react-native';
import { MonthPicker } from '../../components/MonthPicker';
import { reportMonthPicked, useReportPeriod } from '../../store/reportMonth';
import { useAppDispatch } from '../../store/useStore';
import { COLUMN, GUTTER } from '../../theme';
import { IncompleteJournalNotice } from './IncompleteJournalNotice';

/** Stays above a report as it scrolls, so that no figure is seen without its month. */
export function MonthBar() {
  const dispatch = useAppDispatch();
  const { month } = useReportPeriod();
  return (
    <View style={styles.bar}>
      <MonthPicker month={month} onChange={picked => dispatch(reportMonthPicked(picked))} />
      <IncompleteJournalNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
});
