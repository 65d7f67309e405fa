import { z } from 'zod';
import { formatDay, type Day } from '../../domain/calendar';
import { parseDay, parseExpiry, parseTime } from '../../domain/dateInput';
import { parseDecimal, plainHundredths } from '../../domain/decimal';
import { parseMoney } from '../../domain/money';
import type { Parsed } from '../../domain/parsed';
import { TEXT_LIMITS, tidyLine, tidyText } from '../../domain/text';
import { parseWeight } from '../../domain/weight';
import { t } from '../../i18n';

// A form holds what was typed. These rules turn it into the values that services take.

export const parsedRule = <Value>(parse: (typed: string) => Parsed<Value>) =>
  z.string().transform((typed, context) => {
    const result = parse(typed);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: t(`input.problems.${result.problem}`) });
    return z.NEVER;
  });

/** Text that may be blank. */
export function textRule(kind: keyof typeof TEXT_LIMITS) {
  const most = TEXT_LIMITS[kind];
  return z
    .string()
    .overwrite(kind === 'notes' ? tidyText : tidyLine)
    .max(most, t('input.tooLong', { most }));
}

export const requiredTextRule = (kind: keyof typeof TEXT_LIMITS) =>
  textRule(kind).min(1, t('input.problems.blank'));

/** The id held by a select or a pick field. */
export const chosenRule = z.string().min(1, t('input.chooseOne'));

export const weightRule = parsedRule(parseWeight);
export const positiveWeightRule = weightRule.refine(weight => weight > 0, t('input.aboveZero'));
export const moneyRule = parsedRule(parseMoney);
export const timeRule = parsedRule(parseTime);
export const dayRule = (today: Day) => parsedRule(typed => parseDay(typed, today));
export const expiryRule = (today: Day) => parsedRule(typed => parseExpiry(typed, today));
export const workDayRule = (today: Day) =>
  dayRule(today).refine(day => day <= today, t('refusals.futureDate'));

export const wholeNumberRule = (least: number, most: number) =>
  requiredTextRule('name')
    .transform(typed => {
      const hundredths = parseDecimal(typed, 2);
      return hundredths.ok ? hundredths.value / 100 : NaN;
    })
    .refine(
      count => Number.isInteger(count) && count >= least && count <= most,
      t('input.wholeNumberBetween', { least, most }),
    );

/** Blank is null, never zero. */
export const optionalRule = <Value>(rule: z.ZodType<Value, string>) =>
  z
    .string()
    .transform(typed => (typed.trim() === '' ? null : typed))
    .pipe(rule.nullable());

/** A stored weight or sum of money, as its field first shows it. */
export const figureText = (hundredths: number | null | undefined) =>
  hundredths === null || hundredths === undefined ? '' : plainHundredths(hundredths);

/** A stored day, as its field first shows it. */
export const dayText = (day: Day | null | undefined) => (day ? formatDay(day) : '');
