import { useState } from 'react';
import { Loaded } from '../../components/lists/Loaded';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { RouteParams, ScreenProps } from '../../routes';
import type { OrderText } from '../../services/orderDraft';
import { useOrderFormStartQuery, type OrderContext } from '../../store/orderForm';
import { usePreferences, useToday } from '../../store/phone';
import { OrderEditor } from './OrderEditor';
import { newLine, createOrderText, resumed } from './orderText';
import { DraftQuestion } from './ResumeOrder';

interface EditorOrDraftPromptProps {
  params: NonNullable<RouteParams['OrderForm']>;
  draft: OrderText | null;
  context: OrderContext;
}

/** Only one draft is stored, so `draft` must be resumed or discarded before a new order starts. */
function EditorOrDraftPrompt({ params, draft, context }: EditorOrDraftPromptProps) {
  const { kind = 'charge', cylinderId = null, resume } = params;
  const today = useToday();
  const { measureBy } = usePreferences();
  const [emptyOrder] = useState(() =>
    createOrderText(today, context, newLine({ kind, cylinderId, measureBy })),
  );
  const [shouldResume, setShouldResume] = useState(resume);

  if (!draft || shouldResume === false) return <OrderEditor initialValues={emptyOrder} />;
  if (shouldResume) return <OrderEditor initialValues={resumed(draft)} />;
  return <DraftQuestion draft={draft} onAnswer={setShouldResume} />;
}

export function OrderFormScreen({ route: { params = {} } }: ScreenProps<'OrderForm'>) {
  const start = useOrderFormStartQuery(params);
  if (start.data) return <EditorOrDraftPrompt params={params} {...start.data} />;
  return (
    <Screen title={t(params.orderId ? 'orderForm.continueTitle' : 'orderForm.title')}>
      <Loaded query={start}>{() => null}</Loaded>
    </Screen>
  );
}
