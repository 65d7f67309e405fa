import { View } from 'react-native';
import { Pounds } from '../../components/Pounds';
import { CylinderPicture } from '../../components/records/CylinderRow';
import { Text } from '../../components/Text';
import type { Weight } from '../../domain/weight';
import { t } from '../../i18n';
import { poundsAndOunces } from '../../i18n/words';
import { RADIUS, themedStyles, type ColorName } from '../../theme';
import { boundsOf, drawnAs, netOf } from './typedWeights';
import type { CylinderFieldsProps } from './useCylinderFields';

function remarkOn(
  netLb: Weight | null,
  bounds: ReturnType<typeof boundsOf>,
  isRecovery: boolean,
): [words: string, color: ColorName] {
  if (netLb === null) return [t('intake.net.unknown'), 'muted'];
  if (netLb < 0) return [t('intake.net.belowTare'), 'warning'];
  if (!bounds) return [poundsAndOunces(netLb), 'muted'];
  const { limitLb, plausibleLb } = bounds;
  if (isRecovery)
    return netLb > limitLb
      ? [t('intake.net.overSafeFill', { limitLb }), 'danger']
      : [t('intake.net.room', { roomLb: limitLb - netLb }), 'muted'];
  return netLb > plausibleLb
    ? [t('intake.net.overCapacity', { limitLb }), 'warning']
    : [t('intake.net.of', { net: poundsAndOunces(netLb), limitLb }), 'muted'];
}

/** The cylinder, filling as its weights are typed. `netLb` is for when the book knows better. */
export function NetGauge({
  fields: { typed, gases },
  netLb = netOf(typed),
}: CylinderFieldsProps & { netLb?: Weight | null }) {
  const styles = useStyles();
  const bounds = boundsOf(typed, gases);
  const [remark, color] = remarkOn(netLb, bounds, typed.type === 'recovery');
  return (
    <View role="status" aria-label={t('intake.net.label')} style={styles.gauge}>
      <CylinderPicture height={76} cylinder={drawnAs(typed, gases, netLb)} />
      <View style={styles.words}>
        {netLb === null ? (
          <Text variant="title" color="muted">
            {t('intake.net.label')}
          </Text>
        ) : (
          <Pounds variant="brand" lb={netLb} unit={t('intake.net.unit')} />
        )}
        <Text variant="note" color={color}>
          {remark}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  gauge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
}));
