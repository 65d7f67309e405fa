import { z } from 'zod';
import {
  chosenRule,
  dayRule,
  dayText,
  expiryRule,
  figureText,
  moneyRule,
  optionalRule,
  positiveWeightRule,
  requiredTextRule,
  weightRule,
} from '../../components/forms/fieldRules';
import type { CylinderView } from '../../database/cylinders';
import type { Day } from '../../domain/calendar';
import { CYLINDER_TYPES, OWNERSHIPS } from '../../domain/records';
import { MIXED_ID } from '../../domain/refrigerants';

/** A cylinder's own fields, as its form, a delivery's lines and Receive again all take them. */
export const cylinderRules = (today: Day) =>
  z.object({
    tag: requiredTextRule('tag'),
    type: z.enum(CYLINDER_TYPES),
    refrigerantId: chosenRule,
    waterCapacityLb: optionalRule(positiveWeightRule),
    capacityLb: positiveWeightRule,
    tareLb: weightRule,
    grossLb: weightRule,
    ownership: z.enum(OWNERSHIPS),
    costUsd: optionalRule(moneyRule),
    depositUsd: optionalRule(moneyRule),
    rentalDueDate: optionalRule(dayRule(today)),
    dotExpiry: optionalRule(expiryRule(today)),
  });

export type TypedCylinder = z.input<ReturnType<typeof cylinderRules>>;

export const cylinderText = (cylinder: Partial<CylinderView> = {}): TypedCylinder => ({
  tag: cylinder.tag ?? '',
  type: cylinder.type ?? 'disposable',
  refrigerantId: cylinder.refrigerantId ?? '',
  waterCapacityLb: figureText(cylinder.waterCapacityLb),
  capacityLb: figureText(cylinder.capacityLb),
  tareLb: figureText(cylinder.tareLb),
  grossLb: figureText(cylinder.grossLb),
  ownership: cylinder.ownership ?? 'owned',
  costUsd: figureText(cylinder.costUsd),
  depositUsd: figureText(cylinder.depositUsd),
  rentalDueDate: dayText(cylinder.rentalDueDate),
  dotExpiry: dayText(cylinder.dotExpiry),
});

export const takesDeposit = ({ type, ownership }: TypedCylinder) =>
  ownership === 'rented' || type !== 'disposable';

const blankHidden = <Typed extends TypedCylinder>(typed: Typed): Typed => ({
  ...typed,
  ...(typed.type !== 'recovery' && { waterCapacityLb: '' }),
  ...(typed.type !== 'recovery' && typed.refrigerantId === MIXED_ID && { refrigerantId: '' }),
  ...(typed.ownership === 'owned' && { rentalDueDate: '' }),
  ...(!takesDeposit(typed) && { depositUsd: '' }),
});

/** What was typed in a field that no longer applies is neither checked nor saved. */
export const whereShown = <Typed extends TypedCylinder, Values>(rules: z.ZodType<Values, Typed>) =>
  z.custom<Typed>().overwrite(blankHidden).pipe(rules);
