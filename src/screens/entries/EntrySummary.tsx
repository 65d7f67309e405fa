import { Badge } from '../../components/Badge';
import { IconDisc } from '../../components/Icon';
import { Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Pounds } from '../../components/Pounds';
import { EntryBadges } from '../../components/records/EntryRow';
import {
  ACTION_LOOKS,
  entryTitle,
  movementOf,
  shownActionOf,
} from '../../components/records/entryWords';
import { IdentityCard } from '../../components/records/IdentityCard';
import { StatStrip } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import type { EntryView } from '../../database/entries';
import { formatWeight, type Weight } from '../../domain/weight';
import { t } from '../../i18n';
import type { entries } from '../../i18n/en';
import { momentName } from './moments';

const stat = (name: keyof typeof entries.stats, lb: Weight | null) =>
  lb === null ? [] : [{ value: formatWeight(lb), label: t(`entries.stats.${name}`) }];

const readingsOf = ({ beforeGrossLb, afterGrossLb, tareLb, netLb }: EntryView) => [
  ...(beforeGrossLb === null
    ? [...stat('gross', afterGrossLb), ...stat('tare', tareLb)]
    : [...stat('before', beforeGrossLb), ...stat('after', afterGrossLb)]),
  ...stat('balance', netLb),
];

function explainGap({ kind, subkind, weighed }: EntryView, changeLb: Weight): string {
  const byScale = changeLb < 0 ? 'less' : 'more';
  const otherwise = kind === 'reclaim' ? 'shipment' : 'merge';
  const cause = weighed || subkind === 'weigh' ? byScale : otherwise;
  return t(`entries.gap.${cause}`, { gapLb: Math.abs(changeLb) });
}

/** What an entry did, the readings behind it, and why any gas is unaccounted. */
export function EntrySummary({ entry }: { entry: EntryView }) {
  const { unaccountedLb } = entry;
  const struck = entry.netLb === null;
  const movedLb = Math.abs(movementOf(entry));
  const ink = { struck, color: struck ? 'muted' : 'text' } as const;
  const { icon } = ACTION_LOOKS[shownActionOf(entry)];
  return (
    <>
      <IdentityCard picture={<IconDisc large name={icon} tone={struck ? 'neutral' : 'info'} />}>
        <Wrap>
          <Badge label={entry.refrigerantCode} />
          <EntryBadges entry={entry} />
        </Wrap>
        {movedLb > 0 && <Pounds {...ink} variant="hero" lb={movedLb} />}
        <Text {...ink} variant={movedLb > 0 ? 'strong' : 'title'}>
          {entryTitle(entry, 'cylinder')}
        </Text>
        <Text variant="note" color="muted">
          {momentName(entry)}
        </Text>
      </IdentityCard>
      {entry.afterGrossLb !== null && <StatStrip stats={readingsOf(entry)} />}
      {!!unaccountedLb && <Notice tone="warning" text={explainGap(entry, unaccountedLb)} />}
    </>
  );
}
