import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/lists/Loaded';
import { DeleteButton, DeletedNotice } from '../../components/records/deletion';
import { EditButton } from '../../components/records/EditButton';
import { IdentityCard } from '../../components/records/IdentityCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import type { Site } from '../../domain/records';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useSiteQuery } from '../../store/sites';
import { NewOrderButton } from '../orders/NewOrderButton';
import { CylindersSection, EquipmentSection, OrdersSection } from './SiteSections';
import { SiteSheet } from './SiteSheet';
import { WorkplaceUsage } from './Usage';

// On a narrow phone the header cuts a longer name short.
const HEADER_CHARACTERS = 28;

function SiteCard({ site: { name, address, lat, lng, notes } }: { site: Site }) {
  return (
    <IdentityCard picture={<IconDisc name="map-marker-outline" />} notes={notes}>
      {name.length > HEADER_CHARACTERS && (
        <Text variant="note" color="muted">
          {name}
        </Text>
      )}
      <Text selectable variant={address ? 'strong' : 'body'} color={address ? 'text' : 'muted'}>
        {address || t('sites.noAddress')}
      </Text>
      {lat !== null && lng !== null && (
        <Text selectable variant="note" color="muted">
          {`${lat}, ${lng}`}
        </Text>
      )}
    </IdentityCard>
  );
}

export function SiteScreen({ route }: ScreenProps<'Site'>) {
  const { siteId } = route.params;
  const openSheet = useOpenSheet();
  const query = useSiteQuery(siteId);
  const { data: site } = query;
  return (
    <Screen
      title={site?.name}
      action={
        site?.deleted === false && (
          <EditButton
            label={t('pickers.site.edit')}
            onEdit={() => openSheet(SiteSheet, { site })}
          />
        )
      }
      footer={site && <NewOrderButton site={site} />}
    >
      <Loaded query={query}>
        {shown => {
          const record = { table: 'sites', id: siteId, name: shown.name } as const;
          return (
            // The key returns to the top, where the notice is.
            <ScrollBody key={String(shown.deleted)}>
              {shown.deleted && <DeletedNotice {...record} />}
              <SiteCard site={shown} />
              <WorkplaceUsage siteId={siteId} />
              <EquipmentSection site={shown} />
              <OrdersSection siteId={siteId} />
              <CylindersSection site={shown} />
              {!shown.deleted && <DeleteButton {...record} title={t('sites.delete')} />}
            </ScrollBody>
          );
        }}
      </Loaded>
    </Screen>
  );
}
