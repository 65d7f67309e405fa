import type { ComponentType } from 'react';
import { Button } from '../../components/buttons/Button';
import { BlankSlate } from '../../components/lists/BlankSlate';
import { Loaded, type QueryState } from '../../components/lists/Loaded';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { t } from '../../i18n';
import type { ReportName } from '../../services/exports/reportFiles';
import { useReportPeriod } from '../../store/reportMonth';
import { useExportReportMutation } from '../../store/reports';
import { REPORTS } from './catalogue';
import { MonthBar } from './MonthBar';
import { useExport } from './useExport';

interface ReportFrameProps<Data> {
  report: ReportName;
  /** `currentData` is shown, so that one month's figures never stand under another's name. */
  query: QueryState<Data> & { currentData?: Data };
  isEmpty: (data: Data) => boolean;
  body: ComponentType<Data>;
}

/** What every report has: its month, its loading and empty states, and Export CSV. */
export function ReportFrame<Data extends object>({
  report,
  query,
  isEmpty,
  body: Body,
}: ReportFrameProps<Data>) {
  const period = useReportPeriod();
  const [exportReport, { isLoading }] = useExportReportMutation();
  const share = useExport(shareFile => exportReport({ report, period, shareFile }));
  return (
    <Screen
      title={t(`reports.${report}.title`)}
      footer={
        <Button
          title={t('reports.exportCsv')}
          icon="export-variant"
          busy={isLoading}
          onPress={share}
        />
      }
    >
      <MonthBar />
      <Loaded query={{ ...query, data: query.currentData }}>
        {data =>
          isEmpty(data) ? (
            <ScrollBody>
              <BlankSlate
                icon={REPORTS[report].icon}
                title={t(`reports.${report}.noneTitle`)}
                body={t(`reports.${report}.noneBody`, { month: period.month })}
              />
            </ScrollBody>
          ) : (
            <Body key={period.month} {...data} />
          )
        }
      </Loaded>
    </Screen>
  );
}
