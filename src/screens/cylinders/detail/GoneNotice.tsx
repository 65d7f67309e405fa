import { itemsOf } from '../../../components/lists/PagedList';
import { Notice, NoticeAction } from '../../../components/Notice';
import type { CylinderView } from '../../../database/cylinders';
import { actionOf } from '../../../domain/ledger/entries';
import { t } from '../../../i18n';
import { locationName } from '../../../i18n/words';
import { useAppNavigation } from '../../../routes';
import { useEntriesInfiniteQuery } from '../../../store/entries';

const LEFT_BY = { returned: 'return', at_reclaim: 'reclaim', retired: 'retire' } as const;

/** When and how a cylinder that is no longer on hand left. */
export function GoneNotice({ cylinder }: { cylinder: CylinderView }) {
  const navigation = useAppNavigation();
  const entries = itemsOf(useEntriesInfiniteQuery({ cylinderId: cylinder.id }));
  const { status } = cylinder;
  if (status !== 'returned' && status !== 'at_reclaim' && status !== 'retired') return null;
  const departure = entries.find(entry => !entry.voided && actionOf(entry) === LEFT_BY[status]);
  if (!departure) return null;

  const { id: entryId, date, retireReason } = departure;
  const reason = retireReason ? t(`journal.retireReason.${retireReason}`).toLowerCase() : '';
  return (
    <Notice
      text={t(`cylinders.detail.gone.${status}`, { date, reason, place: locationName(cylinder) })}
    >
      <NoticeAction
        title={t('cylinders.detail.gone.entry')}
        onPress={() => navigation.navigate('Entry', { entryId })}
      />
    </Notice>
  );
}
