import { StackActions } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { LiveResult, Notice, NoticeAction } from '../../components/Notice';
import { useConfirmDiscard } from '../../components/sheets/ConfirmSheet';
import type { CylinderState } from '../../domain/ledger/types';
import { formatWeightChange } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted, locationName, refusalMessage } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import type { Refusal } from '../../services/refusal';
import type { Consequence } from '../../services/voids';
import { useRefrigerantsQuery } from '../../store/refrigerants';

/** What a void or a correction will do to a cylinder as it is today. */
export function CylinderOutcome(consequence: Consequence) {
  const { tag, before, after, unaccountedLb, unaccountedChangeLb } = consequence;
  const gases = useRefrigerantsQuery().data ?? [];
  const stays = after.netLb === before.netLb;
  const change = (nameOf: (state: CylinderState) => string | undefined) =>
    nameOf(before) !== nameOf(after) && `${nameOf(before)}\u00a0→\u00a0${nameOf(after)}`;
  return (
    <>
      <LiveResult
        result={t(`entries.consequence.${stays ? 'stays' : 'becomes'}`, {
          tag,
          netLb: after.netLb,
        })}
        detail={dotted(
          !stays && t('entries.consequence.now', { netLb: before.netLb }),
          change(({ status }) => t(`journal.status.${status}`)),
          change(locationName),
          change(({ refrigerantId }) => gases.find(({ id }) => id === refrigerantId)?.code),
        )}
      />
      {unaccountedChangeLb !== 0 && (
        <Notice
          tone="neutral"
          text={t(`entries.consequence.${stays ? 'gapInstead' : 'gapToo'}`, {
            from: formatWeightChange(unaccountedLb - unaccountedChangeLb),
            to: formatWeightChange(unaccountedLb),
          })}
        />
      )}
    </>
  );
}

/** Why a void or a correction can't be saved, with a link to any entry that is in its way. */
export function Obstacle({ refusal, onLeave }: { refusal: Refusal; onLeave: () => void }) {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState();

  async function openEntry() {
    if (isDirty && !(await confirmDiscard())) return;
    onLeave();
    // Pushed, so that Back returns to the entry that was being mended.
    navigation.dispatch(StackActions.push('Entry', { entryId: refusal.values.entryId }));
  }

  return (
    <Notice tone="warning" text={refusalMessage(refusal)}>
      {refusal.code.startsWith('upsets_') && (
        <NoticeAction title={t('entries.consequence.openObstacle')} onPress={openEntry} />
      )}
    </Notice>
  );
}
