import { useState } from 'react';
import { Loaded } from '../../components/lists/Loaded';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { RouteParams, ScreenProps } from '../../routes';
import type { OrderText } from '../../services/orderDraft';
import { useOrderFormStartQuery } from '../../store/orderForm';
import { usePreferences, useToday } from '../../store/phone';
import { OrderEditor } from './OrderEditor';
import { newLine, newOrder, resumed } from './orderText';
import { DraftQuestion } from './ResumeOrder';

interface OpeningProps {
  params: NonNullable<RouteParams['OrderForm']>;
  draft: OrderText | null;
  workplace: Pick<OrderText, 'orderId' | 'siteId' | 'equipmentId'>;
}

/** A phone keeps one unfinished order, so it is resumed or discarded before another begins. */
function Opening({ params, draft, workplace }: OpeningProps) {
  const { kind = 'charge', cylinderId = null, resume } = params;
  const today = useToday();
  const { measureBy } = usePreferences();
  const [isResumed, setResumed] = useState(resume);

  if (draft && isResumed === undefined)
    return <DraftQuestion draft={draft} onAnswer={setResumed} />;
  const start = () =>
    draft && isResumed
      ? resumed(draft)
      : newOrder(today, {
          ...workplace,
          lines: [newLine({ kind, cylinderId, measureBy })],
        });
  return <OrderEditor start={start} isResumed={!!draft && !!isResumed} />;
}

export function OrderFormScreen({ route: { params = {} } }: ScreenProps<'OrderForm'>) {
  const start = useOrderFormStartQuery(params);
  if (start.data) return <Opening params={params} {...start.data} />;
  return (
    <Screen title={t(params.orderId ? 'orderForm.continueTitle' : 'orderForm.title')}>
      <Loaded query={start}>{() => null}</Loaded>
    </Screen>
  );
}
