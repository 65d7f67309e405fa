import { StyleSheet, View } from 'react-native';
import { LevelBar } from '../../components/charts/LevelBar';
import { IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useColors } from '../../theme';
import { useSyncSummary } from './useSyncSummary';

/** Where sync stands, what that means, and what is in its way. */
export function SyncStanding() {
  const { icon, tone, label, about, progress, trouble } = useSyncSummary();
  const { primary } = useColors();
  return (
    <Card>
      <View style={styles.line}>
        <IconDisc name={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="strong" role="status" aria-live="polite">
            {label}
          </Text>
          <Text variant="note" color="muted">
            {about}
          </Text>
        </View>
      </View>
      {progress !== null && <LevelBar share={progress} color={primary} />}
      {trouble !== null && <Notice tone="warning" text={trouble} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 1 },
});
