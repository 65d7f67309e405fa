import { skipToken } from '@reduxjs/toolkit/query/react';
import type { z } from 'zod';
import { useSubmit } from '../../components/forms/useSubmit';
import type { Form } from '../../components/forms/useZodForm';
import { showToast } from '../../components/toast';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import type { OrderText } from '../../services/orderDraft';
import type { Refusal } from '../../services/refusal';
import { TRIGGER_ONLY } from '../../store/api';
import { useFinishOrderDraftMutation } from '../../store/orderForm';
import { useOrderDetailQuery } from '../../store/orders';
import type { getOrderSchema } from './orderRules';
import { holdsWork } from './orderText';

type OrderForm = Form<OrderText, z.output<ReturnType<typeof getOrderSchema>>>;

/** Goes back to the site if the order began there, and otherwise puts the site in the form's place. */
function useReturnToSite() {
  const navigation = useAppNavigation();
  return (siteId: string) => {
    const stepsBack = [...navigation.getState().routes]
      .reverse()
      .findIndex(
        ({ name, params = {} }) =>
          name === 'Site' && 'siteId' in params && params.siteId === siteId,
      );
    if (stepsBack > 0) navigation.pop(stepsBack);
    else navigation.replace('Site', { siteId });
  };
}

function lineRefusedBy(refusal: Refusal | null) {
  if (refusal?.code === 'orderIsEmpty') return 0;
  const [list, index] = refusal?.field?.split('.') ?? [];
  return list === 'lines' ? Number(index) : null;
}

export function useOrderSave(form: OrderForm, text: OrderText) {
  const returnToSite = useReturnToSite();
  const [finish] = useFinishOrderDraftMutation(TRIGGER_ONLY);
  const continued = useOrderDetailQuery(text.orderId ?? skipToken).data;
  // Another phone may close the order meanwhile, and the gas has flowed all the same.
  const isNoLongerOpen = !!continued && continued.status !== 'open';
  const onlyCloses =
    !!continued && !isNoLongerOpen && !text.keepOpen && text.lines.every(line => !line.cylinderId);

  const submission = useSubmit(
    form,
    order => finish({ ...order, orderId: isNoLongerOpen ? null : order.orderId }).unwrap(),
    order => {
      const done = onlyCloses ? 'closed' : order.keepOpen ? 'savedOpen' : 'saved';
      showToast('done', t(`orderForm.${done}`));
      returnToSite(order.siteId);
    },
  );

  const refusedLine = lineRefusedBy(submission.refusal);
  // A line shows its own refusal, with the ways out.
  const problem = refusedLine === null ? submission.problem : null;

  return {
    submission: { ...submission, isDirty: holdsWork(text), problem },
    refusedLine,
    isNoLongerOpen: isNoLongerOpen && !submission.isSaving,
    onlyCloses,
  };
}
