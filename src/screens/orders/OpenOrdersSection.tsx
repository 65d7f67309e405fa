import { TextButton } from '../../components/buttons/TextButton';
import { FirstRows } from '../../components/lists/FirstRows';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useOrderCountQuery, useOrdersInfiniteQuery } from '../../store/orders';
import { OrderRow } from './OrderRow';

const OPEN = { status: 'open' } as const;
const ROWS_SHOWN = 3;

/** For Home, where it is also the way to the whole log. */
export function OpenOrdersSection() {
  const navigation = useAppNavigation();
  const orders = useOrdersInfiniteQuery(OPEN);
  const count = useOrderCountQuery(OPEN).data?.count ?? 0;
  return (
    <Section
      title={t('orders.open.title')}
      action={{ title: t('orders.open.log'), onPress: () => navigation.navigate('Orders') }}
    >
      <FirstRows
        query={orders}
        most={ROWS_SHOWN}
        renderRow={order => <OrderRow key={order.id} order={order} seenFrom="home" />}
        empty={t('orders.open.none')}
      >
        {count > ROWS_SHOWN && (
          <TextButton
            title={t('orders.open.more', { count })}
            onPress={() => navigation.navigate('Orders', OPEN)}
          />
        )}
      </FirstRows>
    </Section>
  );
}
