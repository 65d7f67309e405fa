import { skipToken } from '@reduxjs/toolkit/query';
import { useFormContext, useWatch } from 'react-hook-form';
import { PickField } from '../../components/forms/PickField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { WeightField, WeightPair } from '../../components/forms/WeightField';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { t } from '../../i18n';
import type { Workplace } from '../../services/orders';
import { useEquipmentQuery, useSiteQuery } from '../../store/sites';
import { EquipmentPicker, usePickWorkplace } from '../sites/EquipmentPicker';
import type { TypedCorrection } from './correctionForm';

const MEASURES = (['scale', 'amount'] as const).map(value => ({
  value,
  label: t(`orderForm.line.${value}`),
}));

export function MeasureFields() {
  const { control } = useFormContext<TypedCorrection>();
  const by = useWatch({ control, name: 'measure.by' });
  return (
    <>
      <SegmentedField
        control={control}
        name="measure.by"
        label={t('orderForm.line.measureBy')}
        options={MEASURES}
      />
      {by === 'amount' ? (
        <WeightField control={control} name="measure.lb" label={t('orderForm.line.amount')} />
      ) : (
        <WeightPair>
          <WeightField
            control={control}
            name="measure.beforeGrossLb"
            label={t('orderForm.line.before')}
          />
          <WeightField
            control={control}
            name="measure.afterGrossLb"
            label={t('orderForm.line.after')}
          />
        </WeightPair>
      )}
    </>
  );
}

export function WorkplaceFields({ refrigerantId }: { refrigerantId: string }) {
  const openSheet = useOpenSheet();
  const pickWorkplace = usePickWorkplace(refrigerantId);
  const { control, setValue } = useFormContext<TypedCorrection>();
  const { siteId, equipmentId } = useWatch({ control, name: 'workplace' });
  const site = useSiteQuery(siteId).currentData;
  const equipment = useEquipmentQuery(equipmentId || skipToken).currentData;
  const equipmentOf = (workplace: Workplace) => workplace.equipmentId ?? '';

  async function pickSite() {
    const workplace = await pickWorkplace();
    if (workplace) setValue('workplace.equipmentId', equipmentOf(workplace), { shouldDirty: true });
    return workplace?.siteId;
  }

  async function pickEquipment() {
    const workplace = site && (await openSheet(EquipmentPicker, { site, refrigerantId }));
    return workplace ? equipmentOf(workplace) : undefined;
  }

  return (
    <>
      <PickField
        control={control}
        name="workplace.siteId"
        label={t('pickers.site.label')}
        chosenName={site?.name}
        pick={pickSite}
      />
      <PickField
        optional
        control={control}
        name="workplace.equipmentId"
        label={t('pickers.equipment.label')}
        chosenName={equipment?.name}
        pick={pickEquipment}
      />
    </>
  );
}
