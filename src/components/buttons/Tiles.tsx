import { useWindowDimensions, View } from 'react-native';
import { RADIUS, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type PressProps } from './Touchable';

export interface Tile extends PressProps {
  title: string;
  icon: IconName;
  /** Takes a low row of its own, for a last action that is seldom used. */
  slim?: boolean;
}

const LARGE_TEXT = 1.3;
// Above this scale, "Refrigerants" breaks mid-word on a 320-point screen.
const MAX_TITLE_FONT_SCALE = 1.6;

/** A grid of actions or destinations: three across, or two when text is large. */
export function Tiles({ tiles }: { tiles: Tile[] }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {tiles.map(({ title, icon, slim, ...press }) => (
        <Touchable
          key={title}
          {...press}
          aria-label={title}
          style={[
            styles.tile,
            fontScale > LARGE_TEXT && styles.wide,
            slim && styles.slim,
            !!press.unavailable && styles.dimmed,
          ]}
        >
          <View style={!!press.unavailable && styles.faded}>
            <Icon name={icon} color={press.unavailable ? 'muted' : 'primary'} />
          </View>
          <Text
            variant="badge"
            color={press.unavailable ? 'muted' : 'text'}
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 72,
    paddingHorizontal: 6,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  wide: { flexBasis: '45%' },
  slim: { flexDirection: 'row', flexBasis: '100%', gap: 6, minHeight: TOUCH_TARGET },
  dimmed: { backgroundColor: colors.background, borderStyle: 'dashed' },
  faded: { opacity: 0.5 },
}));
