import { skipToken } from '@reduxjs/toolkit/query/react';
import { Button } from '../../components/buttons/Button';
import { useAction } from '../../components/gates/useAttempt';
import { IconDisc } from '../../components/Icon';
import { Card, Split } from '../../components/layout';
import { Row } from '../../components/lists/Row';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { parseDay } from '../../domain/dateInput';
import { t } from '../../i18n';
import { dayName, dotted } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import type { OrderText } from '../../services/orderDraft';
import { useCylinderQuery } from '../../store/cylinders';
import { useDiscardOrderDraftMutation, useOrderDraftQuery } from '../../store/orderForm';
import { useToday } from '../../store/phone';
import { useSiteQuery } from '../../store/sites';

function DraftCard({ draft, onPress }: { draft: OrderText; onPress: () => void }) {
  const today = useToday();
  const cylinderIds = draft.lines.flatMap(line => line.cylinderId ?? []);
  const site = useSiteQuery(draft.siteId || skipToken).currentData;
  const cylinder = useCylinderQuery(cylinderIds[0] ?? skipToken).currentData;
  const day = parseDay(draft.date, today);
  return (
    <Card flush>
      <Row
        leading={<IconDisc name="clipboard-edit-outline" tone="warning" />}
        title={t('orderForm.draft.title')}
        detail={dotted(
          site?.name,
          cylinderIds.length > 1
            ? t('journal.lines', { count: cylinderIds.length })
            : cylinder?.tag,
          day.ok && dayName(day.value, today),
        )}
        onPress={onPress}
      />
    </Card>
  );
}

/** The way back into an order that was being typed when the app was closed. */
export function ResumeOrder() {
  const navigation = useAppNavigation();
  const { data: draft } = useOrderDraftQuery();
  if (!draft) return null;
  return (
    <DraftCard draft={draft} onPress={() => navigation.navigate('OrderForm', { resume: true })} />
  );
}

interface DraftQuestionProps {
  draft: OrderText;
  onAnswer: (resume: boolean) => void;
}

export function DraftQuestion({ draft, onAnswer }: DraftQuestionProps) {
  const act = useAction();
  const [discardDraft] = useDiscardOrderDraftMutation();

  async function discard() {
    await discardDraft().unwrap();
    onAnswer(false);
  }

  const footer = (
    <Split>
      <Button kind="danger" title={t('orderForm.draft.discard')} onPress={() => act(discard)} />
      <Button title={t('orderForm.draft.resumeIt')} onPress={() => onAnswer(true)} />
    </Split>
  );
  return (
    <Screen title={t('orderForm.title')} footer={footer}>
      <ScrollBody>
        <DraftCard draft={draft} onPress={() => onAnswer(true)} />
        <Text color="muted">{t('orderForm.draft.body')}</Text>
      </ScrollBody>
    </Screen>
  );
}
