import { TextButton } from '../../components/buttons/TextButton';
import { Row } from '../../components/lists/Row';
import { Notice } from '../../components/Notice';
import { StatStrip, type Stat } from '../../components/StatStrip';
import type { GasRevenue, RevenueReport } from '../../database/reports/revenue';
import { formatMoney, type Cents } from '../../domain/money';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useReportPeriod } from '../../store/reportMonth';
import { useRevenueReportQuery } from '../../store/reports';
import { gasColor } from '../../theme';
import { Gauges, scaleOf } from './charts';
import { MarginPerLb, Note, whyNoMargin } from './figures';
import { ReportBody, rowsOf } from './ReportBody';
import { ReportFrame } from './ReportFrame';

const AMOUNTS = ['revenueUsd', 'costUsd', 'marginUsd'] as const;

export function RevenueScreen() {
  const query = useRevenueReportQuery(useReportPeriod());
  return (
    <ReportFrame
      report="revenue"
      query={query}
      isEmpty={({ gases }) => gases.length === 0}
      body={Revenue}
    />
  );
}

const moneyStat = (
  label: string,
  cents: Cents | null,
  unknown: string = t('common.noPrice'),
): Stat =>
  cents === null
    ? { label, value: unknown, color: 'muted' }
    : { label, value: formatMoney(cents), color: cents < 0 ? 'danger' : 'text' };

function Revenue({ gases, totals }: RevenueReport) {
  const { soldLb, putBackLb } = totals;
  const scale = scaleOf(gases, gas => Math.max(gas.revenueUsd ?? 0, gas.costUsd ?? 0));
  return (
    <ReportBody
      groups={[
        {
          title: t('reports.revenue.byGas'),
          rows: rowsOf(gases, gas => <GasRevenueRow gas={gas} scale={scale} />),
        },
      ]}
    >
      <StatStrip
        stats={[
          moneyStat(t('reports.revenue.headline'), totals.marginPerLb, whyNoMargin(soldLb)),
          { value: formatWeight(soldLb), label: t('reports.revenue.lbSold') },
        ]}
      />
      <StatStrip
        stats={AMOUNTS.map(name => moneyStat(t(`reports.revenue.${name}`), totals[name]))}
      />
      <MissingPrices gases={gases.filter(gas => gas.marginUsd === null)} />
      {putBackLb > 0 && <Note>{t('reports.revenue.putBack', { putBackLb })}</Note>}
    </ReportBody>
  );
}

function MissingPrices({ gases }: { gases: GasRevenue[] }) {
  const navigation = useAppNavigation();
  if (gases.length === 0) return null;
  return (
    <Notice tone="warning" text={t('reports.revenue.unpriced')}>
      {gases.map(({ refrigerantId, refrigerantCode }) => (
        <TextButton
          key={refrigerantId}
          color="warning"
          title={t('reports.revenue.setPrice', { gas: refrigerantCode })}
          onPress={() => navigation.navigate('Refrigerant', { refrigerantId })}
        />
      ))}
    </Notice>
  );
}

function GasRevenueRow({ gas, scale }: { gas: GasRevenue; scale: number }) {
  const navigation = useAppNavigation();
  const { refrigerantId, soldLb, putBackLb } = gas;
  return (
    <Row
      title={gas.refrigerantCode}
      detail={dotted(
        soldLb > 0 && t('reports.revenue.sold', { soldLb }),
        putBackLb > 0 && t('reports.usage.putBack', { putBackLb }),
      )}
      trailing={<MarginPerLb {...gas} />}
      onPress={() => navigation.navigate('Refrigerant', { refrigerantId })}
    >
      {soldLb > 0 && (
        <Gauges
          scale={scale}
          gauges={AMOUNTS.map(name => ({
            label: t(`reports.revenue.${name}`),
            amount: gas[name],
            text: gas[name] === null ? t('common.noPrice') : formatMoney(gas[name]),
            color: gasColor(refrigerantId),
          }))}
        />
      )}
    </Row>
  );
}
