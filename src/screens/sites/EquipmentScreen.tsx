import { skipToken } from '@reduxjs/toolkit/query';
import { IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { FirstRows } from '../../components/lists/FirstRows';
import { Loaded } from '../../components/lists/Loaded';
import { itemsOf } from '../../components/lists/PagedList';
import { Row, Rows } from '../../components/lists/Row';
import { DeleteButton, DeletedNotice } from '../../components/records/deletion';
import { EditButton } from '../../components/records/EditButton';
import { EntryRow } from '../../components/records/EntryRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { EquipmentView } from '../../database/equipment';
import type { Site } from '../../domain/records';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useEntriesInfiniteQuery } from '../../store/entries';
import { useEquipmentQuery, useSiteQuery } from '../../store/sites';
import { NewOrderButton } from '../orders/NewOrderButton';
import { chargeSummary } from './EquipmentPicker';
import { EquipmentSheet } from './EquipmentSheet';
import { LeakSection } from './LeakSection';
import { SiteLink } from './SiteLink';
import { WorkplaceUsage } from './Usage';

const ENTRIES_SHOWN = 5;

function EquipmentCard({ unit, site }: { unit: EquipmentView; site?: Site | null }) {
  return (
    <Card flush>
      <Rows>
        <Row
          leading={<IconDisc name="hvac" />}
          title={unit.systemType || t('pickers.equipment.label')}
          detail={chargeSummary(unit)}
        />
        {site && <SiteLink {...site} />}
      </Rows>
    </Card>
  );
}

function HistorySection({ unit: { id, siteId, name } }: { unit: EquipmentView }) {
  const navigation = useAppNavigation();
  const filter = { siteId, equipmentId: id };
  const query = useEntriesInfiniteQuery(filter);
  return (
    <Section
      title={t('sites.equipment.history')}
      action={
        itemsOf(query).length > ENTRIES_SHOWN && {
          title: t('common.viewAll'),
          onPress: () =>
            navigation.navigate('Entries', {
              title: t('sites.equipment.historyOf', { name }),
              filter,
            }),
        }
      }
    >
      <FirstRows
        query={query}
        most={ENTRIES_SHOWN}
        renderRow={entry => <EntryRow key={entry.id} entry={entry} seenFrom="site" />}
        empty={t('sites.equipment.noHistory')}
      />
    </Section>
  );
}

export function EquipmentScreen({ route }: ScreenProps<'Equipment'>) {
  const { equipmentId } = route.params;
  const openSheet = useOpenSheet();
  const query = useEquipmentQuery(equipmentId);
  const { data: equipment } = query;
  const site = useSiteQuery(equipment?.siteId ?? skipToken).data;
  const edit = () =>
    equipment && openSheet(EquipmentSheet, { siteId: equipment.siteId, equipment });
  return (
    <Screen
      title={equipment?.name}
      action={
        equipment?.deleted === false && (
          <EditButton label={t('pickers.equipment.edit')} onEdit={edit} />
        )
      }
      footer={equipment && site && <NewOrderButton site={site} equipment={equipment} />}
    >
      <Loaded query={query}>
        {unit => {
          const record = { table: 'equipment', id: equipmentId, name: unit.name } as const;
          return (
            <ScrollBody key={String(unit.deleted)}>
              {unit.deleted && <DeletedNotice {...record} />}
              <EquipmentCard unit={unit} site={site} />
              <WorkplaceUsage siteId={unit.siteId} equipmentId={equipmentId} />
              <LeakSection unit={unit} onEdit={edit} />
              <HistorySection unit={unit} />
              {!unit.deleted && <DeleteButton {...record} title={t('sites.equipment.delete')} />}
            </ScrollBody>
          );
        }}
      </Loaded>
    </Screen>
  );
}
