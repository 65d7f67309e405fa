import { Badge } from '../../components/Badge';
import { Row } from '../../components/lists/Row';
import { StatStrip } from '../../components/StatStrip';
import type { OpenRental, RentalReport, SupplierRentals } from '../../database/reports/rentals';
import { formatMoney } from '../../domain/money';
import { t } from '../../i18n';
import { dotted, stacked } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useReportPeriod } from '../../store/reportMonth';
import { useRentalReportQuery } from '../../store/reports';
import { Amount, formatCount, Note } from './figures';
import { HeldCylinderRow } from './HeldCylinderRow';
import { ReportBody, rowsOf } from './ReportBody';
import { ReportFrame } from './ReportFrame';

export function RentalsScreen() {
  const query = useRentalReportQuery(useReportPeriod());
  return (
    <ReportFrame
      report="rentals"
      query={query}
      isEmpty={({ rentals }) => rentals.length === 0}
      body={Rentals}
    />
  );
}

function Rentals({ asOf, rentals, suppliers, totals }: RentalReport) {
  return (
    <ReportBody
      groups={[
        {
          title: t('reports.rentals.bySupplier'),
          rows: rowsOf(suppliers, supplier => <LenderRow {...supplier} />),
        },
        {
          title: t('reports.rentals.cylinders'),
          rows: rowsOf(rentals, rental => <RentalRow {...rental} />),
        },
      ]}
    >
      <StatStrip
        stats={[
          { value: formatCount(totals.open), label: t('reports.rentals.headline') },
          {
            value: formatCount(totals.overdue),
            label: t('reports.rentals.overdue'),
            color: totals.overdue > 0 ? 'danger' : 'text',
          },
          { value: formatMoney(totals.depositUsd), label: t('reports.rentals.deposits') },
        ]}
      />
      <Note>{t('reports.rentals.asOf', { asOf })}</Note>
    </ReportBody>
  );
}

function LenderRow({
  supplierId,
  supplierName,
  returnLocation,
  open,
  overdue,
  depositUsd,
}: SupplierRentals) {
  const navigation = useAppNavigation();
  return (
    <Row
      title={supplierName ?? t('common.notRecorded')}
      badges={
        overdue > 0 && (
          <Badge tone="danger" label={t('reports.rentals.overdueCount', { count: overdue })} />
        )
      }
      detail={dotted(
        t('journal.cylinders', { count: open }),
        returnLocation && t('reports.rentals.returnTo', { place: returnLocation }),
      )}
      trailing={<Amount cents={depositUsd} label={t('reports.rentals.deposits')} />}
      onPress={
        supplierId === null ? undefined : () => navigation.navigate('Supplier', { supplierId })
      }
    />
  );
}

function RentalRow({ rentalDueDate, daysOverdue, depositUsd, ...rental }: OpenRental) {
  return (
    <HeldCylinderRow
      cylinder={rental}
      badges={
        daysOverdue > 0 && (
          <Badge tone="danger" label={t('reports.rentals.daysOverdue', { count: daysOverdue })} />
        )
      }
      detail={stacked(
        dotted(
          rentalDueDate && t('reports.rentals.due', { date: rentalDueDate }),
          t('reports.rentals.held', { count: rental.daysHeld }),
        ),
        dotted(rental.refrigerantCode, rental.supplierName),
      )}
      trailing={
        depositUsd !== null && <Amount cents={depositUsd} label={t('reports.rentals.deposit')} />
      }
    />
  );
}
