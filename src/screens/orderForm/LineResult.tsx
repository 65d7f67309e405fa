import { useEffect, useState } from 'react';
import { figureText } from '../../components/forms/fieldRules';
import { LiveResult, Notice, NoticeAction } from '../../components/Notice';
import { formatTime } from '../../domain/calendar';
import { t } from '../../i18n';
import { refusalMessage } from '../../i18n/words';
import type { LineOutlook } from '../../services/lineOutlook';
import type { Refusal } from '../../services/refusal';
import { headingWord } from './OrderTotal';
import { OverchargeWays } from './OverchargeWays';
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

function WaysOut(props: LineProps & { refusal: Refusal }) {
  const {
    refusal: { code },
    text,
    edit,
  } = props;
  if (code === 'belowZero') return <OverchargeWays {...props} />;
  if (code !== 'swapped_charge' && code !== 'swapped_recover') return null;
  const swapped = { before: text.after, after: text.before, beforeSource: 'typed' } as const;
  return <NoticeAction title={t('orderForm.way.swap')} onPress={() => edit(swapped)} />;
}

type Result = NonNullable<LineOutlook['result']>;

function Figures({ lb, heading, after }: Result) {
  return (
    <LiveResult
      result={t('orderForm.result.moved', { lb, how: headingWord(heading) })}
      detail={
        heading === 'recovered'
          ? t('orderForm.result.room', { lb: after.limitLb - after.netLb })
          : t('orderForm.result.left', { lb: after.netLb })
      }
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
          <NoticeAction
            title={t('orderForm.way.useBook', { grossLb: book.grossLb })}
            onPress={() => edit({ beforeSource: 'book' })}
          />
        </Notice>
      )}
      {gap && text.beforeEntryId === null && (
        <Notice
          text={t('orderForm.notice.gap', { lb, date: gap.date, time: formatTime(gap.time) })}
        >
          <NoticeAction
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
        <Notice tone={isRefused ? 'danger' : 'warning'} text={refusalMessage(refusal)}>
          <WaysOut {...line} refusal={refusal} />
        </Notice>
      );
    }
    if (refusal || !result)
      return <LiveResult result={t(`orderForm.result.awaiting_${text.measureBy}`)} />;
    return (
      <>
        <Figures {...result} />
        <Gaps {...line} result={result} />
      </>
    );
  }

  return (
    <>
      {outcome()}
      {text.beforeEntryId !== null && (
        <Notice tone="success" text={t('orderForm.notice.beforeWeighing')}>
          <NoticeAction
            title={t('orderForm.way.undo')}
            onPress={() => edit({ beforeEntryId: null })}
          />
        </Notice>
      )}
    </>
  );
}
