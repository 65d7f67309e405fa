import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { Wrap } from '../../components/layout';
import { Row } from '../../components/lists/Row';
import { Pounds } from '../../components/Pounds';
import { BalanceTable } from '../../components/records/BalanceTable';
import { StatusBadge } from '../../components/records/CylinderRow';
import { Section } from '../../components/Section';
import { useChoose } from '../../components/sheets/OptionSheet';
import { StatStrip } from '../../components/StatStrip';
import type { CylinderOnHand, Gap, InventoryReport } from '../../database/reports/inventory';
import { formatDayInYear } from '../../domain/calendar';
import { actionOf } from '../../domain/ledger/entries';
import { formatWeight, formatWeightChange } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted, locationName } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useReportPeriod } from '../../store/reportMonth';
import { useInventoryReportQuery } from '../../store/reports';
import { GasBars, scaleOf } from './charts';
import { formatCount, Note } from './figures';
import { HeldCylinderRow } from './HeldCylinderRow';
import { ReportBody, rowsOf } from './ReportBody';
import { ReportFrame } from './ReportFrame';

const ALL_GASES = '';

export function InventoryScreen() {
  const query = useInventoryReportQuery(useReportPeriod());
  return (
    <ReportFrame
      report="inventory"
      query={query}
      isEmpty={({ cylinders, balances }) => cylinders.length === 0 && balances.length === 0}
      body={Inventory}
    />
  );
}

function Inventory({ asOf, gases, cylinders, gaps, balances, balance, totals }: InventoryReport) {
  const count = cylinders.length;
  const scale = scaleOf(gases, gas => Math.max(gas.stockLb, gas.recoveredLb));
  const cylinderRows = (isRecovery: boolean) =>
    rowsOf(
      cylinders.filter(({ type }) => (type === 'recovery') === isRecovery),
      cylinder => <OnHandRow {...cylinder} />,
    );
  return (
    <ReportBody
      groups={[
        { title: t('journal.balance.unaccounted'), rows: rowsOf(gaps, gap => <GapRow {...gap} />) },
        { title: t('reports.inventory.supplyCylinders'), rows: cylinderRows(false) },
        { title: t('reports.inventory.recoveryCylinders'), rows: cylinderRows(true) },
      ]}
    >
      <StatStrip
        stats={[
          { value: formatWeight(totals.stockLb), label: t('reports.inventory.lbStock') },
          { value: formatWeight(totals.recoveredLb), label: t('reports.inventory.lbRecovered') },
          { value: formatCount(count), label: t('reports.inventory.cylinderCount', { count }) },
        ]}
      />
      <Wrap>
        <Note>{t('reports.inventory.asOf', { asOf })}</Note>
        {balance.unaccounted !== 0 && (
          <Badge
            tone="danger"
            label={t('journal.unaccounted', { change: formatWeightChange(balance.unaccounted) })}
          />
        )}
      </Wrap>
      <GasBars
        title={t('reports.inventory.stock')}
        gases={gases}
        lbOf={gas => gas.stockLb}
        scale={scale}
      />
      <GasBars
        title={t('reports.inventory.recoveredGas')}
        gases={gases}
        lbOf={gas => gas.recoveredLb}
        scale={scale}
      />
      <MonthBalance balance={balance} balances={balances} />
    </ReportBody>
  );
}

function MonthBalance({ balance, balances }: Pick<InventoryReport, 'balance' | 'balances'>) {
  const choose = useChoose();
  const [gasId, setGasId] = useState(ALL_GASES);
  const chosen = balances.find(gas => gas.refrigerantId === gasId);
  const allGases = t('reports.inventory.allGases');

  async function pickGas() {
    const options = [
      { value: ALL_GASES, label: allGases },
      ...balances.map(gas => ({ value: gas.refrigerantId, label: gas.refrigerantCode })),
    ];
    setGasId(
      (await choose({ title: t('reports.inventory.refrigerant'), options, value: gasId })) ?? gasId,
    );
  }

  return (
    <Section
      title={t('reports.inventory.balance')}
      action={{
        title: chosen?.refrigerantCode ?? allGases,
        icon: 'filter-variant',
        onPress: pickGas,
      }}
    >
      <BalanceTable balance={chosen ?? balance} />
    </Section>
  );
}

function GapRow(gap: Gap) {
  const navigation = useAppNavigation();
  return (
    <Row
      title={gap.tag}
      detail={dotted(
        formatDayInYear(gap.date),
        gap.refrigerantCode,
        t(`journal.action.${actionOf(gap)}`),
        gap.technician,
      )}
      trailing={<Pounds lb={gap.unaccountedLb} signed color="danger" />}
      onPress={() => navigation.navigate('Entry', { entryId: gap.entryId })}
    />
  );
}

function OnHandRow(cylinder: CylinderOnHand) {
  return (
    <HeldCylinderRow
      cylinder={cylinder}
      detail={dotted(cylinder.refrigerantCode, locationName(cylinder))}
      trailing={
        <>
          <Pounds lb={cylinder.netLb} />
          <StatusBadge cylinder={{ ...cylinder, deleted: false }} />
        </>
      }
    />
  );
}
