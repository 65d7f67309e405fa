import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { Site } from '../../domain/records';
import type { OrderText } from '../../services/orderDraft';
import type { Workplace } from '../../services/orders';
import { EquipmentPicker, usePickWorkplace } from '../sites/EquipmentPicker';
import type { Line } from './useLines';

/** Asks where the work is: at once if no site is known, and again on a press. */
export function useWorkplace(
  form: Pick<UseFormReturn<OrderText>, 'getValues' | 'setValue'>,
  firstLine: Line | undefined,
) {
  const openSheet = useOpenSheet();
  const pickWorkplace = usePickWorkplace();
  const [isAsking, setAsking] = useState(form.getValues('siteId') === '');
  // Equipment that takes the gas in hand is offered first.
  const refrigerantId = firstLine?.outlook?.book?.refrigerantId;

  async function take(answer: Promise<Workplace | undefined>) {
    setAsking(true);
    const workplace = await answer;
    if (workplace) {
      form.setValue('siteId', workplace.siteId, { shouldValidate: true });
      form.setValue('equipmentId', workplace.equipmentId);
    }
    setAsking(false);
  }
  const pickSite = () => take(pickWorkplace(refrigerantId));

  const isDue = useRef(isAsking);
  const askIfDue = useEffectEvent(() => {
    if (isDue.current) void pickSite();
    isDue.current = false;
  });
  const knowsGas = firstLine?.outlook !== undefined;
  useEffect(() => {
    if (knowsGas) askIfDue();
  }, [knowsGas]);

  return {
    isSettled: !isAsking && form.getValues('siteId') !== '',
    pickSite,
    pickEquipment: (site: Site) => take(openSheet(EquipmentPicker, { site, refrigerantId })),
  };
}
