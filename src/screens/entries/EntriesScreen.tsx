import { PagedList } from '../../components/lists/PagedList';
import { EntryRow } from '../../components/records/EntryRow';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useEntriesInfiniteQuery } from '../../store/entries';

export function EntriesScreen({ route }: ScreenProps<'Entries'>) {
  const { title, filter } = route.params;
  const seenFrom = filter.cylinderId ? 'cylinder' : 'site';
  return (
    <Screen title={title}>
      <PagedList
        query={useEntriesInfiniteQuery(filter)}
        renderRow={entry => <EntryRow entry={entry} seenFrom={seenFrom} />}
        none={{ icon: 'history', ...t('entries.none', { returnObjects: true }) }}
      />
    </Screen>
  );
}
