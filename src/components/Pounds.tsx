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
  return (
    <Text variant={variant} {...look}>
      {signed ? formatWeightChange(lb) : formatWeight(lb)}
      <Text variant={variant === 'hero' ? 'label' : 'badge'} color="muted">
        {`\u00a0${unit}`}
      </Text>
    </Text>
  );
}
