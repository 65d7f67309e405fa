import { memo } from 'react';
import type { CylinderView } from '../../database/cylinders';
import { alertsOf } from '../../domain/alerts';
import { fillLevel } from '../../domain/fill';
import type { CylinderStatus } from '../../domain/records';
import { t } from '../../i18n';
import { dotted, locationName } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useToday } from '../../store/phone';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';
import { Row } from '../lists/Row';
import { Pounds } from '../Pounds';
import { CylinderGlyph } from './CylinderGlyph';

const STATUS_TONES: Partial<Record<CylinderStatus, Tone>> = { full: 'success', in_use: 'info' };

export function StatusBadge({
  cylinder,
}: {
  cylinder: Pick<CylinderView, 'status' | 'type' | 'deleted'>;
}) {
  const { status, type, deleted } = cylinder;
  if (deleted) return <Badge tone="neutral" label={t('journal.deleted')} />;
  // A full recovery cylinder is not good news: it can take no more.
  const tone = status === 'full' && type === 'recovery' ? 'warning' : STATUS_TONES[status];
  return <Badge tone={tone ?? 'neutral'} label={t(`journal.status.${status}`)} />;
}

export function AlertBadges({ cylinder }: { cylinder: CylinderView }) {
  return alertsOf(cylinder, useToday()).map(({ kind, severity, daysLeft }) => (
    <Badge
      key={kind}
      tone={severity}
      label={t(`journal.alertBadge.${kind}`, { count: daysLeft })}
    />
  ));
}

type Drawn = Pick<CylinderView, 'refrigerantId' | 'netLb' | 'limitLb' | 'type'>;

export function CylinderPicture({ cylinder, height }: { cylinder: Drawn; height?: number }) {
  return (
    <CylinderGlyph
      refrigerantId={cylinder.refrigerantId}
      level={fillLevel(cylinder.netLb, cylinder.limitLb)}
      recovery={cylinder.type === 'recovery'}
      height={height}
    />
  );
}

/** A press opens the cylinder, unless `onPress` says otherwise. */
export const CylinderRow = memo(function CylinderRow({
  cylinder,
  onPress,
}: {
  cylinder: CylinderView;
  onPress?: () => unknown;
}) {
  const navigation = useAppNavigation();
  return (
    <Row
      leading={<CylinderPicture cylinder={cylinder} />}
      title={cylinder.tag}
      badges={<AlertBadges cylinder={cylinder} />}
      detail={dotted(
        cylinder.refrigerantCode,
        cylinder.status !== 'retired' && locationName(cylinder),
      )}
      trailing={
        <>
          <Pounds lb={cylinder.netLb} />
          <StatusBadge cylinder={cylinder} />
        </>
      }
      onPress={onPress ?? (() => navigation.navigate('Cylinder', { cylinderId: cylinder.id }))}
    />
  );
});
