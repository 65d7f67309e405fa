import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { Wrap } from '../../components/layout';
import { Pounds } from '../../components/Pounds';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { formatMoney, parseMoney } from '../../domain/money';
import { isGeneratedTag } from '../../domain/tags';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useReceiveStockMutation } from '../../store/deliveries';
import { useToday } from '../../store/phone';
import { DeliveryFields } from './DeliveryFields';
import { LineList } from './LineList';
import { TagsToWriteSheet } from './TagsToWriteSheet';
import {
  BLANK_LINE,
  carriedDown,
  deliveryRules,
  deliveryText,
  type TypedDelivery,
} from './typedDelivery';
import { netOf, valueOrNull } from './typedWeights';

export function ReceiveStockScreen({ route }: ScreenProps<'ReceiveStock'>) {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const [receiveStock] = useReceiveStockMutation();
  const form = useZodForm(
    deliveryRules(today),
    deliveryText(today, route.params?.supplierId ?? '', BLANK_LINE),
  );
  const submission = useSubmit(
    form,
    delivery => receiveStock(delivery).unwrap(),
    ({ supplierId, date, reference, lines }) => {
      navigation.replace('Purchase', { supplierId, date, reference, isOpening: false });
      const unmarked = lines.flatMap(line =>
        'cylinderId' in line || !isGeneratedTag(line.tag) ? [] : line,
      );
      if (unmarked.length > 0) void openSheet(TagsToWriteSheet, { lines: unmarked });
      else showToast('done', t('intake.delivery.done', { count: lines.length }));
    },
  );
  return (
    <FormScreen
      title={t('intake.delivery.title')}
      submission={submission}
      summary={submission.provide(<Totals />)}
      action={{ icon: 'check', title: t('intake.delivery.save') }}
    >
      <DeliveryFields />
      <LineList refusal={submission.refusal} />
    </FormScreen>
  );
}

function Totals() {
  const lines = carriedDown(useWatch<TypedDelivery, 'lines'>({ name: 'lines' }));
  const netLb = lines.reduce((sum, line) => sum + Math.max(netOf(line) ?? 0, 0), 0);
  const costUsd = lines.reduce(
    (sum, line) => sum + (valueOrNull(parseMoney(line.costUsd)) ?? 0),
    0,
  );
  return (
    <View role="group" aria-label={t('intake.delivery.total')}>
      <Wrap>
        <Text variant="note" color="muted">
          {t('journal.cylinders', { count: lines.length })}
        </Text>
        {costUsd > 0 && <Text variant="noteStrong">{formatMoney(costUsd)}</Text>}
      </Wrap>
      <Pounds lb={netLb} variant="stat" />
    </View>
  );
}
