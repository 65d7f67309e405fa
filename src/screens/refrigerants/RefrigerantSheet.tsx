import { z } from 'zod';
import {
  figureText,
  moneyRule,
  optionalRule,
  parsedRule,
  requiredTextRule,
} from '../../components/forms/fieldRules';
import { RecordSheet, useRecordSubmit } from '../../components/forms/RecordSheet';
import { SelectField } from '../../components/forms/SelectField';
import { MoneyField, TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { useAskManager } from '../../components/gates/useAttempt';
import { Split } from '../../components/layout';
import { useOpenSheet, type SheetProps } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { parseDecimal } from '../../domain/decimal';
import { FALLBACK_GRAVITY } from '../../domain/fill';
import { SAFETY_CLASSES, type Refrigerant } from '../../domain/records';
import { MIXED_ID } from '../../domain/refrigerants';
import { t } from '../../i18n';
import { useAddRefrigerantMutation, useEditRefrigerantMutation } from '../../store/refrigerants';

// Wide enough for every refrigerant from ethane to R-11, in thousandths.
const GRAVITY = { least: 300, most: 2000 };

const gravityText = (thousandths: number) => String(thousandths / 1000);

const schema = z.object({
  code: requiredTextRule('name'),
  pricePerLb: optionalRule(moneyRule),
  costPerLb: optionalRule(moneyRule),
  safetyClass: optionalRule(z.string().pipe(z.enum(SAFETY_CLASSES))),
  specificGravity: optionalRule(
    // No gravity runs to thousands, so a comma can only be a decimal point.
    parsedRule(typed => parseDecimal(typed.replace(',', '.'), 3)).refine(
      gravity => gravity >= GRAVITY.least && gravity <= GRAVITY.most,
      t('pickers.refrigerant.gravityRange'),
    ),
  ),
});

/** Adds a refrigerant, or edits the one given. */
export function RefrigerantSheet({ gas, close }: SheetProps<Refrigerant> & { gas?: Refrigerant }) {
  const [add] = useAddRefrigerantMutation();
  const [edit] = useEditRefrigerantMutation();
  const form = useZodForm(schema, {
    code: gas?.code ?? '',
    pricePerLb: figureText(gas?.pricePerLb),
    costPerLb: figureText(gas?.costPerLb),
    safetyClass: gas?.safetyClass ?? '',
    specificGravity: gas?.specificGravity ? gravityText(gas.specificGravity) : '',
  });
  const { control } = form;
  const submission = useRecordSubmit(form, {
    record: gas,
    add,
    edit,
    close,
    nameOf: saved => saved.code,
  });

  return (
    <RecordSheet kind="refrigerant" isEdit={!!gas} submission={submission} onCancel={close}>
      {gas ? (
        <Text color="muted">{t('pickers.refrigerant.pricesHint', { code: gas.code })}</Text>
      ) : (
        <TextField
          control={control}
          name="code"
          label={t('pickers.refrigerant.code')}
          placeholder={t('pickers.refrigerant.codePlaceholder')}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {gas?.id !== MIXED_ID && (
        <Split>
          <MoneyField control={control} name="pricePerLb" label={t('pickers.refrigerant.price')} />
          <MoneyField control={control} name="costPerLb" label={t('pickers.refrigerant.cost')} />
        </Split>
      )}
      <SelectField
        optional
        control={control}
        name="safetyClass"
        label={t('pickers.refrigerant.safetyClass')}
        options={SAFETY_CLASSES.map(label => ({ value: label, label }))}
      />
      <TextField
        optional
        control={control}
        name="specificGravity"
        label={t('pickers.refrigerant.gravity')}
        hint={t('pickers.refrigerant.gravityHint', { fallback: gravityText(FALLBACK_GRAVITY) })}
        inputMode="decimal"
      />
    </RecordSheet>
  );
}

export function useEditRefrigerant() {
  const askManager = useAskManager();
  const openSheet = useOpenSheet();
  return async (gas: Refrigerant) => (await askManager()) && openSheet(RefrigerantSheet, { gas });
}
