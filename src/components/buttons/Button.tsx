import { ActivityIndicator } from 'react-native';
import {
  CONTROL_HEIGHT,
  RADIUS,
  themedStyles,
  TOUCH_TARGET,
  useColors,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type PressProps } from './Touchable';

const INKS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  dimmed: 'muted',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends PressProps {
  title: string;
  icon?: IconName;
  kind?: 'primary' | 'secondary' | 'danger';
  /** For a screen's header. */
  compact?: boolean;
  busy?: boolean;
}

export function Button({ title, icon, kind = 'primary', compact, busy, ...press }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const look = press.unavailable ? 'dimmed' : kind;
  const ink = INKS[look];
  return (
    <Touchable
      {...press}
      aria-label={title}
      aria-busy={busy}
      style={[styles.button, styles[look], compact && styles.compact]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="section" color={ink} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH_TARGET, gap: 4 },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.hairline },
  danger: { backgroundColor: colors.dangerTint },
  dimmed: { backgroundColor: colors.field },
}));
