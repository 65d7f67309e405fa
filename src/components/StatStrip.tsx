import { useWindowDimensions, View } from 'react-native';
import {
  COLUMN,
  GUTTER,
  MAX_FONT_SCALE,
  RADIUS,
  themedStyles,
  TYPE,
  type ColorName,
} from '../theme';
import { Text } from './Text';

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

const VALUE_PADDING = 6;
/** The average character width of a figure, as a fraction of its font size. */
const CHARACTER_WIDTH_RATIO = 0.57;

/** Returns one text variant for all `stats`: the smaller one if any value would overflow its column. */
function useValueVariant(stats: Stat[]) {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (Math.min(width, COLUMN.maxWidth) - 2 * GUTTER) / stats.length;
  const fontSize = TYPE.stat.fontSize * Math.min(fontScale, MAX_FONT_SCALE.compact);
  const maxLength = (columnWidth - 2 * VALUE_PADDING) / (fontSize * CHARACTER_WIDTH_RATIO);
  return stats.some(({ value }) => value.length > maxLength) ? 'smallFigure' : 'stat';
}

/** Two or three headline figures. */
export function StatStrip({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  const variant = useValueVariant(stats);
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
          <Text
            variant={variant}
            color={color}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.value}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.label}
          >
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
  stat: { flex: 1, gap: 2, paddingVertical: 2 },
  value: { paddingHorizontal: VALUE_PADDING },
  label: { paddingHorizontal: 3, letterSpacing: 0 },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
}));
