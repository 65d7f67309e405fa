import { z } from 'zod';
import { chosenRule, optionalRule } from '../../components/forms/fieldRules';
import { FormSheet } from '../../components/forms/FormSheet';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { Hairline } from '../../components/lists/Row';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { showToast } from '../../components/toast';
import type { CylinderView } from '../../database/cylinders';
import { t } from '../../i18n';
import { useReceiveStockMutation } from '../../store/deliveries';
import { useToday } from '../../store/phone';
import { ArrivalFields, DeliveryFields } from './DeliveryFields';
import { deliveryRules, deliveryText, returningLine, type TypedLine } from './typedDelivery';
import { useCylinderFields } from './useCylinderFields';

/** A delivery of one cylinder, back from its supplier or from the reclaimer. */
export function ReceiveAgainSheet({
  cylinder,
  close,
}: SheetProps<never> & { cylinder: CylinderView }) {
  const today = useToday();
  const [receiveStock] = useReceiveStockMutation();
  const { tag } = cylinder;
  const line = returningLine(cylinder);
  const fromReclaimer = line.origin === 'reclaimer';
  const form = useZodForm(
    deliveryRules(today).extend({
      supplierId: fromReclaimer ? optionalRule(z.string()) : chosenRule,
    }),
    deliveryText(today, (!fromReclaimer && cylinder.supplierId) || '', line),
  );
  const submission = useSubmit(form, async delivery => {
    await receiveStock(delivery).unwrap();
    showToast('done', t('intake.again.done', { tag }));
    close();
  });
  return (
    <FormSheet
      title={t('intake.again.title', { tag })}
      submission={submission}
      action={{ icon: 'check', title: t('intake.delivery.save') }}
      onCancel={close}
    >
      <DeliveryFields fromReclaimer={fromReclaimer} />
      <Hairline />
      <OnlyLine origin={line.origin} />
    </FormSheet>
  );
}

function OnlyLine({ origin }: Pick<TypedLine, 'origin'>) {
  return <ArrivalFields fields={useCylinderFields(0)} origin={origin} />;
}
