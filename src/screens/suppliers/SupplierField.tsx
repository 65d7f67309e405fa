import type { FieldValues } from 'react-hook-form';
import { SelectField, type NamedSelectProps } from '../../components/forms/SelectField';
import { useAskManager } from '../../components/gates/useAttempt';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { t } from '../../i18n';
import { useSuppliersQuery } from '../../store/suppliers';
import { SupplierSheet } from './SupplierSheet';

/** Holds a supplier's id. A manager can add one from it. */
export function SupplierField<Typed extends FieldValues>(props: NamedSelectProps<Typed>) {
  const openSheet = useOpenSheet();
  const askManager = useAskManager();
  const suppliers = useSuppliersQuery().data ?? [];
  const add = async () =>
    (await askManager()) ? (await openSheet(SupplierSheet, {}))?.id : undefined;
  return (
    <SelectField
      label={t('pickers.supplier.label')}
      {...props}
      options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
      add={{ label: t('pickers.supplier.add'), add }}
    />
  );
}
