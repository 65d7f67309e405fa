import { memo } from 'react';
import { Badge } from '../../components/Badge';
import { IconDisc, type IconName } from '../../components/Icon';
import { Row } from '../../components/lists/Row';
import type { OrderView } from '../../database/orders';
import type { OrderStatus } from '../../domain/records';
import { t } from '../../i18n';
import { dayName, dotted, formatSiteName, stacked } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useToday } from '../../store/phone';
import type { Tone } from '../../theme';
import { usageFigure } from '../sites/Usage';

const LOOKS: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'clipboard-text-outline', tone: 'info' },
  closed: { icon: 'clipboard-check-outline', tone: 'success' },
  void: { icon: 'clipboard-remove-outline', tone: 'neutral' },
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  return <Badge tone={LOOKS[status].tone} label={t(`journal.orderStatus.${status}`)} />;
}

interface OrderRowProps {
  order: OrderView;
  /** A row leaves out what its place already says: the site, or on Home that the order is open. */
  seenFrom: 'log' | 'site' | 'home';
}

export const OrderRow = memo(function OrderRow({ order, seenFrom }: OrderRowProps) {
  const navigation = useAppNavigation();
  const { status, equipmentName, technician, lineCount: count } = order;
  const siteName = formatSiteName(order.siteName);
  const day = dayName(order.date, useToday());
  const lines = count === 0 ? t('orders.noLines') : t('journal.lines', { count });
  const row = {
    leading: <IconDisc name={LOOKS[status].icon} tone={status === 'void' ? 'neutral' : 'info'} />,
    onPress: () => navigation.navigate('Order', { orderId: order.id }),
  };
  if (seenFrom === 'home') {
    return <Row {...row} title={siteName} detail={dotted(equipmentName, lines, day)} />;
  }
  const { chargedLb, recoveredLb } = order;
  const alsoRecovered =
    chargedLb > 0 && recoveredLb > 0 ? t('orders.recovered', { recoveredLb }) : null;
  return (
    <Row
      {...row}
      title={seenFrom === 'site' ? day : siteName}
      struck={status === 'void'}
      badges={
        <>
          {status !== 'closed' && <OrderStatusBadge status={status} />}
          {order.leakedLb > 0 && <Badge tone="warning" label={t('journal.leak')} />}
        </>
      }
      detail={
        seenFrom === 'log'
          ? stacked(dotted(equipmentName, alsoRecovered), dotted(day, technician))
          : stacked(dotted(equipmentName, technician), alsoRecovered)
      }
      trailing={usageFigure(order)}
    />
  );
});
