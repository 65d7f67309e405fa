import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { Site } from '../../domain/records';
import type { OrderText } from '../../services/orderDraft';
import type { Workplace } from '../../services/orders';
import { EquipmentPicker, usePickWorkplace } from '../sites/EquipmentPicker';
import type { Line } from './useLines';

/** Sets the form's site and equipment from the pickers, which open on mount if `siteId` is empty. */
export function useWorkplace(
  form: Pick<UseFormReturn<OrderText>, 'getValues' | 'setValue'>,
  firstLine: Line | undefined,
) {
  // Equipment that uses the first line's refrigerant is listed first.
  const refrigerantId = firstLine?.outlook?.book?.refrigerantId;
  const openSheet = useOpenSheet();
  const pickWorkplace = usePickWorkplace(refrigerantId);
  const [isPickerOpen, setPickerOpen] = useState(form.getValues('siteId') === '');

  async function applySelection(selection: Promise<Workplace | undefined>) {
    setPickerOpen(true);
    const workplace = await selection;
    if (workplace) {
      form.setValue('siteId', workplace.siteId, { shouldValidate: true });
      form.setValue('equipmentId', workplace.equipmentId);
    }
    setPickerOpen(false);
  }
  const pickSite = () => applySelection(pickWorkplace());

  const pickMissingSite = useEffectEvent(() => {
    if (form.getValues('siteId') === '') void pickSite();
  });
  useEffect(() => pickMissingSite(), []);

  return {
    isSettled: !isPickerOpen && form.getValues('siteId') !== '',
    pickSite,
    pickEquipment: (site: Site) =>
      applySelection(openSheet(EquipmentPicker, { site, refrigerantId })),
  };
}
