import { StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type PressProps } from './Touchable';

export interface TextButtonProps extends PressProps {
  title: string;
  icon?: IconName;
  style?: ViewStyle;
}

export function TextButton({ title, icon, style, ...press }: TextButtonProps) {
  const ink = press.unavailable ? 'muted' : 'primary';
  return (
    <Touchable {...press} aria-label={title} style={[styles.button, style]}>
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
