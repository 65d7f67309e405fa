import { useFormContext } from 'react-hook-form';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { MoneyField, TextField } from '../../components/forms/TextField';
import { WeightField } from '../../components/forms/WeightField';
import { Split } from '../../components/layout';
import { shownActionOf } from '../../components/records/entryWords';
import type { EntryView } from '../../database/entries';
import { actionOf, isLine, type Action } from '../../domain/ledger/entries';
import { RECLAIM_OUTCOMES, RETIRE_REASONS } from '../../domain/records';
import { t } from '../../i18n';
import { PlaceFields } from '../cylinders/PlaceFields';
import { RefrigerantField } from '../refrigerants/RefrigerantField';
import { SupplierField } from '../suppliers/SupplierField';
import type { TypedCorrection } from './correctionForm';
import { referenceLabel } from './EntryFacts';
import { MeasureFields, WorkplaceFields } from './LineFields';

const OUTCOMES = RECLAIM_OUTCOMES.map(value => ({ value, label: t(`journal.outcome.${value}`) }));
const RETIREMENTS = RETIRE_REASONS.map(value => ({
  value,
  label: t(`journal.retireReason.${value}`),
}));

/** The weights that this kind of entry recorded, if any. */
export function WeightFields({ entry }: { entry: EntryView }) {
  const { control } = useFormContext<TypedCorrection>();
  if (isLine(entry)) return <MeasureFields />;
  if (entry.kind === 'reclaim') {
    return <WeightField control={control} name="lb" label={t('orderForm.line.amount')} />;
  }
  const isReading = entry.kind === 'acquire' || entry.subkind === 'weigh';
  return (
    isReading && <WeightField control={control} name="grossLb" label={t('entries.correct.gross')} />
  );
}

/** Whatever else is particular to this kind of entry. */
export function ParticularFields({ entry }: { entry: EntryView }) {
  const { control } = useFormContext<TypedCorrection>();
  const is = (...actions: Action[]) => actions.includes(actionOf(entry));
  return (
    <>
      {is('charge') && (
        <SwitchField
          control={control}
          name="leak"
          label={t('journal.leak')}
          hint={t('orderForm.line.leakHint')}
        />
      )}
      {is('recover') && (
        <SwitchField control={control} name="disposal" label={t('orderForm.line.disposal')} />
      )}
      {isLine(entry) && <WorkplaceFields refrigerantId={entry.refrigerantId} />}
      {shownActionOf(entry) === 'charge' && (
        <Split>
          <MoneyField control={control} name="pricePerLb" label={t('pickers.refrigerant.price')} />
          <MoneyField control={control} name="costPerLb" label={t('pickers.refrigerant.cost')} />
        </Split>
      )}
      {is('opening', 'acquire', 'gas') && (
        <RefrigerantField
          control={control}
          name="refrigerantId"
          withMixed={entry.cylinderType === 'recovery'}
        />
      )}
      {is('opening', 'acquire', 'transfer') && <PlaceFields />}
      {is('acquire') && (
        <>
          <SupplierField control={control} name="supplierId" />
          <MoneyField optional control={control} name="costUsd" label={t('entries.facts.cost')} />
        </>
      )}
      {is('reclaim') && (
        <>
          <TextField
            control={control}
            name="recipient"
            label={t('entries.facts.recipient')}
            autoCapitalize="words"
          />
          <SegmentedField
            control={control}
            name="outcome"
            label={t('entries.facts.outcome')}
            options={OUTCOMES}
          />
        </>
      )}
      {is('acquire', 'reclaim') && (
        <TextField
          optional
          control={control}
          name="reference"
          label={referenceLabel(entry)}
          autoCorrect={false}
        />
      )}
      {is('retire') && (
        <SelectField
          control={control}
          name="retireReason"
          label={t('entries.facts.retireReason')}
          options={RETIREMENTS}
        />
      )}
    </>
  );
}
