import { StyleSheet, View } from 'react-native';
import { Pounds } from '../../components/Pounds';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { LineKind } from '../../services/lines';
import type { Line } from './useLines';

/** Gas charged and gas recovered are summed apart, since their sum would mean nothing. */
export function OrderTotal({ lines }: { lines: Line[] }) {
  const begun = lines.filter(({ text }) => text.cylinderId !== null);
  const kinds = [...new Set(begun.map(({ text }) => text.kind))];
  const sumOf = (kind?: LineKind) =>
    begun
      .filter(({ text, outlook }) => text.kind === kind && !outlook?.refusal)
      .reduce((sum, { outlook }) => sum + (outlook?.result?.lb ?? 0), 0);

  return (
    <View role="group" aria-label={t('orderForm.total.name')} style={styles.total}>
      {kinds.length > 1 ? (
        kinds.map(kind => (
          <Pounds key={kind} lb={sumOf(kind)} unit={t(`orderForm.total.${kind}`)} />
        ))
      ) : (
        <>
          <Text variant="note" color="muted">
            {begun.length > 0
              ? t('journal.lines', { count: begun.length })
              : t('orderForm.total.none')}
          </Text>
          <Pounds lb={sumOf(kinds[0])} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, justifyContent: 'center' } });
