import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { TOUCH_TARGET, type ColorName } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface FactProps {
  label: string;
  /** Null reads "Not recorded". */
  value: string | null;
  color?: ColorName;
  /** Opens the record that the value names. */
  onPress?: () => unknown;
}

/** One labelled field of a record, for a details section. Several go inside `Rows`. */
export function Fact({ label, value, color, onPress }: FactProps) {
  const shown = value ?? t('common.notRecorded');
  const content = (
    <>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={value === null ? 'body' : 'strong'}
        color={color ?? (value === null ? 'muted' : onPress && 'primary')}
        align="right"
        style={styles.value}
      >
        {shown}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={`${label}: ${shown}`} onPress={onPress} style={styles.fact}>
      {content}
      <Icon name="chevron-right" size={18} color="muted" />
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`${label}: ${shown}`} style={styles.fact}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
  },
  label: { maxWidth: '60%', marginRight: 12 },
  value: { flex: 1 },
});
