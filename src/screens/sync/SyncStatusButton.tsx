import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/buttons/Touchable';
import { useAppNavigation } from '../../routes';
import { TOUCH_TARGET } from '../../theme';
import { useSyncSummary } from './useSyncSummary';

/** The pill on Home. */
export function SyncStatusButton() {
  const navigation = useAppNavigation();
  const { label, icon, tone } = useSyncSummary();
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('Sync')} style={styles.target}>
      <Badge label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
});
