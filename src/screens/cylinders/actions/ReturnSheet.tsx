import { z } from 'zod';
import { LiveResult } from '../../../components/Notice';
import { t } from '../../../i18n';
import { useSuppliersQuery } from '../../../store/suppliers';
import { SupplierField } from '../../suppliers/SupplierField';
import { ActionSheet, type ActionProps } from './ActionSheet';

const rules = z.object({ supplierId: z.string().min(1, t('refusals.returnNeedsSupplier')) });

export function ReturnSheet(props: ActionProps) {
  const { supplierId, depositUsd } = props.cylinder;
  const suppliers = useSuppliersQuery().data ?? [];

  function whereTo(chosenId: string) {
    const place = suppliers.find(({ id }) => id === chosenId)?.returnLocation;
    return place && t('cylinders.actions.return.takeTo', { place });
  }

  return (
    <ActionSheet
      {...props}
      action="return"
      rules={rules}
      start={{ supplierId: supplierId ?? '' }}
      describe={({ movedLb: lb }) => (
        <LiveResult
          result={
            lb > 0
              ? t('cylinders.actions.return.result', { lb })
              : t('cylinders.actions.return.nothing')
          }
          detail={depositUsd ? t('cylinders.actions.return.deposit', { depositUsd }) : undefined}
        />
      )}
    >
      {({ control, getValues }) => (
        <SupplierField
          control={control}
          name="supplierId"
          label={t('cylinders.actions.return.to')}
          hint={whereTo(getValues('supplierId'))}
        />
      )}
    </ActionSheet>
  );
}
