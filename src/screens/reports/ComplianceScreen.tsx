import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/lists/Row';
import { Notice, NoticeAction } from '../../components/Notice';
import { Pounds } from '../../components/Pounds';
import { StatStrip } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import type { ComplianceReport, Recovery, Shipment } from '../../database/reports/compliance';
import { formatDayInYear } from '../../domain/calendar';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted, formatSiteName, stacked } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useReportPeriod } from '../../store/reportMonth';
import { useComplianceReportQuery } from '../../store/reports';
import { GasBars, scaleOf } from './charts';
import { formatCount, Note } from './figures';
import { ReportBody, rowsOf } from './ReportBody';
import { ReportFrame } from './ReportFrame';

export function ComplianceScreen() {
  const query = useComplianceReportQuery(useReportPeriod());
  return (
    <ReportFrame
      report="compliance"
      query={query}
      isEmpty={({ gases }) => gases.length === 0}
      body={Compliance}
    />
  );
}

function Compliance({ companyName, recoveries, shipments, gases, totals }: ComplianceReport) {
  const count = recoveries.length;
  return (
    <ReportBody
      groups={[
        {
          title: t('reports.compliance.recoveries'),
          rows: rowsOf(recoveries, recovery => <RecoveryRow {...recovery} />),
          none: t('reports.compliance.noRecoveries'),
        },
        {
          title: t('reports.compliance.shipments'),
          rows: rowsOf(shipments, shipment => <ShipmentRow {...shipment} />),
          none: t('reports.compliance.noShipments'),
        },
      ]}
    >
      <StatStrip
        stats={[
          { value: formatWeight(totals.recoveredLb), label: t('reports.compliance.lbRecovered') },
          { value: formatCount(count), label: t('reports.compliance.recoveryCount', { count }) },
          { value: formatWeight(totals.sentLb), label: t('reports.compliance.lbSent') },
        ]}
      />
      <Letterhead companyName={companyName} />
      <GasBars title={t('reports.compliance.byGas')} gases={gases} lbOf={gas => gas.recoveredLb} />
      <GasBars
        title={t('reports.compliance.fromDisposal')}
        gases={gases}
        lbOf={gas => gas.disposalLb}
        scale={scaleOf(gases, gas => gas.recoveredLb)}
      />
      {count > 0 && totals.disposalLb === 0 && <Note>{t('reports.compliance.noDisposal')}</Note>}
    </ReportBody>
  );
}

function Letterhead({ companyName }: Pick<ComplianceReport, 'companyName'>) {
  const navigation = useAppNavigation();
  if (!companyName) {
    return (
      <Notice text={t('reports.compliance.noCompany')}>
        <NoticeAction
          title={t('reports.compliance.addCompany')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Notice>
    );
  }
  return (
    <View>
      <Text variant="strong">{companyName}</Text>
      <Note>{t('reports.compliance.basis')}</Note>
    </View>
  );
}

function RecoveryRow(recovery: Recovery) {
  const navigation = useAppNavigation();
  return (
    <Row
      title={formatSiteName(recovery.siteName)}
      badges={recovery.disposal && <Badge label={t('journal.disposal')} />}
      detail={stacked(
        dotted(formatDayInYear(recovery.date), recovery.refrigerantCode, recovery.address),
        dotted(recovery.equipmentName, recovery.technician),
      )}
      trailing={<Pounds lb={recovery.lb} />}
      onPress={() => navigation.navigate('Entry', { entryId: recovery.entryId })}
    />
  );
}

function ShipmentRow({ outcome, ...shipment }: Shipment) {
  const navigation = useAppNavigation();
  return (
    <Row
      title={shipment.recipient ?? t('common.notRecorded')}
      badges={
        outcome && (
          <Badge
            tone={outcome === 'reclaimed' ? 'success' : 'neutral'}
            label={t(`journal.outcome.${outcome}`)}
          />
        )
      }
      detail={stacked(
        dotted(formatDayInYear(shipment.date), shipment.refrigerantCode, shipment.tag),
        dotted(shipment.reference, shipment.technician),
      )}
      trailing={<Pounds lb={shipment.lb} />}
      onPress={() => navigation.navigate('Entry', { entryId: shipment.entryId })}
    />
  );
}
