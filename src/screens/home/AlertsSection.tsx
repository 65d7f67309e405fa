import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/lists/Loaded';
import { Row, Rows } from '../../components/lists/Row';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useWorstAlertsQuery } from '../../store/home';
import { useToday } from '../../store/phone';
import { AlertRow, NO_ALERTS } from './AlertRow';

export function AlertsSection() {
  const navigation = useAppNavigation();
  return (
    <Loaded inline query={useWorstAlertsQuery(useToday())}>
      {({ worst, count }) => (
        <Section
          title={t('home.alerts.title')}
          action={
            count > worst.length && {
              title: t('common.viewAllCount', { count }),
              onPress: () => navigation.navigate('Alerts'),
            }
          }
        >
          <Rows>
            {worst.map(alert => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
            {count === 0 && (
              <Row
                leading={<IconDisc name="check" tone="success" />}
                title={NO_ALERTS.title}
                detail={NO_ALERTS.body}
              />
            )}
          </Rows>
        </Section>
      )}
    </Loaded>
  );
}
