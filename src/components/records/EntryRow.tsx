import { memo } from 'react';
import type { EntryView } from '../../database/entries';
import { formatWeightChange } from '../../domain/weight';
import { t } from '../../i18n';
import { dayName, dotted, stacked } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useToday } from '../../store/phone';
import { Badge } from '../Badge';
import { IconDisc } from '../Icon';
import { Row } from '../lists/Row';
import { Pounds } from '../Pounds';
import { Text } from '../Text';
import {
  ACTION_LOOKS,
  entryParticulars,
  entryTitle,
  movementOf,
  shownActionOf,
} from './entryWords';

/** A deletion stands even when it leaves nothing of its cylinder to count. */
const isStruck = ({ voided, netLb, subkind }: EntryView) =>
  voided || (netLb === null && subkind !== 'delete');

export function EntryBadges({ entry }: { entry: EntryView }) {
  if (entry.voided) return <Badge tone="neutral" label={t('journal.voided')} />;
  if (isStruck(entry)) return <Badge tone="neutral" label={t('journal.notCounted')} />;
  return (
    <>
      {entry.leak && <Badge tone="warning" label={t('journal.leak')} />}
      {entry.disposal && <Badge label={t('journal.disposal')} />}
      {entry.correctsId !== null && <Badge tone="neutral" label={t('journal.corrected')} />}
      {!!entry.unaccountedLb && (
        <Badge
          tone="danger"
          label={t('journal.unaccounted', { change: formatWeightChange(entry.unaccountedLb) })}
        />
      )}
    </>
  );
}

/** One ledger entry: on a cylinder's timeline with its running balance, or in a site's history. */
export const EntryRow = memo(function EntryRow({
  entry,
  seenFrom,
}: {
  entry: EntryView;
  seenFrom: 'cylinder' | 'site';
}) {
  const navigation = useAppNavigation();
  const { netLb } = entry;
  const struck = isStruck(entry);
  const movedLb = movementOf(entry);
  const particulars = entryParticulars(entry);
  const day = dayName(entry.date, useToday());
  // A refillable may have held other gases than the one that it holds now.
  const namesGas = seenFrom === 'site' || (entry.cylinderType !== 'disposable' && movedLb !== 0);
  return (
    <Row
      leading={
        <IconDisc
          name={ACTION_LOOKS[shownActionOf(entry)].icon}
          tone={struck ? 'neutral' : 'info'}
        />
      }
      title={entryTitle(entry, seenFrom)}
      struck={struck}
      badges={<EntryBadges entry={entry} />}
      detail={
        namesGas
          ? stacked(dotted(entry.refrigerantCode, ...particulars), dotted(day, entry.technician))
          : dotted(day, ...particulars, entry.technician)
      }
      trailing={
        <>
          {movedLb !== 0 && (
            <Pounds
              lb={seenFrom === 'site' ? Math.abs(movedLb) : movedLb}
              signed={seenFrom === 'cylinder'}
              struck={struck}
              color={struck ? 'muted' : 'text'}
            />
          )}
          {seenFrom === 'cylinder' && netLb !== null && (
            <Text variant="note" color="muted">
              {t('journal.left', { netLb })}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
    />
  );
});
