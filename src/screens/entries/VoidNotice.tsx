import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import type { Entry } from '../../domain/records';
import { t } from '../../i18n';
import { instantName } from './moments';

interface VoidNoticeProps {
  /** A voided entry or order. */
  record: Pick<Entry, 'voidedBy' | 'voidedAt' | 'voidReason'>;
  /** `replaces` is for the screen of the entry that took the record's place. */
  wording?: 'voided' | 'replaced' | 'replaces';
  children?: ReactNode;
}

/** Who voided a record, when and why. */
export function VoidNotice({ record, wording = 'voided', children }: VoidNoticeProps) {
  const text = t(`entries.mended.${wording}`, {
    name: record.voidedBy ?? '',
    moment: record.voidedAt ? instantName(record.voidedAt) : '',
    reason: record.voidReason ?? '',
  });
  return (
    <Notice tone={wording === 'replaces' ? 'info' : 'warning'} text={text}>
      {children}
    </Notice>
  );
}
