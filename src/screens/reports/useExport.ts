import { useAction } from '../../components/gates/useAttempt';
import { showToast } from '../../components/toast';
import { usePlatform } from '../../hooks/usePlatform';
import { t } from '../../i18n';
import type { Platform } from '../../platform';

/** Runs an export mutation once for each press, and says so if its file could not be written. */
export function useExport(run: (shareFile: Platform['shareFile']) => Promise<{ error?: unknown }>) {
  const { shareFile } = usePlatform();
  const act = useAction();
  return () =>
    act(async () => {
      if ((await run(shareFile)).error) showToast('why', t('reports.exportFailed'));
    });
}
