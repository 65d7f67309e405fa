import { z } from 'zod';
import { Fact } from '../../../components/lists/Fact';
import { Rows } from '../../../components/lists/Row';
import { LiveResult } from '../../../components/Notice';
import { t } from '../../../i18n';
import { useSuppliersQuery } from '../../../store/suppliers';
import { SupplierField } from '../../suppliers/SupplierField';
import { ActionSheet, type ActionProps } from './ActionSheet';

const rules = z.object({ supplierId: z.string().min(1, t('refusals.returnNeedsSupplier')) });

export function ReturnSheet(props: ActionProps) {
  const { ownership, supplierId, supplierName, returnLocation, depositUsd } = props.cylinder;
  const suppliers = useSuppliersQuery().data ?? [];
  const label = t('cylinders.actions.return.to');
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
      {({ control, getValues }) =>
        // A rental can only go back to its owner.
        ownership === 'rented' && supplierId !== null ? (
          <Rows>
            <Fact label={label} value={supplierName} />
            <Fact label={t('cylinders.fields.returnLocation')} value={returnLocation || null} />
          </Rows>
        ) : (
          <SupplierField
            control={control}
            name="supplierId"
            label={label}
            hint={suppliers.find(({ id }) => id === getValues('supplierId'))?.returnLocation}
          />
        )
      }
    </ActionSheet>
  );
}
