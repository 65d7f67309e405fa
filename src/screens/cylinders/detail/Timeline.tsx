import { Loaded } from '../../../components/lists/Loaded';
import { itemsOf } from '../../../components/lists/PagedList';
import { Rows } from '../../../components/lists/Row';
import { EntryRow } from '../../../components/records/EntryRow';
import { Section } from '../../../components/Section';
import type { CylinderView } from '../../../database/cylinders';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes';
import { useEntriesInfiniteQuery } from '../../../store/entries';

const SHOWN = 4;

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
    <Section title={t('cylinders.detail.timeline')} action={entries.length > SHOWN && viewAll}>
      <Loaded inline query={query}>
        {() => (
          <Rows>
            {entries.slice(0, SHOWN).map(entry => (
              <EntryRow key={entry.id} entry={entry} seenFrom="cylinder" />
            ))}
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}
