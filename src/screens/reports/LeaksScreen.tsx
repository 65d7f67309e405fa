import { LevelBar } from '../../components/charts/LevelBar';
import { Row } from '../../components/lists/Row';
import { Pounds } from '../../components/Pounds';
import { StatStrip } from '../../components/StatStrip';
import type { EquipmentLeak, LeakReport, SiteLeak } from '../../database/reports/leaks';
import { leakShare } from '../../domain/leaks';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted, formatSiteName } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useReportPeriod } from '../../store/reportMonth';
import { useLeakReportQuery } from '../../store/reports';
import { gasColor, useColors } from '../../theme';
import { scaleOf } from './charts';
import { formatCount, Note } from './figures';
import { ReportBody, rowsOf } from './ReportBody';
import { ReportFrame } from './ReportFrame';

export function LeaksScreen() {
  const query = useLeakReportQuery(useReportPeriod());
  return (
    <ReportFrame
      report="leaks"
      query={query}
      isEmpty={({ sites }) => sites.length === 0}
      body={Leaks}
    />
  );
}

function Leaks({ sites, equipment, totals }: LeakReport) {
  const scale = scaleOf(sites, site => site.leakedLb);
  return (
    <ReportBody
      groups={[
        {
          title: t('reports.leaks.bySite'),
          rows: rowsOf(sites, leak => <SiteLeakRow leak={leak} scale={scale} />),
        },
        {
          title: t('reports.leaks.byEquipment'),
          rows: rowsOf(equipment, leak => <EquipmentLeakRow leak={leak} scale={scale} />),
        },
      ]}
    >
      <StatStrip
        stats={[
          { value: formatWeight(totals.leakedLb), label: t('reports.usage.lbLeaked') },
          {
            value: formatCount(sites.length),
            label: t('reports.leaks.siteCount', { count: sites.length }),
          },
          {
            value: formatCount(totals.charges),
            label: t('reports.leaks.chargeCount', { count: totals.charges }),
          },
        ]}
      />
    </ReportBody>
  );
}

function SiteLeakRow({ leak, scale }: { leak: SiteLeak; scale: number }) {
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <Row
      title={formatSiteName(leak.siteName)}
      detail={dotted(leak.address, t('reports.leaks.charges', { count: leak.charges }))}
      trailing={<Pounds lb={leak.leakedLb} />}
      onPress={() => navigation.navigate('Site', { siteId: leak.siteId })}
    >
      <LevelBar share={leak.leakedLb / scale} color={colors.primary} />
    </Row>
  );
}

function EquipmentLeakRow({ leak, scale }: { leak: EquipmentLeak; scale: number }) {
  const navigation = useAppNavigation();
  const { siteId, equipmentId, leakedLb } = leak;
  const percent = leakShare(leakedLb, leak.fullChargeLb);
  return (
    <Row
      title={leak.equipmentName ?? t('reports.leaks.noEquipment')}
      detail={dotted(leak.siteName, leak.refrigerantCode)}
      trailing={
        <>
          <Pounds lb={leakedLb} />
          {percent !== null && <Note>{t('reports.leaks.share', { percent })}</Note>}
        </>
      }
      onPress={() =>
        equipmentId === null
          ? navigation.navigate('Site', { siteId })
          : navigation.navigate('Equipment', { equipmentId })
      }
    >
      <LevelBar share={leakedLb / scale} color={gasColor(leak.refrigerantId)} />
    </Row>
  );
}
