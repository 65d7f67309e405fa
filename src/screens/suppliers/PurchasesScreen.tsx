import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { usePurchasesInfiniteQuery } from '../../store/deliveries';
import { PurchaseRow } from './rows';
import { SupplierLink } from './SupplierLink';

export function PurchasesScreen({ route }: ScreenProps<'Purchases'>) {
  const { supplierId } = route.params;
  return (
    <Screen title={t('suppliers.purchases.title')}>
      <PagedList
        query={usePurchasesInfiniteQuery(supplierId)}
        header={<SupplierLink supplierId={supplierId} />}
        renderRow={purchase => <PurchaseRow purchase={purchase} />}
        none={{
          ...t('suppliers.purchases.none', { returnObjects: true }),
          icon: 'package-variant-closed',
        }}
      />
    </Screen>
  );
}
