import { useEffect, useState } from 'react';
import { TextButton } from '../../components/buttons/TextButton';
import { figureText } from '../../components/forms/fieldRules';
import { LiveResult, Notice } from '../../components/Notice';
import { formatTime } from '../../domain/calendar';
import { t } from '../../i18n';
import type { LineOutlook } from '../../services/lineOutlook';
import type { Refusal } from '../../services/refusal';
import { RefusalNotice } from './RefusalNotice';
import type { LineProps } from './useLines';

// Longer than a gloved thumb takes from one digit to the next.
const TYPING_PAUSE_MS = 1200;

function useHasPaused(typed: string) {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled === typed;
}

function WaysOut({ refusal, text, cylinder, edit }: LineProps & { refusal: Refusal }) {
  const { code, values } = refusal;
  if (code === 'swapped_charge' || code === 'swapped_recover') {
    const swapped = { before: text.after, after: text.before, beforeSource: 'typed' } as const;
    return <TextButton title={t('orderForm.way.swap')} onPress={() => edit(swapped)} />;
  }
  if (code !== 'belowZero') return null;

  const lb = Number(values.allowedLb);
  const emptied =
    text.measureBy === 'scale'
      ? { after: figureText(cylinder.tareLb) }
      : { amount: figureText(lb) };
  return (
    <>
      {lb > 0 && (
        <TextButton title={t('orderForm.way.useRemaining', { lb })} onPress={() => edit(emptied)} />
      )}
    </>
  );
}

type Result = NonNullable<LineOutlook['result']>;

function Figures({ result: { lb, after }, text, cylinder }: LineProps & { result: Result }) {
  return text.kind === 'recover' ? (
    <LiveResult
      result={t('orderForm.result.recovered', { lb })}
      detail={t('orderForm.result.room', { lb: after.limitLb - after.netLb })}
    />
  ) : (
    <LiveResult
      result={t(`orderForm.result.${cylinder.type === 'recovery' ? 'putBack' : 'charged'}`, { lb })}
      detail={t('orderForm.result.left', { lb: after.netLb })}
    />
  );
}

/** Gas that the line leaves unaccounted, or would account for. */
function Gaps({ result, text, outlook: { book }, edit }: LineProps & { result: Result }) {
  const { lb, unaccountedLb, gap } = result;
  // The book had another weight back then, so a line that leans on it keeps its amount instead.
  const sameAmount =
    text.beforeSource === 'book' && ({ measureBy: 'amount', amount: figureText(lb) } as const);
  return (
    <>
      {book && unaccountedLb !== 0 && (
        <Notice
          tone="warning"
          text={t(`orderForm.notice.${unaccountedLb < 0 ? 'lighter' : 'heavier'}`, {
            lb: Math.abs(unaccountedLb),
          })}
        >
          <TextButton
            title={t('orderForm.way.useBook', { grossLb: book.grossLb })}
            onPress={() => edit({ beforeSource: 'book' })}
          />
        </Notice>
      )}
      {gap && text.beforeEntryId === null && (
        <Notice
          text={t('orderForm.notice.gap', { lb, date: gap.date, time: formatTime(gap.time) })}
        >
          <TextButton
            title={t('orderForm.way.beforeWeighing')}
            onPress={() => edit({ ...sameAmount, beforeEntryId: gap.entryId })}
          />
        </Notice>
      )}
    </>
  );
}

/**
 * What the weights come to. On the way to 31.5, a 3 is an over-charge, so an objection waits for a
 * pause in the typing, and turns red only once a save has been refused.
 */
export function LineResult({ isRefused, ...line }: LineProps & { isRefused: boolean }) {
  const { text, outlook, edit } = line;
  const { result, refusal, isUnfit } = outlook;
  const hasPaused = useHasPaused([text.before, text.after, text.amount].join('|'));

  function outcome() {
    if (isUnfit) return null;
    if (refusal && (hasPaused || isRefused)) {
      return (
        <RefusalNotice refusal={refusal} tone={isRefused ? 'danger' : 'warning'}>
          <WaysOut {...line} refusal={refusal} />
        </RefusalNotice>
      );
    }
    if (refusal || !result)
      return (
        <LiveResult tone="neutral" result={t(`orderForm.result.awaiting_${text.measureBy}`)} />
      );
    return (
      <>
        <Figures {...line} result={result} />
        <Gaps {...line} result={result} />
      </>
    );
  }

  return (
    <>
      {outcome()}
      {text.beforeEntryId !== null && (
        <Notice tone="success" text={t('orderForm.notice.beforeWeighing')}>
          <TextButton
            title={t('orderForm.way.undo')}
            onPress={() => edit({ beforeEntryId: null })}
          />
        </Notice>
      )}
    </>
  );
}
