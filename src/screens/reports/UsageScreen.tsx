import { Row } from '../../components/lists/Row';
import { StatStrip } from '../../components/StatStrip';
import type { SiteUsage, UsageReport } from '../../database/reports/siteUsage';
import { formatWeight, type Weight } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted, formatSiteName } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useReportPeriod } from '../../store/reportMonth';
import { useUsageReportQuery } from '../../store/reports';
import { useColors } from '../../theme';
import { Gauges, scaleOf } from './charts';
import { ReportBody, rowsOf } from './ReportBody';
import { ReportFrame } from './ReportFrame';

export function UsageScreen() {
  const query = useUsageReportQuery(useReportPeriod());
  return (
    <ReportFrame
      report="usage"
      query={query}
      isEmpty={({ sites }) => sites.length === 0}
      body={Usage}
    />
  );
}

function Usage({ sites, totals }: UsageReport) {
  const scale = scaleOf(sites, site => Math.max(site.chargedLb, site.recoveredLb, site.leakedLb));
  return (
    <ReportBody
      groups={[
        {
          title: t('reports.usage.sites', { count: sites.length }),
          rows: rowsOf(sites, site => <SiteUsageRow site={site} scale={scale} />),
        },
      ]}
    >
      <StatStrip
        stats={[
          { value: formatWeight(totals.chargedLb), label: t('reports.usage.lbCharged') },
          { value: formatWeight(totals.recoveredLb), label: t('reports.usage.lbRecovered') },
          { value: formatWeight(totals.leakedLb), label: t('reports.usage.lbLeaked') },
        ]}
      />
    </ReportBody>
  );
}

const gauge = (label: string, amount: Weight, color: string) => ({
  label,
  amount,
  color,
  text: t('reports.usage.amount', { amount }),
});

function SiteUsageRow({ site, scale }: { site: SiteUsage; scale: number }) {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { siteId, putBackLb } = site;
  return (
    <Row
      title={formatSiteName(site.siteName)}
      detail={dotted(site.address, putBackLb > 0 && t('reports.usage.putBack', { putBackLb }))}
      onPress={() => navigation.navigate('Site', { siteId })}
    >
      <Gauges
        scale={scale}
        gauges={[
          gauge(t('journal.balance.charged'), site.chargedLb, colors.primary),
          gauge(t('journal.balance.recovered'), site.recoveredLb, colors.success),
          gauge(t('reports.usage.leaked'), site.leakedLb, colors.danger),
        ]}
      />
    </Row>
  );
}
