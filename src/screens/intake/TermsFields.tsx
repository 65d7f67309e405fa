import type { ReactNode } from 'react';
import { DateField } from '../../components/forms/DateField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { MoneyField } from '../../components/forms/TextField';
import { Split } from '../../components/layout';
import { formatDay, shiftDay, type Day } from '../../domain/calendar';
import { OWNERSHIPS } from '../../domain/records';
import { t } from '../../i18n';
import { useSuppliersQuery } from '../../store/suppliers';
import { takesDeposit } from './typedCylinder';
import type { CylinderFieldsProps } from './useCylinderFields';

interface TermsProps extends CylinderFieldsProps {
  /** The day from which a rental period runs. */
  received: Day;
}

/** On what terms the company holds the cylinder. Its children go beneath Owned or Rented. */
export function TermsFields({ fields, received, children }: TermsProps & { children?: ReactNode }) {
  const { typed, bind } = fields;
  return (
    <>
      <SegmentedField
        {...bind('ownership')}
        label={t('intake.fields.ownership')}
        options={OWNERSHIPS.map(value => ({ value, label: t(`journal.ownership.${value}`) }))}
      />
      {children}
      {typed.ownership === 'rented' && <DueDateField fields={fields} received={received} />}
      <Split least={135}>
        <MoneyField optional {...bind('costUsd')} label={t('intake.fields.cost')} />
        {takesDeposit(typed) && (
          <MoneyField optional {...bind('depositUsd')} label={t('intake.fields.deposit')} />
        )}
      </Split>
    </>
  );
}

function DueDateField({ fields, received }: TermsProps) {
  const supplier = useSuppliersQuery().data?.find(({ id }) => id === fields.supplierId);
  const period = supplier && {
    count: supplier.rentalDays,
    due: shiftDay(received, supplier.rentalDays),
  };
  return (
    <DateField
      optional
      kind="due"
      {...fields.bind('rentalDueDate')}
      label={t('intake.fields.rentalDue')}
      placeholder={period && formatDay(period.due)}
      hint={period ? t('intake.fields.dueAfter', period) : t('intake.fields.dueFollows')}
    />
  );
}
