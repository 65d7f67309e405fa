import { View } from 'react-native';
import { RADIUS, themedStyles, type ColorName } from '../theme';
import { Text } from './Text';

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

// Longer figures drop a size, so that three fit across the narrowest phone.
const LONG_FIGURE = 8;

/** Two or three headline figures. */
export function StatStrip({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  const variant = stats.some(({ value }) => value.length > LONG_FIGURE) ? 'smallFigure' : 'stat';
  return (
    <View style={styles.strip}>
      {stats.map(({ value, label, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Text variant={variant} color={color} align="center" maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.panel,
  },
  stat: { flex: 1, gap: 2, paddingHorizontal: 2, paddingVertical: 2 },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
}));
