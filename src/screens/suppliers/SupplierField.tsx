import type { FieldValues } from 'react-hook-form';
import { SelectField, type NamedSelectProps } from '../../components/forms/SelectField';
import { t } from '../../i18n';
import { useSuppliersQuery } from '../../store/suppliers';
import { useAddSupplier } from './useAddSupplier';

/** Holds a supplier's id. A manager can add one from it. */
export function SupplierField<Typed extends FieldValues>(props: NamedSelectProps<Typed>) {
  const addSupplier = useAddSupplier();
  const suppliers = useSuppliersQuery().data ?? [];
  return (
    <SelectField
      label={t('pickers.supplier.label')}
      {...props}
      options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
      add={{ label: t('pickers.supplier.add'), add: async () => (await addSupplier())?.id }}
    />
  );
}
