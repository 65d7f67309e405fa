import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useAlertsInfiniteQuery } from '../../store/home';
import { useToday } from '../../store/phone';
import { AlertRow, NO_ALERTS } from './AlertRow';

export function AlertsScreen() {
  return (
    <Screen title={t('home.alerts.title')}>
      <PagedList
        query={useAlertsInfiniteQuery(useToday())}
        renderRow={alert => <AlertRow alert={alert} />}
        none={{ ...NO_ALERTS, icon: 'check', tone: 'success' }}
      />
    </Screen>
  );
}
