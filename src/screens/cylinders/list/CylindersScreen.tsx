import { useState } from 'react';
import { Button } from '../../../components/buttons/Button';
import { GlyphButton } from '../../../components/buttons/GlyphButton';
import { BlankSlate } from '../../../components/lists/BlankSlate';
import { itemsOf, PagedList } from '../../../components/lists/PagedList';
import { SearchBox } from '../../../components/lists/SearchBox';
import { CylinderGlyph } from '../../../components/records/CylinderGlyph';
import { CylinderRow } from '../../../components/records/CylinderRow';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import type { CylinderFilter } from '../../../database/cylinders';
import { t } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../routes';
import {
  useCylinderFilterChoicesQuery,
  useCylindersInfiniteQuery,
  useCylinderTotalsQuery,
} from '../../../store/cylinders';
import { AddCylindersSheet } from './AddCylindersSheet';
import { CylinderFilters } from './CylinderFilters';
import { TotalsAndSort } from './TotalsAndSort';

const DEFAULT_FILTER: CylinderFilter = { status: 'onHand', sort: 'recent' };

export function CylindersScreen({ route }: ScreenProps<'Cylinders'>) {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();

  async function add() {
    const way = await openSheet(AddCylindersSheet, {});
    if (way) navigation.navigate(way);
  }

  return (
    <Screen
      title={t('cylinders.list.title')}
      action={<Button compact icon="plus" title={t('common.add')} onPress={add} />}
    >
      <CylinderList initialFilter={route.params?.filter} />
    </Screen>
  );
}

function NoCylindersYet() {
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      <BlankSlate
        {...t('cylinders.list.none', { returnObjects: true })}
        picture={<CylinderGlyph refrigerantId="r410a" level={0.6} height={112} />}
        action={{
          icon: 'tag-plus-outline',
          title: t('cylinders.list.add.NewCylinder.title'),
          onPress: () => navigation.navigate('NewCylinder'),
        }}
      />
    </ScrollBody>
  );
}

function CylinderList({ initialFilter }: { initialFilter?: CylinderFilter }) {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState({ ...DEFAULT_FILTER, ...initialFilter });
  const updateFilter = (patch: CylinderFilter) => setFilter(current => ({ ...current, ...patch }));
  // Reads run in order, so `choices` has loaded by the time that the list can be empty.
  const choices = useCylinderFilterChoicesQuery().data;
  const cylinders = useCylindersInfiniteQuery(filter);

  // A search for a cylinder that has gone should find it, not report that there is no such tag.
  const isNoneOnHand =
    filter.status === 'onHand' && cylinders.isSuccess && itemsOf(cylinders).length === 0;
  const anyStatusTotals = useCylinderTotalsQuery(
    { ...filter, status: undefined },
    { skip: !isNoneOnHand },
  );
  const count = (isNoneOnHand && anyStatusTotals.data?.count) || 0;

  if (choices?.hasCylinders === false) return <NoCylindersYet />;

  const scanButton = (
    <GlyphButton
      icon="barcode-scan"
      edge="end"
      label={t('pickers.cylinder.scan')}
      onPress={() => navigation.navigate('Scan')}
    />
  );
  return (
    <PagedList
      query={cylinders}
      renderRow={cylinder => <CylinderRow cylinder={cylinder} />}
      controls={
        <>
          <SearchBox
            placeholder={t('pickers.cylinder.search')}
            value={filter.search ?? ''}
            onChange={search => updateFilter({ search })}
            action={scanButton}
          />
          <CylinderFilters choices={choices} filter={filter} onChange={updateFilter} />
          <TotalsAndSort filter={filter} onChange={updateFilter} />
        </>
      }
      none={{
        icon: 'propane-tank-outline',
        title: t('cylinders.list.noneOnHand.title'),
        body: t('cylinders.list.noneOnHand.body', { count }),
        action: {
          kind: 'secondary',
          title: t('cylinders.list.noneOnHand.show', { count }),
          onPress: () => updateFilter({ status: undefined }),
        },
      }}
      onClear={count === 0 && (() => setFilter({ ...DEFAULT_FILTER, sort: filter.sort }))}
    />
  );
}
