import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../components/buttons/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { useZodForm } from '../../components/forms/useZodForm';
import { Card } from '../../components/layout';
import { Notice, NoticeAction } from '../../components/Notice';
import { t } from '../../i18n';
import type { OrderText } from '../../services/orderDraft';
import { TRIGGER_ONLY } from '../../store/api';
import { useDiscardOrderDraftMutation, useKeepOrderDraftMutation } from '../../store/orderForm';
import { usePreferences, useToday } from '../../store/phone';
import { useEquipmentQuery } from '../../store/sites';
import { LineCard } from './LineCard';
import { OrderHeader } from './OrderHeader';
import { getOrderSchema } from './orderRules';
import { holdsWork, newLine } from './orderText';
import { OrderTotal } from './OrderTotal';
import { useLines } from './useLines';
import { useOrderSave } from './useOrderSave';
import { useWorkplace } from './useWorkplace';

/** Stores every change at once, since a phone gives no warning before it kills an app. */
function useKeptDraft(text: OrderText) {
  const [keep] = useKeepOrderDraftMutation(TRIGGER_ONLY);
  const [discard] = useDiscardOrderDraftMutation();
  const isKept = useRef(false);
  useEffect(() => {
    if (holdsWork(text)) void keep(text);
    else if (isKept.current) void discard();
    isKept.current = holdsWork(text);
  }, [text, keep, discard]);
  return () => void discard();
}

export function OrderEditor({ initialValues }: { initialValues: OrderText }) {
  const { measureBy } = usePreferences();
  const form = useZodForm(getOrderSchema(useToday()), initialValues);
  const { control } = form;
  const { append, remove } = useFieldArray({ control, name: 'lines' });
  const text = useWatch({ control, compute: (typed: OrderText) => typed });
  const { lines, retry } = useLines(text);
  const equipment = useEquipmentQuery(text.equipmentId ?? skipToken).currentData;
  const workplace = useWorkplace(form, lines[0]);
  const discardDraft = useKeptDraft(text);
  const { submission, refusedLine, isNoLongerOpen, onlyCloses } = useOrderSave(form, text);

  return (
    <FormScreen
      title={t(text.orderId ? 'orderForm.continueTitle' : 'orderForm.title')}
      submission={submission}
      action={{ title: t(onlyCloses ? 'orderForm.close' : 'orderForm.save'), icon: 'check' }}
      summary={<OrderTotal lines={lines} />}
      onDiscard={discardDraft}
    >
      {isNoLongerOpen && <Notice tone="warning" text={t('orderForm.noLongerOpen')} />}
      <OrderHeader text={text} equipment={equipment} workplace={workplace} />
      {retry && (
        <Notice tone="danger" text={t('orderForm.notChecked')}>
          <NoticeAction title={t('common.retry')} onPress={retry} />
        </Notice>
      )}
      {lines.map(line => (
        <LineCard
          key={line.text.entryId}
          {...line}
          refrigerantId={equipment?.refrigerantId}
          isNext={workplace.isSettled && line.index === lines.length - 1}
          isRefused={line.index === refusedLine}
          onRemove={lines.length > 1 && (() => remove(line.index))}
        />
      ))}
      {text.lines.every(line => line.cylinderId !== null) && (
        <Button
          kind="secondary"
          icon="plus"
          title={t('orderForm.addLine')}
          onPress={() =>
            append(newLine({ kind: 'charge', cylinderId: null, measureBy }), { shouldFocus: false })
          }
        />
      )}
      <Card>
        <SwitchField
          control={control}
          name="keepOpen"
          label={t('orderForm.keepOpen')}
          hint={t('orderForm.keepOpenHint')}
        />
      </Card>
    </FormScreen>
  );
}
