import type { EntryView } from '../../database/entries';
import { actionOf, type Action } from '../../domain/ledger/entries';
import { HEADING_SIGNS } from '../../domain/ledger/types';
import type { LocationType } from '../../domain/records';
import { formatWeight, type Weight } from '../../domain/weight';
import { t } from '../../i18n';
import { formatSiteName, locationName } from '../../i18n/words';
import type { IconName } from '../Icon';

type ShownAction = Action | 'putBack';

/** Each action's icon, and which way it moves gas as written. */
export const ACTION_LOOKS: Record<ShownAction, { icon: IconName; sign: number }> = {
  opening: { icon: 'tag-outline', sign: 1 },
  acquire: { icon: 'package-variant-closed', sign: 1 },
  charge: { icon: 'arrow-top-right', sign: -1 },
  putBack: { icon: 'arrow-u-right-top', sign: -1 },
  recover: { icon: 'arrow-bottom-left', sign: 1 },
  transfer: { icon: 'swap-horizontal', sign: 0 },
  weigh: { icon: 'scale', sign: 0 },
  gas: { icon: 'snowflake', sign: 0 },
  empty: { icon: 'gauge-empty', sign: -1 },
  retire: { icon: 'archive-outline', sign: -1 },
  return: { icon: 'keyboard-return', sign: -1 },
  reclaim: { icon: 'recycle', sign: -1 },
  delete: { icon: 'trash-can-outline', sign: -1 },
};

export const LOCATION_ICONS: Record<LocationType, IconName> = {
  shop: 'warehouse',
  truck: 'truck-outline',
  site: 'office-building-outline',
  supplier: 'store-outline',
  reclaimer: 'recycle',
};

export const shownActionOf = (entry: EntryView): ShownAction =>
  entry.kind === 'charge' && entry.cylinderType === 'recovery' ? 'putBack' : actionOf(entry);

/** The signed lb that an entry moved, or would have moved had it not been voided. */
export function movementOf(entry: EntryView): Weight {
  if (entry.heading && entry.movedLb !== null) return HEADING_SIGNS[entry.heading] * entry.movedLb;
  // Deleting a cylinder that was entered by mistake writes nothing off.
  if (entry.subkind === 'delete' && !entry.voided) return 0;
  return ACTION_LOOKS[shownActionOf(entry)].sign * entry.lb;
}

/** On a cylinder's timeline a line names its site. Anywhere else it names its cylinder. */
export function entryTitle(entry: EntryView, seenFrom: 'cylinder' | 'site'): string {
  const action = shownActionOf(entry);
  if (
    seenFrom === 'site' &&
    (action === 'charge' || action === 'putBack' || action === 'recover')
  ) {
    return t(`journal.line.${action}`, { tag: entry.tag });
  }
  const { locationType, locationLabel } = entry;
  return t(`journal.entry.${action}`, {
    site: formatSiteName(entry.siteName),
    place: locationType ? locationName({ locationType, locationLabel }) : '',
    gas: entry.refrigerantCode,
  });
}

/** What is particular to an entry, in a few words each. */
export function entryParticulars(entry: EntryView): (string | null)[] {
  const { beforeGrossLb, afterGrossLb, fromLocationType, fromLocationLabel, reference } = entry;
  const weights =
    afterGrossLb === null
      ? null
      : beforeGrossLb === null
        ? t('journal.gross', { grossLb: afterGrossLb })
        : `${formatWeight(beforeGrossLb)}\u00a0→\u00a0${formatWeight(afterGrossLb)}`;
  return [
    entry.kind === 'acquire' && reference ? t('journal.invoice', { reference }) : weights,
    fromLocationType &&
      t('journal.from', {
        place: locationName({ locationType: fromLocationType, locationLabel: fromLocationLabel }),
      }),
    entry.retireReason && t(`journal.retireReason.${entry.retireReason}`),
    entry.outcome && t(`journal.outcome.${entry.outcome}`),
  ];
}
