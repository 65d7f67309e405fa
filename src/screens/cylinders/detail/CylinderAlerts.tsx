import { useAskManager } from '../../../components/gates/useAttempt';
import { Notice, NoticeAction } from '../../../components/Notice';
import type { CylinderView } from '../../../database/cylinders';
import { alertsOf, type AlertKind } from '../../../domain/alerts';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes';
import { useToday } from '../../../store/phone';
import { alertTitle } from '../../home/AlertRow';
import { useCylinderActions } from '../actions/useCylinderActions';

/** Each alert's sentence, and its way out. */
const ADVICE = {
  overfilled: ['overfilled', 'weigh'],
  overdrawn: ['overdrawn', 'weigh'],
  sharedTag: ['sharedTag', 'retag'],
  dotExpired: ['dotExpired', 'retested'],
  dotExpiring: ['dotExpiring', 'retested'],
  rentalOverdue: ['rental', 'return'],
  rentalDue: ['rental', 'return'],
} as const satisfies Record<AlertKind, unknown>;

export function CylinderAlerts({ cylinder }: { cylinder: CylinderView }) {
  const navigation = useAppNavigation();
  const askManager = useAskManager();
  const edit = async () =>
    (await askManager()) && navigation.navigate('EditCylinder', { cylinderId: cylinder.id });
  const offer = useCylinderActions(cylinder);
  const { netLb, limitLb, supplierName, returnLocation } = cylinder;
  const place = [supplierName, returnLocation].filter(Boolean).join(', ');

  return alertsOf(cylinder, useToday()).map(alert => {
    const [sentence, way] = ADVICE[alert.kind];
    const values = { title: alertTitle(alert), netLb, limitLb, shortLb: -netLb, place };
    return (
      <Notice
        key={alert.kind}
        tone={alert.severity}
        text={t(`cylinders.detail.alerts.${sentence}`, values)}
      >
        <NoticeAction
          title={t(`cylinders.detail.alerts.${way}`)}
          onPress={way === 'weigh' || way === 'return' ? offer(way).onPress : edit}
        />
      </Notice>
    );
  });
}
