import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { Chip } from '../../components/buttons/Chip';
import { Field } from '../../components/forms/Field';
import { optionalRule } from '../../components/forms/fieldRules';
import { Icon } from '../../components/Icon';
import { Card, Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { EditableCylinder } from '../../database/editableCylinder';
import type { Day } from '../../domain/calendar';
import { isOnHand } from '../../domain/fill';
import { t } from '../../i18n';
import type { Refusal } from '../../services/refusal';
import { useCylinderEditPreviewQuery } from '../../store/cylinderEditing';
import { useToday } from '../../store/phone';
import { PlaceFields, placeRule } from '../cylinders/PlaceFields';
import { SupplierField } from '../suppliers/SupplierField';
import {
  DotExpiryField,
  GasField,
  GrossField,
  GroupTitle,
  SizeFields,
  TypeField,
  WeightTitle,
} from './ContentFields';
import { NetGauge } from './NetGauge';
import { TagField } from './TagField';
import { TermsFields } from './TermsFields';
import { cylinderRules } from './typedCylinder';
import { grossWhen, weightIn } from './typedWeights';
import { useCylinderFields, type CylinderFieldsProps } from './useCylinderFields';

export const cylinderFormRules = (today: Day) =>
  cylinderRules(today).extend({ supplierId: optionalRule(z.string()), place: placeRule });

interface CylinderFormProps {
  /** The cylinder as it was when its form opened, or none for a new one. */
  edited?: EditableCylinder;
  refusal: Refusal | null;
}

export function CylinderForm({ edited, refusal }: CylinderFormProps) {
  const today = useToday();
  const { control } = useFormContext<{ supplierId: string }>();
  const fields = useCylinderFields();
  const isHere = !edited || isOnHand(edited.status);
  return (
    <>
      {!isHere && <Notice text={t('intake.edit.away', { tag: edited.tag })} />}
      <Card>
        <TagField fields={fields} refusal={refusal} />
        {edited?.hasLines ? (
          <Field
            label={t('intake.fields.type')}
            hint={t('refusals.typeIsFixed', { tag: edited.tag })}
          >
            <Wrap>
              <Icon name="lock-outline" size={18} color="muted" />
              <Text variant="strong">{t(`journal.type.${edited.type}`)}</Text>
            </Wrap>
          </Field>
        ) : (
          <TypeField fields={fields} />
        )}
        {isHere && <GasField fields={fields} keepsCapacity={!!edited} />}
      </Card>
      <Card>
        <WeightTitle />
        <SizeFields fields={fields} />
        {!edited && <FirstReading fields={fields} />}
        {edited && isHere && <NewReading fields={fields} edited={edited} />}
      </Card>
      <Card>
        <GroupTitle title={t('intake.groups.source')} />
        <TermsFields fields={fields} received={edited?.heldSince ?? today}>
          <SupplierField
            control={control}
            name="supplierId"
            optional={fields.typed.ownership === 'owned'}
          />
        </TermsFields>
      </Card>
      <Card>
        <DotExpiryField fields={fields} />
        {isHere && <PlaceFields />}
      </Card>
    </>
  );
}

function FirstReading({ fields }: CylinderFieldsProps) {
  const { typed, fill } = fields;
  const level = typed.type === 'recovery' ? 'empty' : 'full';
  const gross = grossWhen(level, typed);
  return (
    <>
      <GrossField fields={fields} hint={t('intake.gross.now')} />
      {typed.grossLb === '' && gross !== '' && (
        <Wrap>
          <Chip
            title={t(`intake.gross.offer.${level}`, { gross })}
            onPress={() => fill('grossLb', gross)}
          />
        </Wrap>
      )}
      <NetGauge fields={fields} />
    </>
  );
}

function NewReading({ fields, edited }: CylinderFieldsProps & { edited: EditableCylinder }) {
  const tareLb = weightIn(fields.typed.tareLb) ?? edited.tareLb;
  const grossLb = weightIn(fields.typed.grossLb);
  // Whether another tare changes the net depends on what the ledger holds, so the ledger is asked.
  const book = useCylinderEditPreviewQuery({ id: edited.id, tareLb });
  const bookLb = book.isError ? undefined : book.data?.netLb;
  const isChanged = grossLb !== null && grossLb !== edited.grossLb;
  const gapLb = isChanged ? grossLb - tareLb - (bookLb ?? edited.netLb) : 0;

  function effect() {
    if (edited.isAsReceived) return t('intake.edit.correctsReceipt');
    if (gapLb !== 0)
      return t(gapLb < 0 ? 'intake.edit.weighsLess' : 'intake.edit.weighsMore', {
        gapLb: Math.abs(gapLb),
      });
    return t(edited.netLb < 0 ? 'intake.edit.overdrawn' : 'intake.edit.weighs');
  }

  return (
    <>
      <GrossField fields={fields} hint={effect()} />
      <NetGauge fields={fields} netLb={isChanged ? undefined : bookLb} />
    </>
  );
}
