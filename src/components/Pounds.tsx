import { StyleSheet, View } from 'react-native';
import { formatWeight, formatWeightChange, type Weight } from '../domain/weight';
import { t } from '../i18n';
import { Text, type TextProps } from './Text';

interface PoundsProps extends Pick<TextProps, 'variant' | 'color' | 'struck'> {
  lb: Weight;
  /** Shows a plus on a gain. */
  signed?: boolean;
  unit?: string;
}

/** A weight as a figure, with its unit small beside it. */
export function Pounds({
  lb,
  signed,
  unit = t('common.lb'),
  variant = 'figure',
  ...look
}: PoundsProps) {
  const figure = signed ? formatWeightChange(lb) : formatWeight(lb);
  if (variant !== 'hero') {
    return (
      <Text variant={variant} {...look}>
        {figure}
        <Text variant="badge" color="muted">{`\u00a0${unit}`}</Text>
      </Text>
    );
  }
  // Separate Text nodes, so that the unit can wrap below the figure on a narrow screen.
  return (
    <View accessible role="group" aria-label={`${figure} ${unit}`} style={styles.hero}>
      <Text variant="hero" maxFontSizeMultiplier={1.1} {...look}>
        {figure}
      </Text>
      <Text variant="label" color="muted">
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
