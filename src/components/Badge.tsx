import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, type Tone } from '../theme';
import { useGrounds } from './grounds';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'info',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const grounds = useGrounds();
  const { ink } = TONES[tone];
  return (
    <View style={[styles.badge, grounds[tone]]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="badge" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
