import { Loaded } from '../../components/lists/Loaded';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/Screen';
import { StatStrip } from '../../components/StatStrip';
import type { Purchase } from '../../database/purchases';
import { groupThousands } from '../../domain/decimal';
import { formatMoney } from '../../domain/money';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { usePurchaseLinesInfiniteQuery, usePurchaseQuery } from '../../store/deliveries';
import { PurchaseLineRow, purchaseTitle } from './rows';
import { SupplierLink } from './SupplierLink';

const statsOf = ({ cylinders, netLb, costUsd }: Purchase) => [
  {
    value: groupThousands(String(cylinders)),
    label: t('suppliers.purchase.cylinders', { count: cylinders }),
  },
  { value: formatWeight(netLb), label: t('suppliers.purchase.received') },
  ...(costUsd === null
    ? []
    : [{ value: formatMoney(costUsd), label: t('suppliers.purchase.cost') }]),
];

export function PurchaseScreen({ route: { params: key } }: ScreenProps<'Purchase'>) {
  const { supplierId, date, isOpening } = key;
  const header = (
    <>
      <SupplierLink
        supplierId={supplierId}
        detail={t(isOpening ? 'suppliers.purchase.taggedOn' : 'suppliers.purchase.receivedOn', {
          date,
        })}
      />
      <Loaded inline query={usePurchaseQuery(key)}>
        {purchase => <StatStrip stats={statsOf(purchase)} />}
      </Loaded>
    </>
  );
  return (
    <Screen title={purchaseTitle(key)}>
      <PagedList
        query={usePurchaseLinesInfiniteQuery(key)}
        header={header}
        renderRow={line => <PurchaseLineRow line={line} />}
        none={{ ...t('suppliers.purchase.none', { returnObjects: true }), icon: 'package-variant' }}
      />
    </Screen>
  );
}
