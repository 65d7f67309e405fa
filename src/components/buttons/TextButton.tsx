import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type PressProps } from './Touchable';

export interface TextButtonProps extends PressProps {
  title: string;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({ title, icon, color = 'primary', ...press }: TextButtonProps) {
  const ink = press.unavailable ? 'muted' : color;
  return (
    <Touchable {...press} aria-label={title} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="noteStrong" color={ink} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
  },
  title: { flexShrink: 1 },
});
