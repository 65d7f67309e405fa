import { Fragment, type ReactElement } from 'react';
import { Loaded } from '../../components/lists/Loaded';
import { itemsOf, type PagedQuery } from '../../components/lists/PagedList';
import { Rows } from '../../components/lists/Row';
import { Section } from '../../components/Section';
import type { OutstandingFilter } from '../../database/suppliers';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { usePurchasesInfiniteQuery } from '../../store/deliveries';
import { useOutstandingInfiniteQuery } from '../../store/suppliers';
import { OutstandingRow, PurchaseRow } from './rows';

const FIRST_ROWS = 4;

interface FirstRowsProps<Item> {
  title: string;
  empty: string;
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  onViewAll: () => void;
}

function FirstRows<Item extends { id: string }>(props: FirstRowsProps<Item>) {
  const { title, empty, query, renderRow, onViewAll } = props;
  const items = itemsOf(query);
  return (
    <Section
      title={title}
      action={items.length > FIRST_ROWS && { title: t('common.viewAll'), onPress: onViewAll }}
    >
      <Loaded inline query={query}>
        {() => (
          <Rows empty={empty}>
            {items.slice(0, FIRST_ROWS).map(item => (
              <Fragment key={item.id}>{renderRow(item)}</Fragment>
            ))}
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}

export function OutstandingSection({ supplierId, ownership }: OutstandingFilter) {
  const navigation = useAppNavigation();
  const query = useOutstandingInfiniteQuery({ supplierId, ownership });
  if (ownership === 'owned' && itemsOf(query).length === 0) return null;
  return (
    <FirstRows
      title={t(`suppliers.${ownership}.title`)}
      empty={t(`suppliers.${ownership}.none.body`)}
      query={query}
      renderRow={cylinder => <OutstandingRow cylinder={cylinder} />}
      onViewAll={() => navigation.navigate('Outstanding', { supplierId, ownership })}
    />
  );
}

export function PurchasesSection({ supplierId }: { supplierId: string }) {
  const navigation = useAppNavigation();
  return (
    <FirstRows
      title={t('suppliers.purchases.title')}
      empty={t('suppliers.purchases.none.body')}
      query={usePurchasesInfiniteQuery(supplierId)}
      renderRow={purchase => <PurchaseRow purchase={purchase} />}
      onViewAll={() => navigation.navigate('Purchases', { supplierId })}
    />
  );
}
