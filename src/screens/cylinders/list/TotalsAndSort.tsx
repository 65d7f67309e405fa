import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { useChoose } from '../../../components/sheets/OptionSheet';
import { Text } from '../../../components/Text';
import type { CylinderSort } from '../../../database/cylinders';
import { t } from '../../../i18n';
import { dotted } from '../../../i18n/words';
import { useCylinderTotalsQuery } from '../../../store/cylinders';
import type { FilterProps } from './CylinderFilters';

const SORTS: CylinderSort[] = ['recent', 'tag', 'fullest', 'emptiest'];

export function TotalsAndSort({ filter: { sort = 'tag', ...filter }, onChange }: FilterProps) {
  const choose = useChoose();
  const totals = useCylinderTotalsQuery(filter).data;

  async function chooseSort() {
    const chosen = await choose({
      title: t('cylinders.list.sortBy'),
      options: SORTS.map(value => ({ value, label: t(`cylinders.list.sort.${value}`) })),
      value: sort,
    });
    if (chosen) onChange({ sort: chosen });
  }

  return (
    <View style={styles.line}>
      <Text aria-live="polite" variant="note" color="muted" style={styles.totals}>
        {totals &&
          dotted(
            t('journal.cylinders', { count: totals.count }),
            t('cylinders.weight', { lb: totals.netLb }),
          )}
      </Text>
      <TextButton icon="sort" title={t(`cylinders.list.sort.${sort}`)} onPress={chooseSort} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: -8, marginBottom: -4 },
  totals: { flex: 1 },
});
