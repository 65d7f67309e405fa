import { memo, useState } from 'react';
import { Badge } from '../../components/Badge';
import { TextButton } from '../../components/buttons/TextButton';
import { IconDisc } from '../../components/Icon';
import { FirstRows } from '../../components/lists/FirstRows';
import { Loaded } from '../../components/lists/Loaded';
import { itemsOf } from '../../components/lists/PagedList';
import { Row, Rows } from '../../components/lists/Row';
import { CylinderRow } from '../../components/records/CylinderRow';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { CylinderFilter } from '../../database/cylinders';
import type { EquipmentView } from '../../database/equipment';
import type { Usage } from '../../database/usage';
import type { Site } from '../../domain/records';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useCylindersInfiniteQuery } from '../../store/cylinders';
import { useOrderCountQuery, useOrdersInfiniteQuery } from '../../store/orders';
import { useEquipmentUsageQuery } from '../../store/sites';
import { OrderRow } from '../orders/OrderRow';
import { chargeSummary } from './EquipmentPicker';
import { EquipmentSheet } from './EquipmentSheet';
import { usageFigure } from './Usage';

const ROWS_SHOWN = 4;

const EquipmentRow = memo(function EquipmentRow({ unit }: { unit: EquipmentView & Usage }) {
  const navigation = useAppNavigation();
  return (
    <Row
      leading={<IconDisc name="hvac" tone={unit.deleted ? 'neutral' : 'info'} />}
      title={unit.name}
      badges={unit.deleted && <Badge tone="neutral" label={t('journal.deleted')} />}
      detail={chargeSummary(unit)}
      trailing={usageFigure(unit)}
      onPress={() => navigation.navigate('Equipment', { equipmentId: unit.id })}
    />
  );
});

export function EquipmentSection({ site }: { site: Site }) {
  const openSheet = useOpenSheet();
  const [rowsShown, setRowsShown] = useState(ROWS_SHOWN);

  async function add() {
    // The new row could otherwise be among those that are out of sight.
    if (await openSheet(EquipmentSheet, { siteId: site.id })) setRowsShown(Infinity);
  }

  return (
    <Section
      title={t('pickers.equipment.label')}
      action={!site.deleted && { icon: 'plus', title: t('common.add'), onPress: add }}
    >
      <Loaded inline query={useEquipmentUsageQuery(site.id)}>
        {units => (
          <Rows empty={t('sites.equipment.none')}>
            {units.slice(0, rowsShown).map(unit => (
              <EquipmentRow key={unit.id} unit={unit} />
            ))}
            {units.length > rowsShown && (
              <TextButton
                icon="chevron-down"
                title={t('common.viewAllCount', { count: units.length })}
                onPress={() => setRowsShown(Infinity)}
              />
            )}
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}

export function OrdersSection({ siteId }: { siteId: string }) {
  const navigation = useAppNavigation();
  const orders = useOrdersInfiniteQuery({ siteId });
  const count = useOrderCountQuery({ siteId }).data?.count ?? 0;
  return (
    <Section
      title={t('orders.title')}
      action={
        count > ROWS_SHOWN && {
          title: t('common.viewAllCount', { count }),
          onPress: () => navigation.navigate('Orders', { siteId }),
        }
      }
    >
      <FirstRows
        query={orders}
        most={ROWS_SHOWN}
        renderRow={order => <OrderRow key={order.id} order={order} seenFrom="site" />}
        empty={t('orders.noneAtSite')}
      />
    </Section>
  );
}

/** Most sites keep none, and then there is no section. */
export function CylindersSection({ site }: { site: Site }) {
  const navigation = useAppNavigation();
  const filter: CylinderFilter = {
    status: 'onHand',
    location: { locationType: 'site', locationLabel: site.name, locationSiteId: site.id },
  };
  const cylinders = itemsOf(useCylindersInfiniteQuery(filter));
  if (cylinders.length === 0) return null;
  return (
    <Section
      title={t('sites.cylindersHere')}
      action={
        cylinders.length > ROWS_SHOWN && {
          title: t('common.viewAll'),
          onPress: () => navigation.navigate('Cylinders', { filter }),
        }
      }
    >
      <Rows>
        {cylinders.slice(0, ROWS_SHOWN).map(cylinder => (
          <CylinderRow key={cylinder.id} cylinder={cylinder} />
        ))}
      </Rows>
    </Section>
  );
}
