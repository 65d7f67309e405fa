import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable, type PressProps } from './Touchable';

interface GlyphButtonProps extends PressProps {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  color?: ColorName;
  /** Lines the icon up with the gutter on that side, letting its touch area overhang. */
  edge?: 'start' | 'end';
}

export function GlyphButton({ icon, label, color = 'primary', edge, ...press }: GlyphButtonProps) {
  return (
    <Touchable
      {...press}
      aria-label={label}
      style={[styles.button, edge && styles[edge], !!press.unavailable && styles.dimmed]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { marginLeft: -10 },
  end: { marginRight: -10 },
  dimmed: { opacity: 0.35 },
});
