import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import { chosenRule, optionalRule, textRule } from '../../components/forms/fieldRules';
import { whenRules, whenText } from '../../components/forms/WhenFields';
import type { CylinderView } from '../../database/cylinders';
import type { Day } from '../../domain/calendar';
import type { Delivery } from '../../services/deliveries';
import { placeRule, placeText } from '../cylinders/PlaceFields';
import { cylinderRules, cylinderText, whereShown } from './typedCylinder';
import { grossOnArrival, grossWhen } from './typedWeights';

const lineRule = (today: Day) =>
  whereShown(
    cylinderRules(today).extend({
      origin: z.enum(['new', 'supplier', 'reclaimer']),
      /** Blank on a new cylinder. */
      cylinderId: z.string(),
    }),
  ).transform(({ origin, cylinderId, ...line }): Delivery['lines'][number] =>
    origin === 'new' ? line : { ...line, cylinderId },
  );

export type TypedLine = z.input<ReturnType<typeof lineRule>>;

export const BLANK_LINE: TypedLine = { ...cylinderText(), origin: 'new', cylinderId: '' };

/** A new cylinder of the same kind. Its DOT date is its own, so that is not copied. */
export const lineLike = (model: TypedLine | undefined, tag: string): TypedLine => ({
  ...(model ?? BLANK_LINE),
  origin: 'new',
  cylinderId: '',
  dotExpiry: '',
  tag,
});

export const canComeBack = ({ status, deleted }: CylinderView) =>
  !deleted && (status === 'returned' || status === 'at_reclaim');

export function returningLine(cylinder: CylinderView): TypedLine {
  const typed = cylinderText({ ...cylinder, costUsd: null, rentalDueDate: null });
  const origin = cylinder.status === 'at_reclaim' ? 'reclaimer' : 'supplier';
  const grossLb = origin === 'reclaimer' ? grossWhen('empty', typed) : grossOnArrival(typed);
  return { ...typed, grossLb, origin, cylinderId: cylinder.id };
}

export const isUntagged = (line: TypedLine) => line.tag.trim() === '';

export const hasOnlyATag = (line: TypedLine) => shallowEqual({ ...line, tag: '' }, BLANK_LINE);

/** Tags scanned before the first cylinder was described take after the line above them. */
export function carriedDown(lines: TypedLine[]): TypedLine[] {
  let above: TypedLine | undefined;
  return lines.map(line => (above = hasOnlyATag(line) ? lineLike(above, line.tag) : line));
}

export const deliveryRules = (today: Day) =>
  z.object({
    ...whenRules(today),
    supplierId: chosenRule,
    reference: optionalRule(textRule('name')),
    place: placeRule,
    lines: z
      .custom<TypedLine[]>()
      .overwrite(carriedDown)
      .pipe(z.array(lineRule(today))),
  });

export type TypedDelivery = z.input<ReturnType<typeof deliveryRules>>;

export const deliveryText = (today: Day, supplierId: string, line: TypedLine): TypedDelivery => ({
  ...whenText(today),
  supplierId,
  reference: '',
  place: placeText(),
  lines: [line],
});
