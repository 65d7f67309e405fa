import { StyleSheet, View } from 'react-native';
import type { Balance } from '../../database/balances';
import { HEADING_SIGNS, type Heading } from '../../domain/ledger/types';
import { formatWeight, formatWeightChange, type Weight } from '../../domain/weight';
import { t } from '../../i18n';
import { Card } from '../layout';
import { Hairline } from '../lists/Row';
import { Pounds } from '../Pounds';
import { Text } from '../Text';

const HEADINGS = Object.keys(HEADING_SIGNS) as Heading[];

/** A month's balance as a sum that can be checked by eye, from opening down to closing. */
export function BalanceTable({ balance }: { balance: Balance }) {
  return (
    <Card>
      <Line name="opening" lb={balance.opening} total />
      <Hairline />
      {HEADINGS.map(heading => (
        <Line key={heading} name={heading} lb={HEADING_SIGNS[heading] * balance[heading]} />
      ))}
      <Line name="unaccounted" lb={balance.unaccounted} />
      <Hairline />
      <Line name="closing" lb={balance.closing} total />
    </Card>
  );
}

function Line({ name, lb, total }: { name: keyof Balance; lb: Weight; total?: boolean }) {
  const label = t(`journal.balance.${name}`);
  const color = total ? 'text' : lb === 0 ? 'muted' : name === 'unaccounted' ? 'danger' : 'text';
  const spoken = `${label}: ${total ? formatWeight(lb) : formatWeightChange(lb)} ${t('common.lb')}`;
  return (
    <View accessible role="group" aria-label={spoken} style={styles.line}>
      <Text variant={total ? 'strong' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
      <Pounds lb={lb} signed={!total} color={color} variant={total ? 'figure' : 'smallFigure'} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
