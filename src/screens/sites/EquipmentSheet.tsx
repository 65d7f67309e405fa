import { z } from 'zod';
import {
  chosenRule,
  figureText,
  optionalRule,
  positiveWeightRule,
  requiredTextRule,
} from '../../components/forms/fieldRules';
import { RecordSheet, useRecordSubmit } from '../../components/forms/RecordSheet';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { UnitsSwitch, WeightField } from '../../components/forms/WeightField';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import type { Equipment } from '../../domain/records';
import { t } from '../../i18n';
import { useAddEquipmentMutation, useEditEquipmentMutation, useSiteQuery } from '../../store/sites';
import { RefrigerantField } from '../refrigerants/RefrigerantField';

const schema = z.object({
  siteId: z.string(),
  name: requiredTextRule('name'),
  systemType: z.string(),
  refrigerantId: chosenRule,
  fullChargeLb: optionalRule(positiveWeightRule),
});

interface EquipmentSheetProps extends SheetProps<Equipment> {
  siteId: string;
  equipment?: Equipment;
  /** The likely gas for new equipment. */
  refrigerantId?: string;
}

/** Adds equipment to a site, or edits the one given. */
export function EquipmentSheet({
  siteId,
  equipment,
  refrigerantId = '',
  close,
}: EquipmentSheetProps) {
  const [add] = useAddEquipmentMutation();
  const [edit] = useEditEquipmentMutation();
  const site = useSiteQuery(siteId).data;
  const form = useZodForm(schema, {
    siteId,
    name: equipment?.name ?? '',
    systemType: equipment?.systemType ?? '',
    refrigerantId: equipment?.refrigerantId ?? refrigerantId,
    fullChargeLb: figureText(equipment?.fullChargeLb),
  });
  const { control } = form;
  const submission = useRecordSubmit(form, {
    record: equipment,
    add,
    edit,
    close,
    nameOf: saved => saved.name,
  });
  const systemTypes = new Set<string>(t('pickers.equipment.systemTypes', { returnObjects: true }));
  if (equipment?.systemType) systemTypes.add(equipment.systemType);

  return (
    <RecordSheet kind="equipment" isEdit={!!equipment} submission={submission} onCancel={close}>
      <Text color="muted">{t('pickers.equipment.at', { site: site?.name ?? '' })}</Text>
      <TextField
        control={control}
        name="name"
        label={t('pickers.equipment.name')}
        autoFocus={!equipment}
        autoCorrect={false}
      />
      <SelectField
        optional
        control={control}
        name="systemType"
        label={t('pickers.equipment.systemType')}
        options={[...systemTypes].map(label => ({ value: label, label }))}
      />
      <RefrigerantField control={control} name="refrigerantId" />
      <WeightField
        optional
        control={control}
        name="fullChargeLb"
        label={t('pickers.equipment.fullCharge')}
        hint={t('pickers.equipment.fullChargeHint')}
      />
      <UnitsSwitch />
    </RecordSheet>
  );
}
