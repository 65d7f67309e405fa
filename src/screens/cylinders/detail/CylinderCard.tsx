import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon, type IconName } from '../../../components/Icon';
import { Wrap } from '../../../components/layout';
import { Pounds } from '../../../components/Pounds';
import { CylinderPicture, StatusBadge } from '../../../components/records/CylinderRow';
import { LOCATION_ICONS } from '../../../components/records/entryWords';
import { IdentityCard } from '../../../components/records/IdentityCard';
import { Text } from '../../../components/Text';
import type { CylinderView } from '../../../database/cylinders';
import { t } from '../../../i18n';
import { dotted, locationName, poundsAndOunces } from '../../../i18n/words';
import { SafetyBadge } from '../../refrigerants/SafetyBadge';

const NARROW_PHONE = 360;

export function CylinderCard({ cylinder }: { cylinder: CylinderView }) {
  const { netLb, limitLb, type, ownership, safetyClass } = cylinder;
  const { width, fontScale } = useWindowDimensions();
  const height = width / fontScale < NARROW_PHONE ? 88 : 128;
  const unit = t('cylinders.detail.net');
  return (
    <IdentityCard picture={<CylinderPicture cylinder={cylinder} height={height} />}>
      <Wrap>
        <Badge label={cylinder.refrigerantCode} />
        {safetyClass !== 'A1' && <SafetyBadge safetyClass={safetyClass} />}
        <StatusBadge cylinder={cylinder} />
      </Wrap>

      <Pounds
        variant="hero"
        lb={netLb}
        unit={unit}
        color={cylinder.weightAlert ? 'danger' : 'text'}
      />

      {netLb > 0 && (
        <Text variant="note" color="muted">
          {t('cylinders.detail.share', { held: poundsAndOunces(netLb), limitLb })}
        </Text>
      )}
      <Wrap>
        {cylinder.status !== 'retired' && (
          <Trait icon={LOCATION_ICONS[cylinder.locationType]} text={locationName(cylinder)} />
        )}
        <Trait
          icon="propane-tank-outline"
          text={dotted(t(`journal.type.${type}`), t(`journal.ownership.${ownership}`))}
        />
      </Wrap>
    </IdentityCard>
  );
}

function Trait({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.trait}>
      <Icon name={icon} size={16} color="muted" />
      <Text variant="note" color="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  trait: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
