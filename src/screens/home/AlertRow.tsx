import { memo } from 'react';
import { IconDisc, type IconName } from '../../components/Icon';
import { Row } from '../../components/lists/Row';
import type { CylinderAlert } from '../../database/alerts';
import { DOT_NOTICE_DAYS, RENTAL_NOTICE_DAYS, type AlertKind } from '../../domain/alerts';
import { t } from '../../i18n';
import { dotted, locationName } from '../../i18n/words';
import { useAppNavigation } from '../../routes';

const ICONS: Record<AlertKind, IconName> = {
  overfilled: 'scale',
  overdrawn: 'scale',
  sharedTag: 'tag-multiple-outline',
  dotExpired: 'alert-octagon-outline',
  dotExpiring: 'alert-outline',
  rentalOverdue: 'calendar-alert-outline',
  rentalDue: 'calendar-clock-outline',
};

export const NO_ALERTS = {
  title: t('home.alerts.none.title'),
  body: t('home.alerts.none.body', { dotDays: DOT_NOTICE_DAYS, rentalDays: RENTAL_NOTICE_DAYS }),
};

/** "DOT test expired yesterday". */
export const alertTitle = ({ kind, daysLeft }: Pick<CylinderAlert, 'kind' | 'daysLeft'>) =>
  t(`home.alerts.${kind}`, { count: Math.abs(daysLeft) });

function particulars({ kind, cylinder }: CylinderAlert): (string | null)[] {
  if (kind === 'rentalDue' || kind === 'rentalOverdue') {
    const place = cylinder.returnLocation || cylinder.supplierName;
    return [place && t('home.alerts.returnTo', { place })];
  }
  const contents =
    kind === cylinder.weightAlert
      ? t('home.alerts.inTheBook', { netLb: cylinder.netLb })
      : cylinder.refrigerantCode;
  return [contents, locationName(cylinder)];
}

export const AlertRow = memo(function AlertRow({ alert }: { alert: CylinderAlert }) {
  const navigation = useAppNavigation();
  return (
    <Row
      leading={<IconDisc name={ICONS[alert.kind]} tone={alert.severity} />}
      title={alertTitle(alert)}
      detail={dotted(alert.cylinder.tag, ...particulars(alert))}
      onPress={() => navigation.navigate('Cylinder', { cylinderId: alert.cylinder.id })}
    />
  );
});
