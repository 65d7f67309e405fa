import { useState } from 'react';
import { IconDisc } from '../../components/Icon';
import { itemsOf } from '../../components/lists/PagedList';
import { Row, Rows } from '../../components/lists/Row';
import { Section } from '../../components/Section';
import { PickSheet } from '../../components/sheets/PickSheet';
import { useOpenSheet, type SheetProps } from '../../components/sheets/SheetHost';
import type { Site } from '../../domain/records';
import { t } from '../../i18n';
import { usePreferences } from '../../store/phone';
import { useRecentSitesQuery, useSiteRecordsInfiniteQuery } from '../../store/sites';
import { SiteSheet } from './SiteSheet';

// A list no longer than this is all in sight, and needs no short cut.
const SITES_IN_SIGHT = 6;

export function SitePicker({ close }: SheetProps<Site>) {
  const openSheet = useOpenSheet();
  const [search, setSearch] = useState('');
  const sites = useSiteRecordsInfiniteQuery({ search });
  const recent = useRecentSitesQuery(usePreferences().technician).data ?? [];

  const row = (site: Site, icon: 'office-building-outline' | 'history') => (
    <Row
      key={site.id}
      leading={<IconDisc name={icon} />}
      title={site.name}
      detail={site.address}
      chevron={false}
      onPress={() => close(site)}
    />
  );

  async function add() {
    const site = await openSheet(SiteSheet, { name: search });
    if (site) close(site);
  }

  return (
    <PickSheet
      title={t('pickers.site.choose')}
      search={{ placeholder: t('pickers.site.search'), value: search, onChange: setSearch }}
      query={sites}
      header={
        search === '' &&
        recent.length > 0 &&
        itemsOf(sites).length > SITES_IN_SIGHT && (
          <>
            <Section title={t('pickers.site.recent')}>
              <Rows>{recent.map(site => row(site, 'history'))}</Rows>
            </Section>
            <Section title={t('pickers.site.all')} />
          </>
        )
      }
      renderRow={site => row(site, 'office-building-outline')}
      none={{ icon: 'office-building-outline', ...t('pickers.site.none', { returnObjects: true }) }}
      add={{ title: t('pickers.site.add'), onPress: add }}
      onDismiss={close}
    />
  );
}
