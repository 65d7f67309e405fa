import type { FieldValues } from 'react-hook-form';
import { SelectField, type NamedSelectProps } from '../../components/forms/SelectField';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { MIXED_ID } from '../../domain/refrigerants';
import { t } from '../../i18n';
import { useRefrigerantsQuery } from '../../store/refrigerants';
import { RefrigerantSheet } from './RefrigerantSheet';

/** Holds a refrigerant's id. `withMixed` is for recovery cylinders, the only ones that can hold it. */
export function RefrigerantField<Typed extends FieldValues>({
  withMixed,
  ...props
}: NamedSelectProps<Typed> & { withMixed?: boolean }) {
  const openSheet = useOpenSheet();
  const gases = useRefrigerantsQuery().data ?? [];
  return (
    <SelectField
      label={t('pickers.refrigerant.label')}
      {...props}
      options={gases
        .filter(({ id }) => withMixed || id !== MIXED_ID)
        .map(({ id, code }) => ({ value: id, label: code }))}
      add={{
        label: t('pickers.refrigerant.add'),
        add: async () => (await openSheet(RefrigerantSheet, {}))?.id,
      }}
    />
  );
}
