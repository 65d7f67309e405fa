import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { useSyncStatus } from '../../store/sync';

/** Warns that a report lacks records: the first sync is unfinished, or some rows are unreadable. */
export function IncompleteJournalNotice() {
  const { progress, unread } = useSyncStatus();
  if (progress !== null) return <Notice tone="warning" text={t('sync.about.unfinished')} />;
  if (unread > 0) return <Notice tone="warning" text={t('sync.about.outdated')} />;
  return null;
}
