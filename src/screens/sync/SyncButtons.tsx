import { Button } from '../../components/buttons/Button';
import { useAction } from '../../components/gates/useAttempt';
import { Split } from '../../components/layout';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { showToast } from '../../components/toast';
import { t } from '../../i18n';
import { useSyncNowMutation, useSyncStatus } from '../../store/sync';
import { JoinSheet } from './JoinSheet';
import { summaryOf } from './useSyncSummary';

export function SyncButtons() {
  const { standing, outcome } = useSyncStatus();
  const [syncNow, { isLoading }] = useSyncNowMutation();
  const openSheet = useOpenSheet();
  const act = useAction();
  const askForCode = () => openSheet(JoinSheet, {});

  async function sync() {
    const { headline, label, trouble } = summaryOf(await syncNow().unwrap());
    if (headline === 'synced') showToast('done', t('sync.upToDate'));
    else showToast('why', trouble ?? label);
  }

  if (standing !== 'joined')
    return <Button title={t('sync.enterCode')} icon="key-outline" onPress={askForCode} />;
  const isCodeBad = outcome === 'badCode';
  return (
    <Split>
      <Button
        kind={isCodeBad ? 'primary' : 'secondary'}
        title={t('sync.changeCode')}
        onPress={askForCode}
      />
      <Button
        kind={isCodeBad ? 'secondary' : 'primary'}
        title={t('sync.syncNow')}
        icon="sync"
        busy={isLoading}
        onPress={() => act(sync)}
      />
    </Split>
  );
}
