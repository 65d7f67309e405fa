import { z } from 'zod';
import {
  chosenRule,
  dayText,
  figureText,
  moneyRule,
  optionalRule,
  positiveWeightRule,
  requiredTextRule,
  textRule,
  weightRule,
} from '../../components/forms/fieldRules';
import { changedValues } from '../../components/forms/useZodForm';
import { whenRules } from '../../components/forms/WhenFields';
import { formatTime, type Day } from '../../domain/calendar';
import { RECLAIM_OUTCOMES, RETIRE_REASONS, type Entry } from '../../domain/records';
import type { Correction } from '../../services/corrections';
import { placeRule, placeText } from '../cylinders/PlaceFields';

/** Every field that a correction can have, as it first shows. Each kind of entry shows a few. */
export const correctionText = (entry: Entry) => ({
  reason: '',
  date: dayText(entry.date),
  time: formatTime(entry.time),
  measure: {
    by: entry.beforeGrossLb === null ? ('amount' as const) : ('scale' as const),
    lb: figureText(entry.lb),
    beforeGrossLb: figureText(entry.beforeGrossLb),
    afterGrossLb: figureText(entry.afterGrossLb),
  },
  workplace: { siteId: entry.siteId ?? '', equipmentId: entry.equipmentId ?? '' },
  technician: entry.technician,
  pricePerLb: figureText(entry.pricePerLb),
  costPerLb: figureText(entry.costPerLb),
  leak: entry.leak,
  disposal: entry.disposal,
  grossLb: figureText(entry.afterGrossLb),
  place: placeText(entry),
  refrigerantId: entry.refrigerantId,
  supplierId: entry.supplierId ?? '',
  reference: entry.reference ?? '',
  costUsd: figureText(entry.costUsd),
  lb: figureText(entry.lb),
  recipient: entry.recipient ?? '',
  outcome: entry.outcome ?? undefined,
  retireReason: entry.retireReason ?? undefined,
});

export type TypedCorrection = ReturnType<typeof correctionText>;

const mendRules = {
  measure: z.discriminatedUnion('by', [
    z.object({ by: z.literal('amount'), lb: positiveWeightRule }),
    z.object({ by: z.literal('scale'), beforeGrossLb: weightRule, afterGrossLb: weightRule }),
  ]),
  workplace: z.object({ siteId: chosenRule, equipmentId: optionalRule(chosenRule) }),
  technician: requiredTextRule('name'),
  pricePerLb: optionalRule(moneyRule),
  costPerLb: optionalRule(moneyRule),
  leak: z.boolean(),
  disposal: z.boolean(),
  grossLb: weightRule,
  place: placeRule,
  refrigerantId: chosenRule,
  supplierId: optionalRule(chosenRule),
  reference: optionalRule(textRule('name')),
  costUsd: optionalRule(moneyRule),
  lb: weightRule,
  recipient: requiredTextRule('name'),
  outcome: z.enum(RECLAIM_OUTCOMES),
  retireReason: z.enum(RETIRE_REASONS),
};

/** Reads only the fields that were changed. A time left alone keeps its seconds, and so its place. */
export function correctionSchema(entry: Entry, today: Day) {
  const start = correctionText(entry);
  const changes = z
    .object({ ...mendRules, ...whenRules(today) })
    .partial()
    .extend({ reason: requiredTextRule('address') });
  return z
    .transform((typed: TypedCorrection): z.input<typeof changes> => ({
      ...changedValues(start, typed),
      reason: typed.reason,
    }))
    .pipe(changes)
    .transform((mends): Correction => ({ id: entry.id, time: entry.time, ...mends }));
}
