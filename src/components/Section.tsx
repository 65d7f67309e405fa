import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../theme';
import { TextButton, type TextButtonProps } from './buttons/TextButton';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A link beside the title, such as View all or Add. */
  action?: TextButtonProps | false;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View role="group" aria-label={title}>
      <View style={styles.heading}>
        <Text role="heading" variant="section" color="primary" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    marginTop: -4,
  },
  title: { flex: 1 },
});
