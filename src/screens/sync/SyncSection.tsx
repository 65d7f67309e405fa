import { Stack } from '../../components/layout';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useSyncStatus } from '../../store/sync';
import { SyncButtons } from './SyncButtons';
import { SyncFacts } from './SyncFacts';
import { SyncStanding } from './SyncStanding';

/** Sync's part of Settings. */
export function SyncSection() {
  const navigation = useAppNavigation();
  const hasCompany = useSyncStatus().standing !== 'alone';
  return (
    <Section
      title={t('sync.title')}
      action={
        hasCompany && { title: t('sync.details'), onPress: () => navigation.navigate('Sync') }
      }
    >
      <Stack>
        <SyncStanding />
        {hasCompany && <SyncFacts />}
        <SyncButtons />
      </Stack>
    </Section>
  );
}
