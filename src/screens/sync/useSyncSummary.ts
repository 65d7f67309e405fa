import type { IconName } from '../../components/Icon';
import { t } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import { headlineOf, type Headline, type SyncStatus } from '../../sync/status';
import type { Tone } from '../../theme';

const LOOKS: Record<Headline, { icon: IconName; tone: Tone }> = {
  alone: { icon: 'cellphone', tone: 'neutral' },
  needsCode: { icon: 'key-outline', tone: 'warning' },
  badCode: { icon: 'key-alert-outline', tone: 'danger' },
  firstSync: { icon: 'cloud-download-outline', tone: 'info' },
  rejected: { icon: 'cloud-alert-outline', tone: 'danger' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  outdated: { icon: 'update', tone: 'warning' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  unfinished: { icon: 'cloud-download-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  syncing: { icon: 'cloud-sync-outline', tone: 'info' },
  behind: { icon: 'cloud-off-outline', tone: 'warning' },
};

function troubleOf({ isOnline, outcome }: SyncStatus): string | null {
  if (outcome === 'badCode') return null;
  if (!isOnline) return t('sync.problem.offline');
  return outcome === null || outcome === 'finished' ? null : t(`sync.problem.${outcome}`);
}

/** The state of sync in words, the same wherever it is shown. */
export function summaryOf(status: SyncStatus) {
  const headline = headlineOf(status);
  return {
    ...status,
    ...LOOKS[headline],
    headline,
    label: t(`sync.headline.${headline}`, {
      count: status.rejected || status.waiting,
      percent: String(Math.floor((status.progress ?? 0) * 100)),
    }),
    about: t(`sync.about.${headline}`),
    /** Why the server is out of reach, where the headline does not say. */
    trouble: status.standing === 'joined' && headline !== 'offline' ? troubleOf(status) : null,
  };
}

export const useSyncSummary = () => summaryOf(useSyncStatus());
