import { figureText } from '../../components/forms/fieldRules';
import { NoticeAction } from '../../components/Notice';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { t } from '../../i18n';
import type { Refusal } from '../../services/refusal';
import { useLazyScaleReadingQuery } from '../../store/orderForm';
import { WeighSheet } from '../cylinders/actions/WeighSheet';
import type { LineProps } from './useLines';

/** The ways out when a line takes more than the book says that the cylinder holds. */
export function OverchargeWays({
  refusal,
  text,
  cylinder,
  edit,
}: LineProps & { refusal: Refusal }) {
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const [readScale] = useLazyScaleReadingQuery();
  const isOnScale = text.measureBy === 'scale';
  const remainingLb = Number(refusal.values.allowedLb);
  const emptied = isOnScale
    ? { after: figureText(cylinder.tareLb) }
    : { amount: figureText(remainingLb) };

  // A reading taken after the charge is the line's After. As its Before, the gas would go twice.
  async function weigh() {
    const weighing = await openSheet(WeighSheet, { cylinder });
    if (!weighing || !(await confirm(t('orderForm.weighedAfter', { returnObjects: true })))) return;
    const { data: grossLb = null } = await readScale(weighing.entryId);
    if (grossLb === null) return;
    const before = figureText(grossLb + Number(refusal.values.lb));
    edit({
      ...(!isOnScale && { measureBy: 'scale', before, beforeSource: 'typed' }),
      after: figureText(grossLb),
      beforeEntryId: weighing.entryId,
    });
  }

  return (
    <>
      {remainingLb > 0 && (
        <NoticeAction
          title={t('orderForm.way.useRemaining', { lb: remainingLb })}
          onPress={() => edit(emptied)}
        />
      )}
      <NoticeAction title={t('orderForm.way.weigh')} onPress={weigh} />
    </>
  );
}
