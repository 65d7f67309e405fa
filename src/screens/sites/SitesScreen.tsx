import { memo, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipBar } from '../../components/buttons/Chip';
import { IconDisc } from '../../components/Icon';
import { PagedList } from '../../components/lists/PagedList';
import { Row } from '../../components/lists/Row';
import { SearchBox } from '../../components/lists/SearchBox';
import { Screen } from '../../components/Screen';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import type { SiteSummary } from '../../database/sites';
import { t } from '../../i18n';
import { dayName, stacked } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useToday } from '../../store/phone';
import { useSiteCountQuery, useSitesInfiniteQuery } from '../../store/sites';
import { SiteSheet } from './SiteSheet';
import { usageFigure } from './Usage';

const UNFILTERED = { search: '', deleted: false };

const SiteRow = memo(function SiteRow({ site }: { site: SiteSummary }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const visit = site.lastVisit
    ? t('sites.lastVisit', { day: dayName(site.lastVisit, today) })
    : t('sites.neverVisited');
  return (
    <Row
      leading={<IconDisc name="office-building-outline" tone={site.deleted ? 'neutral' : 'info'} />}
      title={site.name}
      badges={site.hasOpenOrder && <Badge label={t('sites.openOrder')} />}
      detail={stacked(site.address, visit)}
      trailing={usageFigure(site)}
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
    />
  );
});

export function SitesScreen() {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const [filter, setFilter] = useState(UNFILTERED);
  const { search, deleted } = filter;
  const sites = useSitesInfiniteQuery(filter);
  const { count = 0, hasDeleted = false } = useSiteCountQuery(filter).data ?? {};

  async function add() {
    const site = await openSheet(SiteSheet, { name: count === 0 ? search : '' });
    if (site) navigation.navigate('Site', { siteId: site.id });
  }

  const controls = (
    <>
      <SearchBox
        placeholder={t('pickers.site.search')}
        value={search}
        onChange={typed => setFilter({ deleted, search: typed })}
      />
      {(hasDeleted || deleted) && (
        <ChipBar>
          <Chip
            title={t('journal.deleted')}
            label={t(deleted ? 'sites.hideDeleted' : 'sites.showDeleted')}
            selected={deleted}
            icon={deleted ? 'close' : undefined}
            onPress={() => setFilter({ search, deleted: !deleted })}
          />
        </ChipBar>
      )}
      {count > 0 && (
        <Text variant="note" color="muted">
          {t(deleted ? 'sites.deletedCount' : 'sites.count', { count })}
        </Text>
      )}
    </>
  );
  return (
    <Screen
      title={t('sites.title')}
      action={<Button compact icon="plus" title={t('common.add')} onPress={add} />}
    >
      <PagedList
        query={sites}
        controls={controls}
        renderRow={site => <SiteRow site={site} />}
        none={{
          ...t('pickers.site.none', { returnObjects: true }),
          icon: 'office-building-outline',
          action: { icon: 'plus', title: t('pickers.site.add'), onPress: add },
        }}
        onClear={(search !== '' || deleted) && (() => setFilter(UNFILTERED))}
      />
    </Screen>
  );
}
