import { IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { Loaded } from '../../components/lists/Loaded';
import { Row } from '../../components/lists/Row';
import { Pounds } from '../../components/Pounds';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import type { Headlines } from '../../database/reports/headlines';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import type { ReportName } from '../../services/exports/reportFiles';
import { useReportPeriod } from '../../store/reportMonth';
import { useReportHeadlinesQuery } from '../../store/reports';
import { REPORTS } from './catalogue';
import { formatCount, MarginPerLb, Note } from './figures';
import { MonthBar } from './MonthBar';

const NAMES = Object.keys(REPORTS) as ReportName[];
const WEIGHTS = {
  compliance: 'recoveredLb',
  usage: 'chargedLb',
  leaks: 'leakedLb',
  inventory: 'stockLb',
} as const;

export function ReportsScreen() {
  const navigation = useAppNavigation();
  const query = useReportHeadlinesQuery(useReportPeriod());
  return (
    <Screen title={t('reports.title')}>
      <MonthBar />
      <Loaded query={query}>
        {headlines => (
          <ScrollBody>
            {NAMES.map(report => (
              <Card key={report} flush>
                <Row
                  leading={<IconDisc name={REPORTS[report].icon} />}
                  title={t(`reports.${report}.title`)}
                  detail={t(`reports.${report}.about`)}
                  trailing={<Headline report={report} headlines={headlines} />}
                  onPress={() => navigation.navigate(REPORTS[report].route)}
                />
              </Card>
            ))}

            <Note>{t('reports.footnote')}</Note>
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

function Headline({ report, headlines }: { report: ReportName; headlines: Headlines }) {
  if (report === 'revenue')
    return <MarginPerLb soldLb={headlines.chargedLb} marginPerLb={headlines.marginPerLb} />;
  return (
    <>
      {report === 'rentals' ? (
        <Text variant="figure">{formatCount(headlines.openRentals)}</Text>
      ) : (
        <Pounds lb={headlines[WEIGHTS[report]]} />
      )}
      <Note>{t(`reports.${report}.headline`)}</Note>
    </>
  );
}
