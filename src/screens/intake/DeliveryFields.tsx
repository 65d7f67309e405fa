import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../components/forms/TextField';
import { WhenFields } from '../../components/forms/WhenFields';
import { Notice } from '../../components/Notice';
import { parseDay } from '../../domain/dateInput';
import { t } from '../../i18n';
import { useToday } from '../../store/phone';
import { PlaceFields } from '../cylinders/PlaceFields';
import { SupplierField } from '../suppliers/SupplierField';
import {
  DotExpiryField,
  GasField,
  GrossField,
  SizeFields,
  TypeField,
  WeightTitle,
} from './ContentFields';
import { NetGauge } from './NetGauge';
import { TermsFields } from './TermsFields';
import type { TypedDelivery, TypedLine } from './typedDelivery';
import { grossWhen, valueOrNull } from './typedWeights';
import type { CylinderFieldsProps } from './useCylinderFields';

const LEVELS = ['full', 'empty'] as const;

/** What all of a delivery's cylinders have in common. */
export function DeliveryFields({ fromReclaimer }: { fromReclaimer?: boolean }) {
  const { control } = useFormContext<TypedDelivery>();
  return (
    <>
      {!fromReclaimer && <SupplierField control={control} name="supplierId" />}
      <TextField
        optional
        control={control}
        name="reference"
        label={t('intake.delivery.reference')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <WhenFields />
      <PlaceFields label={t('intake.delivery.place')} />
    </>
  );
}

/** One arriving cylinder, apart from its tag. One that is coming back already has a type and size. */
export function ArrivalFields({ fields, origin }: CylinderFieldsProps & Pick<TypedLine, 'origin'>) {
  const today = useToday();
  const { control } = useFormContext<TypedDelivery>();
  const received = valueOrNull(parseDay(useWatch({ control, name: 'date' }), today)) ?? today;
  const { typed } = fields;
  const isNew = origin === 'new';
  const level = LEVELS.find(at => typed.grossLb !== '' && typed.grossLb === grossWhen(at, typed));
  return (
    <>
      {isNew && <TypeField fields={fields} />}
      <GasField fields={fields} keepsCapacity={!isNew} />
      <WeightTitle />
      {isNew && <SizeFields fields={fields} />}
      <GrossField
        fields={fields}
        hint={t(level ? `intake.gross.takenAs.${level}` : 'intake.gross.now')}
      />
      <NetGauge fields={fields} />
      {origin !== 'reclaimer' && <TermsFields fields={fields} received={received} />}
      {origin === 'reclaimer' && typed.ownership === 'rented' && (
        <Notice text={t('intake.again.rentalGoesOn')} />
      )}
      <DotExpiryField fields={fields} />
    </>
  );
}
