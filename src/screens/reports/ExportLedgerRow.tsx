import { useState } from 'react';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/lists/Row';
import { t } from '../../i18n';
import { useExportLedgerMutation } from '../../store/reports';
import { useExport } from './useExport';

export function ExportLedgerRow() {
  // The export outlives this row, and a second one at the same time would write to the same file.
  const [exportLedger, { isLoading }] = useExportLedgerMutation({ fixedCacheKey: 'ledger' });
  const [percent, setPercent] = useState(0);
  const share = useExport(shareFile => {
    setPercent(0);
    return exportLedger({ shareFile, onProgress: done => setPercent(Math.floor(done * 100)) });
  });
  return (
    <Row
      leading={<IconDisc name="export-variant" />}
      title={t('reports.ledger.title')}
      detail={
        isLoading && percent < 100
          ? t('reports.ledger.progress', { count: percent })
          : t('reports.ledger.detail')
      }
      onPress={() => isLoading || share()}
    />
  );
}
