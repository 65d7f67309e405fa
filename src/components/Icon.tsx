import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, useColors, type ColorName, type Tone } from '../theme';
import { useGrounds } from './grounds';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

/** Decoration only: what it stands beside carries the meaning. */
export function Icon({
  name,
  size = 22,
  color = 'primary',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon on a tinted disc, as rows and empty states lead with. */
export function IconDisc({
  name,
  tone = 'info',
  large,
}: {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}) {
  const grounds = useGrounds();
  return (
    <View style={[styles.disc, large && styles.large, grounds[tone]]}>
      <Icon name={name} size={large ? 34 : 20} color={TONES[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
  large: { width: 72, height: 72 },
});
