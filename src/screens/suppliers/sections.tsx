import type { ReactElement } from 'react';
import { FirstRows } from '../../components/lists/FirstRows';
import { itemsOf, type PagedQuery } from '../../components/lists/PagedList';
import { Section } from '../../components/Section';
import type { OutstandingFilter } from '../../database/suppliers';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { usePurchasesInfiniteQuery } from '../../store/deliveries';
import { useOutstandingInfiniteQuery } from '../../store/suppliers';
import { OutstandingRow, PurchaseRow } from './rows';

const FIRST_ROWS = 4;

interface PagedSectionProps<Item> {
  title: string;
  empty: string;
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  onViewAll: () => void;
}

function PagedSection<Item>(props: PagedSectionProps<Item>) {
  const { title, empty, query, renderRow, onViewAll } = props;
  const items = itemsOf(query);
  return (
    <Section
      title={title}
      action={items.length > FIRST_ROWS && { title: t('common.viewAll'), onPress: onViewAll }}
    >
      <FirstRows query={query} most={FIRST_ROWS} renderRow={renderRow} empty={empty} />
    </Section>
  );
}

export function OutstandingSection({ supplierId, ownership }: OutstandingFilter) {
  const navigation = useAppNavigation();
  const query = useOutstandingInfiniteQuery({ supplierId, ownership });
  if (ownership === 'owned' && itemsOf(query).length === 0) return null;
  return (
    <PagedSection
      title={t(`suppliers.${ownership}.title`)}
      empty={t(`suppliers.${ownership}.none.body`)}
      query={query}
      renderRow={cylinder => <OutstandingRow key={cylinder.id} cylinder={cylinder} />}
      onViewAll={() => navigation.navigate('Outstanding', { supplierId, ownership })}
    />
  );
}

export function PurchasesSection({ supplierId }: { supplierId: string }) {
  const navigation = useAppNavigation();
  return (
    <PagedSection
      title={t('suppliers.purchases.title')}
      empty={t('suppliers.purchases.none.body')}
      query={usePurchasesInfiniteQuery(supplierId)}
      renderRow={purchase => <PurchaseRow key={purchase.id} purchase={purchase} />}
      onViewAll={() => navigation.navigate('Purchases', { supplierId })}
    />
  );
}
