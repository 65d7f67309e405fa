import type { ComponentProps } from 'react';
import { Fact } from '../../../components/lists/Fact';
import { Rows } from '../../../components/lists/Row';
import { Section } from '../../../components/Section';
import type { CylinderView } from '../../../database/cylinders';
import { alertsOf, isOpenRental, type AlertKind } from '../../../domain/alerts';
import { formatDay } from '../../../domain/calendar';
import { isOnHand } from '../../../domain/fill';
import { formatMoney } from '../../../domain/money';
import { t } from '../../../i18n';
import type { cylinders } from '../../../i18n/en/cylinders';
import { dotted, locationName } from '../../../i18n/words';
import { useAppNavigation } from '../../../routes';
import { useToday } from '../../../store/phone';

const fact = (
  name: keyof typeof cylinders.fields,
  value: string | null,
  more?: Pick<ComponentProps<typeof Fact>, 'color' | 'onPress'>,
) => <Fact label={t(`cylinders.fields.${name}`)} value={value} {...more} />;

/** Every field that the card and the strip above do not already give in full. */
export function CylinderFacts({ cylinder }: { cylinder: CylinderView }) {
  const { navigate } = useAppNavigation();
  const { type, status, ownership, refrigerantId, supplierId, locationSiteId: siteId } = cylinder;
  const { waterCapacityLb, dotExpiry, rentalDueDate, costUsd, depositUsd } = cylinder;
  const isRental = isOpenRental(ownership, status);
  const alerts = alertsOf(cylinder, useToday());
  const colored = (...kinds: AlertKind[]) => ({
    color: alerts.find(({ kind }) => kinds.includes(kind))?.severity,
  });
  const withoutExpiry = type === 'disposable' ? t('cylinders.detail.notNeeded') : null;

  return (
    <Section title={t('cylinders.detail.details')}>
      <Rows>
        {fact('tag', cylinder.tag)}
        {fact('type', t(`journal.type.${type}`))}
        {fact('refrigerant', dotted(cylinder.refrigerantCode, cylinder.safetyClass), {
          onPress: () => navigate('Refrigerant', { refrigerantId }),
        })}
        {fact(status === 'retired' ? 'lastLocation' : 'location', locationName(cylinder), {
          onPress: siteId ? () => navigate('Site', { siteId }) : undefined,
        })}
        {type === 'recovery' &&
          fact(
            'waterCapacity',
            waterCapacityLb === null ? null : t('cylinders.weight', { lb: waterCapacityLb }),
          )}
        {fact(
          'dotExpiry',
          dotExpiry ? formatDay(dotExpiry) : withoutExpiry,
          colored('dotExpired', 'dotExpiring'),
        )}
        {fact('ownership', t(`journal.ownership.${ownership}`))}
        {fact('supplier', cylinder.supplierName, {
          onPress: supplierId ? () => navigate('Supplier', { supplierId }) : undefined,
        })}
        {isOnHand(status) && fact('heldSince', formatDay(cylinder.heldSince))}
        {isRental &&
          fact(
            'rentalDue',
            rentalDueDate && formatDay(rentalDueDate),
            colored('rentalOverdue', 'rentalDue'),
          )}
        {isRental && fact('returnLocation', cylinder.returnLocation || null)}
        {fact('cost', costUsd === null ? null : formatMoney(costUsd))}
        {fact('deposit', depositUsd === null ? t('common.none') : formatMoney(depositUsd))}
      </Rows>
    </Section>
  );
}
