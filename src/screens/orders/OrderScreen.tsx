import { Button } from '../../components/buttons/Button';
import { useAction, useAskManager } from '../../components/gates/useAttempt';
import { IconDisc } from '../../components/Icon';
import { Card, Split } from '../../components/layout';
import { Loaded } from '../../components/lists/Loaded';
import { Row, Rows } from '../../components/lists/Row';
import { EntryRow } from '../../components/records/EntryRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { OrderDetail } from '../../database/orders';
import { formatDay } from '../../domain/calendar';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useCloseOrderMutation, useOrderDetailQuery } from '../../store/orders';
import { VoidNotice } from '../entries/VoidNotice';
import { VoidOrderSheet } from '../entries/VoidSheets';
import { chargeSummary } from '../sites/EquipmentPicker';
import { SiteLink } from '../sites/SiteLink';
import { UsageStrip } from '../sites/Usage';
import { notesAction, NotesSheet } from './NotesSheet';
import { OrderStatusBadge } from './OrderRow';

function OrderCard({ order }: { order: OrderDetail }) {
  const navigation = useAppNavigation();
  const { siteId, equipment } = order;
  return (
    <Card flush>
      <Rows>
        <SiteLink id={siteId} name={order.siteName} address={order.siteAddress} />
        {equipment && (
          <Row
            leading={<IconDisc name="hvac" />}
            title={equipment.name}
            detail={chargeSummary(equipment)}
            onPress={() => navigation.navigate('Equipment', { equipmentId: equipment.id })}
          />
        )}
        <Row
          leading={<IconDisc name="calendar-outline" />}
          title={formatDay(order.date)}
          detail={order.technician}
          trailing={<OrderStatusBadge status={order.status} />}
        />
      </Rows>
    </Card>
  );
}

function OrderBody({ order }: { order: OrderDetail }) {
  const askManager = useAskManager();
  const openSheet = useOpenSheet();
  const isVoid = order.status === 'void';
  return (
    <ScrollBody key={order.status}>
      {isVoid && <VoidNotice record={order} />}
      <OrderCard order={order} />
      {order.lineCount > 0 && <UsageStrip usage={order} />}
      <Section title={t('orders.lines')}>
        <Rows empty={t('orders.noLinesYet')}>
          {order.lines.map(line => (
            <EntryRow key={line.id} entry={line} seenFrom="site" />
          ))}
        </Rows>
      </Section>
      <Section
        title={t('orders.notes.label')}
        action={{
          title: notesAction(order),
          onPress: async () => (await askManager()) && openSheet(NotesSheet, { order }),
        }}
      >
        <Rows empty={t('orders.notes.none')}>
          {!!order.notes && (
            <Card>
              <Text selectable>{order.notes}</Text>
            </Card>
          )}
        </Rows>
      </Section>
      {!isVoid && (
        <Button
          kind="danger"
          icon="cancel"
          title={t('orders.void.action')}
          onPress={async () => (await askManager()) && openSheet(VoidOrderSheet, { id: order.id })}
        />
      )}
    </ScrollBody>
  );
}

function OpenOrderButtons({ orderId }: { orderId: string }) {
  const navigation = useAppNavigation();
  const act = useAction();
  const confirm = useConfirm();
  const [closeOrder] = useCloseOrderMutation();

  async function close() {
    const question = t('orders.closeQuestion', { returnObjects: true });
    if (!(await confirm({ ...question, confirm: t('orders.close') }))) return;
    await act(async () => {
      await closeOrder(orderId).unwrap();
      showToast('done', t('orders.closed'));
    });
  }

  return (
    <Split>
      <Button kind="secondary" title={t('orders.close')} onPress={close} />
      <Button
        icon="plus"
        title={t('orders.addLines')}
        onPress={() => navigation.navigate('OrderForm', { orderId })}
      />
    </Split>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { orderId } = route.params;
  const query = useOrderDetailQuery(orderId);
  return (
    <Screen
      title={t('orders.one')}
      footer={query.data?.status === 'open' && <OpenOrderButtons orderId={orderId} />}
    >
      <Loaded query={query}>{order => <OrderBody order={order} />}</Loaded>
    </Screen>
  );
}
