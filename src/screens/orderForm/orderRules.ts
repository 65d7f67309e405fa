import { lruMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import { textRule, weightRule } from '../../components/forms/fieldRules';
import { getDateTimeSchema } from '../../components/forms/WhenFields';
import type { Day } from '../../domain/calendar';
import { t } from '../../i18n';
import type { DraftLine } from '../../services/lineOutlook';
import type { Measure } from '../../services/lines';
import type { LineText } from '../../services/orderDraft';

const byAmount = z.object({ amount: weightRule }).transform(({ amount }) => ({ lb: amount }));
const byScale = z
  .object({ before: weightRule, after: weightRule })
  .transform(({ before, after }) => ({ beforeGrossLb: before, afterGrossLb: after }));
// The save reads the book itself, so it never stores a Before that the screen had yet to refresh.
const byBook = z.object({ after: weightRule }).transform(({ after }) => ({ afterGrossLb: after }));

function readMeasure(line: LineText): z.ZodSafeParseResult<Measure> {
  if (line.measureBy === 'amount') return byAmount.safeParse(line);
  return (line.beforeSource === 'book' ? byBook : byScale).safeParse(line);
}

/** As much of a line as can be read so far. */
export const draftLineOf = (line: LineText): DraftLine => ({
  entryId: line.entryId,
  kind: line.kind,
  cylinderId: line.cylinderId,
  measure: readMeasure(line).data ?? null,
  leak: line.leak,
  disposal: line.disposal,
  switchGas: line.switchGas,
  asMixed: line.asMixed,
  confirmExpired: line.confirmExpired,
  beforeEntryId: line.beforeEntryId,
});

const lineRule = z
  .custom<LineText>()
  .superRefine((line, context) => {
    if (line.cylinderId === null) return;
    for (const { path, message } of readMeasure(line).error?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
  })
  .transform(draftLineOf);

export const getOrderSchema = lruMemoize((today: Day) =>
  getDateTimeSchema(today).extend({
    id: z.string(),
    journalId: z.string().optional(),
    orderId: z.string().nullable(),
    siteId: z.string().min(1, t('orderForm.header.needsSite')),
    equipmentId: z.string().nullable(),
    technician: textRule('name'),
    notes: textRule('notes'),
    keepOpen: z.boolean(),
    // Only the last line can be without a cylinder, so leaving it out renumbers no other.
    lines: z
      .array(lineRule)
      .transform(lines =>
        lines.flatMap(({ cylinderId, measure, ...line }) =>
          cylinderId && measure ? { ...line, cylinderId, measure } : [],
        ),
      ),
  }),
);
