import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../layout';
import { Hairline } from '../lists/Row';
import { Text } from '../Text';

interface IdentityCardProps {
  picture: ReactNode;
  /** The lines beside the picture. */
  children: ReactNode;
  /** Shown in full below the rest. */
  notes?: string;
}

/** Heads a record's screen with what the record is. */
export function IdentityCard({ picture, children, notes }: IdentityCardProps) {
  return (
    <Card>
      <View style={styles.line}>
        {picture}
        <View style={styles.words}>{children}</View>
      </View>
      {!!notes && (
        <>
          <Hairline />
          <Text selectable>{notes}</Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1, gap: 2 },
});
