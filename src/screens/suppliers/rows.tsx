import { Badge } from '../../components/Badge';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/lists/Row';
import { Pounds } from '../../components/Pounds';
import { AlertBadges, CylinderPicture } from '../../components/records/CylinderRow';
import { ACTION_LOOKS } from '../../components/records/entryWords';
import { Text } from '../../components/Text';
import type { CylinderView } from '../../database/cylinders';
import type { Purchase, PurchaseKey, PurchaseLine } from '../../database/purchases';
import type { SupplierAccount } from '../../database/suppliers';
import { formatMoney, type Cents } from '../../domain/money';
import { t } from '../../i18n';
import { dayName, dotted, locationName, stacked } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useToday } from '../../store/phone';

const depositFigure = (depositUsd: Cents | null, words: string) =>
  !!depositUsd && (
    <>
      <Text variant="figure">{formatMoney(depositUsd)}</Text>
      <Text variant="note" color="muted">
        {words}
      </Text>
    </>
  );

const weightAndCost = ({ netLb, costUsd }: Purchase | PurchaseLine) => (
  <>
    <Pounds lb={netLb} />
    {costUsd !== null && (
      <Text variant="note" color="muted">
        {formatMoney(costUsd)}
      </Text>
    )}
  </>
);

export function SupplierRow({ supplier }: { supplier: SupplierAccount }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { openRentals, firstDueDate } = supplier;
  const isOverdue = firstDueDate !== null && firstDueDate < today;
  return (
    <Row
      leading={<IconDisc name="truck-outline" />}
      title={supplier.name}
      badges={isOverdue && <Badge tone="danger" label={t('journal.alertBadge.rentalOverdue')} />}
      detail={stacked(supplier.returnLocation, t('suppliers.rentalCount', { count: openRentals }))}
      trailing={depositFigure(supplier.depositsUsd, t('suppliers.held'))}
      onPress={() => navigation.navigate('Supplier', { supplierId: supplier.id })}
    />
  );
}

/** An open rental, or an owned cylinder with a deposit on it. */
export function OutstandingRow({ cylinder }: { cylinder: CylinderView }) {
  const navigation = useAppNavigation();
  const { rentalDueDate: due } = cylinder;
  return (
    <Row
      leading={<CylinderPicture cylinder={cylinder} />}
      title={cylinder.tag}
      badges={<AlertBadges cylinder={cylinder} />}
      detail={stacked(
        due && t('suppliers.due', { due }),
        dotted(cylinder.refrigerantCode, locationName(cylinder)),
      )}
      trailing={depositFigure(cylinder.depositUsd, t('suppliers.deposit'))}
      onPress={() => navigation.navigate('Cylinder', { cylinderId: cylinder.id })}
    />
  );
}

export const purchaseTitle = ({ reference, isOpening }: PurchaseKey) =>
  reference
    ? t('suppliers.purchase.invoice', { reference })
    : t(isOpening ? 'suppliers.purchase.tagged' : 'suppliers.purchase.delivery');

export function PurchaseRow({ purchase }: { purchase: Purchase }) {
  const navigation = useAppNavigation();
  const { supplierId, date, reference, isOpening } = purchase;
  return (
    <Row
      leading={<IconDisc name={ACTION_LOOKS[isOpening ? 'opening' : 'acquire'].icon} />}
      title={purchaseTitle(purchase)}
      detail={dotted(
        dayName(date, useToday()),
        t('journal.cylinders', { count: purchase.cylinders }),
      )}
      trailing={weightAndCost(purchase)}
      onPress={() => navigation.navigate('Purchase', { supplierId, date, reference, isOpening })}
    />
  );
}

export function PurchaseLineRow({ line }: { line: PurchaseLine }) {
  const navigation = useAppNavigation();
  return (
    <Row
      leading={<CylinderPicture cylinder={line} />}
      title={line.tag}
      detail={dotted(line.refrigerantCode, t(`journal.type.${line.type}`))}
      trailing={weightAndCost(line)}
      onPress={() => navigation.navigate('Cylinder', { cylinderId: line.cylinderId })}
    />
  );
}
