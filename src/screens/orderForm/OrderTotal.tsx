import { StyleSheet, View } from 'react-native';
import { Pounds } from '../../components/Pounds';
import { Text } from '../../components/Text';
import type { Heading } from '../../domain/ledger/types';
import type { Weight } from '../../domain/weight';
import { t } from '../../i18n';
import type { Line } from './useLines';

export const headingWord = (heading: Heading) => t(`journal.balance.${heading}`).toLowerCase();

function sumsOf(lines: Line[]) {
  const sums = new Map<Heading, Weight>();
  for (const { outlook } of lines) {
    if (!outlook?.result || outlook.refusal) continue;
    const { heading, lb } = outlook.result;
    sums.set(heading, (sums.get(heading) ?? 0) + lb);
  }
  return [...sums];
}

/** Gas charged, recovered and put back is summed apart, since one sum would mean nothing. */
export function OrderTotal({ lines }: { lines: Line[] }) {
  const count = lines.filter(({ text }) => text.cylinderId !== null).length;
  const sums = sumsOf(lines);
  return (
    <View role="group" aria-label={t('orderForm.total.name')} style={styles.total}>
      {sums.length > 1 ? (
        sums.map(([heading, lb]) => (
          <Pounds
            key={heading}
            variant="smallFigure"
            lb={lb}
            unit={t('orderForm.total.unit', { how: headingWord(heading) })}
          />
        ))
      ) : (
        <>
          <Text variant="note" color="muted">
            {count > 0 ? t('journal.lines', { count }) : t('orderForm.total.none')}
          </Text>
          <Pounds lb={sums[0]?.[1] ?? 0} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, justifyContent: 'center' } });
