import { figureText } from '../../components/forms/fieldRules';
import { fillLimit, mostPlausibleNet, safeFill } from '../../domain/fill';
import type { Parsed } from '../../domain/parsed';
import type { Refrigerant } from '../../domain/records';
import { parseWeight, type Weight } from '../../domain/weight';
import type { TypedCylinder } from './typedCylinder';

export const valueOrNull = <Value>(parsed: Parsed<Value>) => (parsed.ok ? parsed.value : null);

export const weightIn = (text: string) => valueOrNull(parseWeight(text));

const gravityOf = ({ refrigerantId }: TypedCylinder, gases: Refrigerant[]) =>
  gases.find(gas => gas.id === refrigerantId)?.specificGravity ?? null;

/** Null until both weights can be read. */
export function netOf(typed: TypedCylinder): Weight | null {
  const [tareLb, grossLb] = [weightIn(typed.tareLb), weightIn(typed.grossLb)];
  return tareLb === null || grossLb === null ? null : grossLb - tareLb;
}

/** How much the cylinder may hold, and how much would be a slip. Null until it has a capacity. */
export function boundsOf(typed: TypedCylinder, gases: Refrigerant[]) {
  const capacityLb = weightIn(typed.capacityLb);
  if (!capacityLb) return null;
  const waterCapacityLb = weightIn(typed.waterCapacityLb);
  const size = { type: typed.type, capacityLb, waterCapacityLb, tareLb: 0 };
  return {
    limitLb: fillLimit(size, gravityOf(typed, gases)),
    plausibleLb: mostPlausibleNet(size),
  };
}

/** What the cylinder's picture needs. It is drawn empty until its level is known. */
export function drawnAs(typed: TypedCylinder, gases: Refrigerant[], netLb = netOf(typed)) {
  const limitLb = boundsOf(typed, gases)?.limitLb ?? 0;
  return { ...typed, limitLb, netLb: limitLb > 0 ? (netLb ?? 0) : 0 };
}

/** The gross of the cylinder when it is full or empty, or blank while that is not known. */
export function grossWhen(level: 'full' | 'empty', typed: TypedCylinder): string {
  const tareLb = weightIn(typed.tareLb);
  const netLb = level === 'full' ? weightIn(typed.capacityLb) : 0;
  return figureText(tareLb === null || netLb === null ? null : tareLb + netLb);
}

export const grossOnArrival = (typed: TypedCylinder) =>
  grossWhen(typed.type === 'recovery' ? 'empty' : 'full', typed);

function safeFillText(typed: TypedCylinder, gases: Refrigerant[]): string {
  const waterCapacityLb = typed.type === 'recovery' && weightIn(typed.waterCapacityLb);
  return waterCapacityLb ? figureText(safeFill(waterCapacityLb, gravityOf(typed, gases))) : '';
}

/** A WC fills capacity in, and from then on it follows the gas until another figure is typed. */
export function capacityAfter(before: TypedCylinder, after: TypedCylinder, gases: Refrigerant[]) {
  const filled = safeFillText(after, gases);
  const hasNewWc = filled !== '' && after.waterCapacityLb !== before.waterCapacityLb;
  const wasFilled = before.capacityLb === safeFillText(before, gases);
  return hasNewWc || (wasFilled && after.capacityLb === before.capacityLb)
    ? filled
    : after.capacityLb;
}
