import { z } from 'zod';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { LiveResult } from '../../../components/Notice';
import { RETIRE_REASONS } from '../../../domain/records';
import type { Weight } from '../../../domain/weight';
import { t } from '../../../i18n';
import { ActionSheet, type ActionProps } from './ActionSheet';

function WriteOff({ lb, detail }: { lb: Weight; detail: string }) {
  return lb > 0 ? (
    <LiveResult tone="warning" result={t('cylinders.preview.writtenOff', { lb })} detail={detail} />
  ) : (
    <LiveResult result={t('cylinders.preview.nothingWrittenOff')} detail={detail} />
  );
}

export function MarkEmptySheet(props: ActionProps) {
  return (
    <ActionSheet
      {...props}
      action="empty"
      rules={z.object({})}
      start={{}}
      describe={({ movedLb }) => (
        <WriteOff lb={movedLb} detail={t('cylinders.actions.empty.stays')} />
      )}
    />
  );
}

export function RetireSheet(props: ActionProps) {
  return (
    <ActionSheet
      {...props}
      action="retire"
      rules={z.object({ retireReason: z.enum(RETIRE_REASONS) })}
      start={{ retireReason: 'scrapped' }}
      describe={({ movedLb }) => (
        <WriteOff lb={movedLb} detail={t('cylinders.actions.retire.leaves')} />
      )}
    >
      {({ control }) => (
        <SegmentedField
          control={control}
          name="retireReason"
          label={t('cylinders.actions.retire.reason')}
          options={RETIRE_REASONS.map(value => ({
            value,
            label: t(`journal.retireReason.${value}`),
          }))}
        />
      )}
    </ActionSheet>
  );
}
