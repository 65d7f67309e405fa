import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipBar } from '../../components/buttons/Chip';
import { FilterChip } from '../../components/lists/FilterChip';
import { PagedList } from '../../components/lists/PagedList';
import { SearchBox } from '../../components/lists/SearchBox';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { OrderFilter } from '../../database/orders';
import { ORDER_STATUSES } from '../../domain/records';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useOrderCountQuery, useOrdersInfiniteQuery } from '../../store/orders';
import { useSiteQuery } from '../../store/sites';
import { OrderRow } from './OrderRow';

const STATUSES = ORDER_STATUSES.map(value => ({ value, label: t(`journal.orderStatus.${value}`) }));

export function OrdersScreen({ route }: ScreenProps<'Orders'>) {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<OrderFilter>(route.params ?? {});
  const { search = '', status, siteId } = filter;
  const orders = useOrdersInfiniteQuery(filter);
  const count = useOrderCountQuery(filter).data?.count ?? 0;
  const site = useSiteQuery(siteId ?? skipToken).currentData;
  const change = (changes: OrderFilter) => setFilter({ ...filter, ...changes });
  const add = () => navigation.navigate('OrderForm', { siteId });

  const controls = (
    <>
      <SearchBox
        placeholder={t('orders.search')}
        value={search}
        onChange={typed => change({ search: typed })}
      />
      <ChipBar>
        <FilterChip
          name={t('orders.status')}
          options={STATUSES}
          value={status}
          onChange={chosen => change({ status: chosen })}
        />
        {site && (
          <Chip
            selected
            icon="close"
            title={site.name}
            label={t('orders.allSites', { site: site.name })}
            onPress={() => change({ siteId: undefined })}
          />
        )}
      </ChipBar>
      {count > 0 && (
        <Text variant="note" color="muted">
          {t('orders.count', { count })}
        </Text>
      )}
    </>
  );
  return (
    <Screen
      title={t('orders.title')}
      action={<Button compact icon="plus" title={t('common.add')} onPress={add} />}
    >
      <PagedList
        query={orders}
        controls={controls}
        renderRow={order => <OrderRow order={order} seenFrom={siteId ? 'site' : 'log'} />}
        none={{
          ...t('orders.none', { returnObjects: true }),
          icon: 'clipboard-text-outline',
          action: { icon: 'plus', title: t('home.newOrder'), onPress: add },
        }}
        onClear={Object.values(filter).some(Boolean) && (() => setFilter({}))}
      />
    </Screen>
  );
}
