import { figureText } from '../../components/forms/fieldRules';
import { NoticeAction } from '../../components/Notice';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { t } from '../../i18n';
import type { Refusal } from '../../services/refusal';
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
  const isOnScale = text.measureBy === 'scale';
  const remainingLb = Number(refusal.values.allowedLb);
  const emptied = isOnScale
    ? { after: figureText(cylinder.tareLb) }
    : { amount: figureText(remainingLb) };

  // A reading taken after the charge must be the line's `after`, or the charge is subtracted twice.
  async function weighCylinder() {
    const weighing = await openSheet(WeighSheet, { cylinder });
    if (!weighing || weighing.afterGrossLb === null) return;
    const isAfterCharge = await confirm(t('orderForm.weighedAfter', { returnObjects: true }));
    if (!isAfterCharge) return;
    const before = figureText(weighing.afterGrossLb + Number(refusal.values.lb));
    edit({
      ...(!isOnScale && { measureBy: 'scale', before, beforeSource: 'typed' }),
      after: figureText(weighing.afterGrossLb),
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
      <NoticeAction title={t('orderForm.way.weigh')} onPress={weighCylinder} />
    </>
  );
}
