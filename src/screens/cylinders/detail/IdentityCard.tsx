import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon, type IconName } from '../../../components/Icon';
import { Card, Wrap } from '../../../components/layout';
import { Pounds } from '../../../components/Pounds';
import { CylinderPicture, StatusBadge } from '../../../components/records/CylinderRow';
import { Text } from '../../../components/Text';
import type { CylinderView } from '../../../database/cylinders';
import type { LocationType } from '../../../domain/records';
import { formatWeight } from '../../../domain/weight';
import { t } from '../../../i18n';
import { dotted, locationName, poundsAndOunces } from '../../../i18n/words';

const LOCATION_ICONS: Record<LocationType, IconName> = {
  shop: 'warehouse',
  truck: 'truck-outline',
  site: 'office-building-outline',
  supplier: 'store-outline',
  reclaimer: 'recycle',
};

const NARROW_PHONE = 360;

export function IdentityCard({ cylinder }: { cylinder: CylinderView }) {
  const { netLb, limitLb } = cylinder;
  const { width, fontScale } = useWindowDimensions();
  const isSomewhere = cylinder.status !== 'retired';
  const unit = t('cylinders.detail.net');
  return (
    <Card>
      <View style={styles.card}>
        <CylinderPicture cylinder={cylinder} height={width / fontScale < NARROW_PHONE ? 88 : 128} />
        <View style={styles.words}>
          <Wrap>
            <Badge label={cylinder.refrigerantCode} />
            <StatusBadge cylinder={cylinder} />
          </Wrap>
          <View accessible role="group" aria-label={`${formatWeight(netLb)} ${unit}`}>
            <Pounds
              variant="hero"
              lb={netLb}
              unit={unit}
              color={cylinder.weightAlert ? 'danger' : 'text'}
            />
          </View>
          {netLb > 0 && (
            <Text variant="note" color="muted">
              {t('cylinders.detail.share', { held: poundsAndOunces(netLb), limitLb })}
            </Text>
          )}
          <View style={styles.whereabouts}>
            {isSomewhere && (
              <Icon name={LOCATION_ICONS[cylinder.locationType]} size={17} color="muted" />
            )}
            <Text variant="note" color="muted" style={styles.words}>
              {dotted(
                isSomewhere && locationName(cylinder),
                t(`journal.type.${cylinder.type}`),
                t(`journal.ownership.${cylinder.ownership}`),
              )}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  words: { flex: 1 },
  whereabouts: { flexDirection: 'row', gap: 4, marginTop: 4 },
});
