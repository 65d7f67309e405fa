import { View } from 'react-native';
import { Card } from '../../components/layout';
import { Row } from '../../components/lists/Row';
import { Notice, NoticeAction } from '../../components/Notice';
import { StatStrip } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import type { GasRevenue, RevenueReport } from '../../database/reports/revenue';
import type { Earnings } from '../../domain/earnings';
import { formatDollars, formatMoney, type Cents } from '../../domain/money';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useReportPeriod } from '../../store/reportMonth';
import { useRevenueReportQuery } from '../../store/reports';
import { gasColor } from '../../theme';
import { Gauges, scaleOf } from './charts';
import { inkOf, MarginPerLb, Note, whyNoMargin } from './figures';
import { ReportBody, rowsOf } from './ReportBody';
import { ReportFrame } from './ReportFrame';

const AMOUNTS = ['revenueUsd', 'costUsd', 'marginUsd'] as const;
// Three larger amounts do not fit across a narrow phone with their cents.
const MOST_WITH_CENTS: Cents = 9_999_99;

function amountText(cents: Cents | null, largest: Cents): string {
  if (cents === null) return t('common.noPrice');
  return largest > MOST_WITH_CENTS ? formatDollars(cents) : formatMoney(cents);
}

const largestOf = ({ revenueUsd, costUsd }: Earnings) => Math.max(revenueUsd ?? 0, costUsd ?? 0);
const hasAmounts = ({ soldLb, revenueUsd, costUsd }: Earnings) =>
  soldLb > 0 && (revenueUsd !== null || costUsd !== null);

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

function Revenue({ gases, totals }: RevenueReport) {
  const { putBackLb } = totals;
  const scale = scaleOf(gases, largestOf);
  return (
    <ReportBody
      groups={[
        {
          title: t('reports.revenue.byGas'),
          rows: rowsOf(gases, gas => <GasRevenueRow gas={gas} scale={scale} />),
        },
      ]}
    >
      <MarginCard {...totals} />
      {hasAmounts(totals) && (
        <StatStrip
          stats={AMOUNTS.map(name => ({
            label: t(`reports.revenue.${name}`),
            value: amountText(totals[name], largestOf(totals)),
            color: inkOf(totals[name]),
          }))}
        />
      )}
      <MissingPrices gases={gases.filter(gas => gas.marginUsd === null)} />
      {putBackLb > 0 && <Note>{t('reports.revenue.putBack', { putBackLb })}</Note>}
    </ReportBody>
  );
}

function MarginCard({ soldLb, marginPerLb }: Earnings) {
  return (
    <Card>
      <View accessible>
        <Text
          variant={marginPerLb === null ? 'title' : 'hero'}
          color={inkOf(marginPerLb)}
          align="center"
        >
          {marginPerLb === null ? whyNoMargin(soldLb) : formatMoney(marginPerLb)}
        </Text>
        <Text color="muted" align="center">
          {t('reports.revenue.marginOn', { soldLb })}
        </Text>
      </View>
    </Card>
  );
}

function MissingPrices({ gases }: { gases: GasRevenue[] }) {
  const navigation = useAppNavigation();
  if (gases.length === 0) return null;
  return (
    <Notice tone="warning" text={t('reports.revenue.unpriced')}>
      {gases.map(({ refrigerantId, refrigerantCode }) => (
        <NoticeAction
          key={refrigerantId}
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
      {hasAmounts(gas) && (
        <Gauges
          scale={scale}
          gauges={AMOUNTS.map(name => ({
            label: t(`reports.revenue.${name}`),
            amount: gas[name],
            text: amountText(gas[name], scale),
            color: gasColor(refrigerantId),
          }))}
        />
      )}
    </Row>
  );
}
