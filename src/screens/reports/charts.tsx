import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { LevelBar } from '../../components/charts/LevelBar';
import { Pounds } from '../../components/Pounds';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { NamedGas } from '../../database/reports/columns';
import type { Weight } from '../../domain/weight';
import { useAppNavigation } from '../../routes';
import { gasColor, MAX_FONT_SCALE, TOUCH_TARGET } from '../../theme';
import { inkOf } from './figures';

/** What a full bar stands for. Never zero, so that it can be divided by. */
export const scaleOf = <Item,>(items: readonly Item[], sizeOf: (item: Item) => number) =>
  items.reduce((most, item) => Math.max(most, sizeOf(item)), 1);

interface GasBarsProps<Gas> {
  title: string;
  gases: readonly Gas[];
  lbOf: (gas: Gas) => Weight;
  /** Given where two charts are to be compared by eye. */
  scale?: Weight;
}

/** A bar for each refrigerant that has any lb, longest first. With none, the section is left out. */
export function GasBars<Gas extends NamedGas>({
  title,
  gases,
  lbOf,
  scale = scaleOf(gases, lbOf),
}: GasBarsProps<Gas>) {
  const navigation = useAppNavigation();
  const shown = gases.filter(gas => lbOf(gas) !== 0).sort((a, b) => lbOf(b) - lbOf(a));
  if (shown.length === 0) return null;
  return (
    <Section title={title}>
      {shown.map(gas => (
        <Touchable
          key={gas.refrigerantId}
          onPress={() => navigation.navigate('Refrigerant', { refrigerantId: gas.refrigerantId })}
          style={styles.gas}
        >
          <View style={styles.gasLine}>
            <Text variant="strong">{gas.refrigerantCode}</Text>
            <Pounds lb={lbOf(gas)} />
          </View>
          <LevelBar share={lbOf(gas) / scale} color={gasColor(gas.refrigerantId)} />
        </Touchable>
      ))}
    </Section>
  );
}

interface Gauge {
  label: string;
  text: string;
  /** Null when it is not known. */
  amount: number | null;
  color: string;
}

/** Figures side by side, each over a bar on the same scale, so that a list reads down as a chart. */
export function Gauges({ gauges, scale }: { gauges: Gauge[]; scale: number }) {
  return (
    <View style={styles.gauges}>
      {gauges.map(({ label, text, amount, color }) => (
        <View key={label} style={styles.gauge}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {label}
          </Text>
          <Text
            variant={amount === null ? 'note' : 'smallFigure'}
            color={inkOf(amount)}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.reading}
          >
            {text}
          </Text>
          <LevelBar share={(amount ?? 0) / scale} color={color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gas: {
    justifyContent: 'center',
    gap: 3,
    minHeight: TOUCH_TARGET,
    paddingTop: 3,
    paddingBottom: 9,
  },
  gasLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  gauges: { flexDirection: 'row', gap: 12 },
  gauge: { flex: 1 },
  reading: { flexGrow: 1, marginBottom: 4 },
});
