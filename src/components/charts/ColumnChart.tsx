import { View } from 'react-native';
import { MAX_FONT_SCALE, themedStyles } from '../../theme';
import { Text } from '../Text';

const TALLEST = 96;

interface Column {
  label: string;
  value: number;
  /** The value as it is written above the column. */
  figure: string;
}

export function ColumnChart({ columns, color }: { columns: Column[]; color: string }) {
  const styles = useStyles();
  const most = Math.max(...columns.map(column => column.value), 1);
  return (
    <View style={styles.chart}>
      {columns.map(({ label, value, figure }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${figure}`}
          style={styles.column}
        >
          <Text
            variant="caption"
            color={value > 0 ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.1}
            style={styles.figure}
          >
            {figure}
          </Text>
          <View
            style={[
              styles.bar,
              value > 0 && { height: (value / most) * TALLEST, backgroundColor: color },
            ]}
          />
          <Text variant="note" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 4 },
  // A figure may overhang its column rather than wrap.
  figure: { marginHorizontal: -8, letterSpacing: -0.2 },
  bar: { width: '64%', maxWidth: 48, minHeight: 4, borderRadius: 5, backgroundColor: colors.field },
}));
