import { Fact } from '../../components/lists/Fact';
import { Rows } from '../../components/lists/Row';
import { dayOf, formatTime, timeOf } from '../../domain/calendar';
import { hostOf } from '../../domain/syncCode';
import { t } from '../../i18n';
import { dayName } from '../../i18n/words';
import { useToday } from '../../store/phone';
import { useCompanyNameQuery } from '../../store/settings';
import { useSyncStatus } from '../../store/sync';

export function SyncFacts({ withServer }: { withServer?: boolean }) {
  const { address, lastSyncAt, waiting } = useSyncStatus();
  const company = useCompanyNameQuery().data;
  const today = useToday();
  const lastSync =
    lastSyncAt === null
      ? t('sync.facts.never')
      : t('sync.facts.lastSyncAt', {
          day: dayName(dayOf(lastSyncAt), today),
          time: formatTime(timeOf(lastSyncAt)),
        });
  return (
    <Rows>
      <Fact label={t('sync.facts.company')} value={company ?? t('sync.facts.arriving')} />
      <Fact label={t('sync.facts.lastSync')} value={lastSync} />
      <Fact
        label={t('sync.facts.waiting')}
        value={waiting > 0 ? t('sync.facts.changes', { count: waiting }) : t('sync.facts.nothing')}
      />
      {withServer && address !== null && (
        <Fact label={t('sync.facts.server')} value={hostOf(address)} />
      )}
    </Rows>
  );
}
