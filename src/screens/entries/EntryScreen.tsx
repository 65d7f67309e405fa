import { Button } from '../../components/buttons/Button';
import { useAskManager } from '../../components/gates/useAttempt';
import { Split } from '../../components/layout';
import { Loaded } from '../../components/lists/Loaded';
import { Notice, NoticeAction } from '../../components/Notice';
import { CylinderRow } from '../../components/records/CylinderRow';
import { shownActionOf } from '../../components/records/entryWords';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { EntryDetail } from '../../database/entries';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useCylinderQuery } from '../../store/cylinders';
import { useEntryQuery } from '../../store/entries';
import { CorrectionSheet } from './CorrectionSheet';
import { EntryFacts } from './EntryFacts';
import { EntrySummary } from './EntrySummary';
import { VoidNotice } from './VoidNotice';
import { VoidEntrySheet } from './VoidSheets';

/** Who voided or corrected the entry, with the way between a correction and its original. */
function Mendings({ entry }: { entry: EntryDetail }) {
  const navigation = useAppNavigation();
  const { original, replacementId } = entry;
  const link = (words: 'seeOriginal' | 'seeReplacement', entryId: string) => (
    <NoticeAction
      title={t(`entries.mended.${words}`)}
      onPress={() => navigation.setParams({ entryId })}
    />
  );
  return (
    <>
      {entry.voided && (
        <VoidNotice record={entry} wording={replacementId ? 'replaced' : 'voided'}>
          {replacementId !== null && link('seeReplacement', replacementId)}
        </VoidNotice>
      )}
      {!entry.voided && entry.netLb === null && (
        <Notice tone="warning" text={t('entries.notCounted')} />
      )}
      {original && (
        <VoidNotice record={original} wording="replaces">
          {link('seeOriginal', original.id)}
        </VoidNotice>
      )}
    </>
  );
}

function MendButtons({ entry }: { entry: EntryDetail }) {
  const navigation = useAppNavigation();
  const askManager = useAskManager();
  const openSheet = useOpenSheet();
  const { tag } = entry;
  const whyNot = entry.subkind === 'delete' && t('refusals.recordDeleted', { name: tag });

  async function correct() {
    const entryId = (await askManager()) && (await openSheet(CorrectionSheet, { entry }));
    if (entryId) navigation.setParams({ entryId });
  }

  return (
    <Split>
      <Button
        kind="danger"
        icon="cancel"
        title={t('entries.void.button')}
        unavailable={whyNot || (entry.subkind === 'opening' && t('refusals.firstEntry', { tag }))}
        onPress={async () => (await askManager()) && openSheet(VoidEntrySheet, { entry })}
      />
      <Button
        icon="pencil-outline"
        title={t('entries.correct.button')}
        unavailable={whyNot}
        onPress={correct}
      />
    </Split>
  );
}

function EntryBody({ entry }: { entry: EntryDetail }) {
  return (
    <ScrollBody>
      <Mendings entry={entry} />
      <EntrySummary entry={entry} />
      <Section title={t('entries.cylinderNow')}>
        <Loaded inline query={useCylinderQuery(entry.cylinderId)}>
          {cylinder => <CylinderRow cylinder={cylinder} />}
        </Loaded>
      </Section>
      <Section title={t('entries.details')}>
        <EntryFacts entry={entry} />
      </Section>
    </ScrollBody>
  );
}

export function EntryScreen({ route }: ScreenProps<'Entry'>) {
  const query = useEntryQuery(route.params.entryId);
  const { data: entry } = query;
  return (
    <Screen
      title={entry ? t(`entries.title.${shownActionOf(entry)}`) : undefined}
      footer={entry?.voided === false && <MendButtons entry={entry} />}
    >
      <Loaded query={query}>{shown => <EntryBody key={shown.id} entry={shown} />}</Loaded>
    </Screen>
  );
}
