import { Fact } from '../../components/lists/Fact';
import { Rows } from '../../components/lists/Row';
import { shownActionOf } from '../../components/records/entryWords';
import type { EntryView } from '../../database/entries';
import { formatDay } from '../../domain/calendar';
import { formatMoney, valueAtRate } from '../../domain/money';
import type { Refrigerant } from '../../domain/records';
import { t } from '../../i18n';
import { locationName } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useRefrigerantsQuery } from '../../store/refrigerants';
import { instantName } from './moments';

/** A field that an entry did not record has no value, and is left out. */
type Detail = [label: string, value: string | null | false, open?: (() => void) | false];

type Navigation = ReturnType<typeof useAppNavigation>;

function workDetails(entry: EntryView, navigation: Navigation): Detail[] {
  const { siteId, equipmentId, serviceOrderId: orderId } = entry;
  return [
    [
      t('pickers.site.label'),
      entry.siteName,
      !!siteId && (() => navigation.navigate('Site', { siteId })),
    ],
    [
      t('pickers.equipment.label'),
      entry.equipmentName,
      !!equipmentId && (() => navigation.navigate('Equipment', { equipmentId })),
    ],
    [
      t('orders.one'),
      orderId && t('entries.facts.viewOrder'),
      !!orderId && (() => navigation.navigate('Order', { orderId })),
    ],
  ];
}

function placeDetails(entry: EntryView, navigation: Navigation): Detail[] {
  const { kind, locationType, locationLabel, locationSiteId: siteId, fromLocationType } = entry;
  if (!locationType || kind === 'reclaim') return [];
  return [
    [
      t('entries.facts.from'),
      fromLocationType &&
        locationName({ locationType: fromLocationType, locationLabel: entry.fromLocationLabel }),
    ],
    [
      t(kind === 'acquire' ? 'pickers.place.label' : 'entries.facts.to'),
      locationName({ locationType, locationLabel }),
      !!siteId && (() => navigation.navigate('Site', { siteId })),
    ],
  ];
}

function tradeDetails(entry: EntryView, navigation: Navigation): Detail[] {
  const { supplierId, outcome, retireReason, ownership, costUsd, depositUsd, rentalDueDate } =
    entry;
  return [
    [t('entries.facts.recipient'), entry.recipient],
    [t('entries.facts.outcome'), outcome && t(`journal.outcome.${outcome}`)],
    [t('entries.facts.retireReason'), retireReason && t(`journal.retireReason.${retireReason}`)],
    [
      t('pickers.supplier.label'),
      entry.supplierName,
      !!supplierId && (() => navigation.navigate('Supplier', { supplierId })),
    ],
    [referenceLabel(entry), entry.reference],
    [t('entries.facts.cost'), costUsd !== null && formatMoney(costUsd)],
    [t('entries.facts.ownership'), ownership && t(`journal.ownership.${ownership}`)],
    [t('entries.facts.deposit'), depositUsd !== null && formatMoney(depositUsd)],
    [t('entries.facts.due'), rentalDueDate && formatDay(rentalDueDate)],
  ];
}

export const referenceLabel = ({ kind }: EntryView) =>
  t(kind === 'acquire' ? 'entries.facts.invoice' : 'entries.facts.reference');

/** A charge saved with no price or cost takes today's, as it does in the reports. */
function saleDetails(entry: EntryView, gas?: Refrigerant): Detail[] {
  if (shownActionOf(entry) !== 'charge') return [];
  function rateText(name: 'pricePerLb' | 'costPerLb') {
    const [saved, rate = null] = [entry[name], gas?.[name]];
    if (saved !== null) return formatMoney(saved);
    return rate === null ? null : t('entries.facts.todaysRate', { rate });
  }
  const price = entry.pricePerLb ?? gas?.pricePerLb ?? null;
  return [
    [t('pickers.refrigerant.price'), rateText('pricePerLb') ?? t('common.noPrice')],
    [t('pickers.refrigerant.cost'), rateText('costPerLb')],
    [
      t('entries.facts.revenue'),
      price !== null && entry.heading !== null && formatMoney(valueAtRate(entry.lb, price)),
    ],
  ];
}

export function EntryFacts({ entry }: { entry: EntryView }) {
  const navigation = useAppNavigation();
  const gas = useRefrigerantsQuery().data?.find(({ id }) => id === entry.refrigerantId);
  const { netLb } = entry;
  const details: Detail[] = [
    ...workDetails(entry, navigation),
    ...placeDetails(entry, navigation),
    ...tradeDetails(entry, navigation),
    // With a scale reading, the balance is in the strip above.
    [
      t('entries.facts.balance'),
      entry.afterGrossLb === null && netLb !== null && t('entries.facts.net', { netLb }),
    ],
    [
      t('entries.facts.before'),
      entry.beforeGrossLb !== null &&
        t(entry.weighed ? 'entries.facts.weighed' : 'entries.facts.fromBook'),
    ],
    ...saleDetails(entry, gas),
    [t('entries.facts.technician'), entry.technician],
    [t('entries.facts.recorded'), instantName(entry.createdAt)],
  ];
  return (
    <Rows>
      {details.map(
        ([label, value, open]) =>
          !!value && <Fact key={label} label={label} value={value} onPress={open || undefined} />,
      )}
    </Rows>
  );
}
