import { IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { BlankSlate } from '../../components/lists/BlankSlate';
import { Row, Rows } from '../../components/lists/Row';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { t } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import { RejectedChanges } from './RejectedChanges';
import { SyncButtons } from './SyncButtons';
import { SyncFacts } from './SyncFacts';
import { SyncStanding } from './SyncStanding';

const REASONS_TO_JOIN = [
  ['shared', 'account-group-outline'],
  ['offline', 'cloud-off-outline'],
  ['kept', 'shield-check-outline'],
] as const;

function Welcome() {
  return (
    <>
      <BlankSlate
        icon="cloud-sync-outline"
        title={t('sync.welcome.title')}
        body={t('sync.welcome.body')}
      />
      <Card flush>
        <Rows>
          {REASONS_TO_JOIN.map(([reason, icon]) => (
            <Row
              key={reason}
              leading={<IconDisc name={icon} />}
              title={t(`sync.welcome.${reason}.title`)}
              detail={t(`sync.welcome.${reason}.detail`)}
            />
          ))}
        </Rows>
      </Card>
    </>
  );
}

export function SyncScreen() {
  const { standing, rejected } = useSyncStatus();
  return (
    <Screen title={t('sync.title')} footer={<SyncButtons />}>
      <ScrollBody>
        {standing === 'alone' ? (
          <Welcome />
        ) : (
          <>
            <SyncStanding />
            <SyncFacts withServer />
            {rejected > 0 && <RejectedChanges count={rejected} />}
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
