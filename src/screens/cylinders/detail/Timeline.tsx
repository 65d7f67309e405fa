import { FirstRows } from '../../../components/lists/FirstRows';
import { itemsOf } from '../../../components/lists/PagedList';
import { EntryRow } from '../../../components/records/EntryRow';
import { Section } from '../../../components/Section';
import type { CylinderView } from '../../../database/cylinders';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes';
import { useEntriesInfiniteQuery } from '../../../store/entries';

const VISIBLE_ROW_COUNT = 4;

export function Timeline({ cylinder }: { cylinder: CylinderView }) {
  const navigation = useAppNavigation();
  const filter = { cylinderId: cylinder.id };
  const query = useEntriesInfiniteQuery(filter);
  const entries = itemsOf(query);
  const viewAll = {
    title: t('common.viewAll'),
    onPress: () =>
      navigation.navigate('Entries', {
        title: t('cylinders.detail.timelineOf', { tag: cylinder.tag }),
        filter,
      }),
  };
  return (
    <Section
      title={t('cylinders.detail.timeline')}
      action={entries.length > VISIBLE_ROW_COUNT && viewAll}
    >
      <FirstRows
        query={query}
        most={VISIBLE_ROW_COUNT}
        renderRow={entry => <EntryRow key={entry.id} entry={entry} seenFrom="cylinder" />}
      />
    </Section>
  );
}
