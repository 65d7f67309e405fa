import { saveForm } from './intake';
import { expect, type Phone } from './phone';

export interface LineSteps {
  /** Left out when the line already has its cylinder. */
  tag?: string;
  before?: string;
  after?: string;
  amount?: string;
  leak?: boolean;
  disposal?: boolean;
}

export interface OrderSteps extends LineSteps {
  /** Left out when the form was opened from a site, equipment or an order. */
  site?: string;
  /** Adds the site from within the order, at this address. */
  newSiteAt?: string;
  /** Needed with `site` where the site has equipment. It may be "No particular equipment". */
  equipment?: string;
  date?: string;
  notes?: string;
  keepOpen?: boolean;
}

type Kind = 'Charge' | 'Recovery';

/** The parts of one line's card. */
export function lineOf(phone: Phone, number = 1) {
  const card = phone.group(`Line ${number}`);
  const part = (role: 'textbox' | 'radio' | 'switch') => (name: string) =>
    card.getByRole(role, { name, exact: true });
  return { card, field: part('textbox'), choice: part('radio'), flag: part('switch') };
}

/** Answers the pickers that a new order opens by itself. */
export async function chooseWorkplace(phone: Phone, { site, newSiteAt, equipment }: OrderSteps) {
  if (site && newSiteAt) {
    await phone.press('Add a site');
    await phone.type('Name', site);
    await phone.type('Address', newSiteAt);
    await phone.press('Save site');
  } else if (site) {
    await phone.type('Search name or address', site);
    await expect(phone.row(site)).toHaveCount(1);
    await phone.row(site).click();
  } else if (equipment) {
    await phone.row('Choose or add equipment').click();
  }
  if (equipment)
    await phone
      .sheet(/^Equipment at/)
      .getByRole('button', { name: equipment })
      .click();
}

/** Answers the open cylinder picker. */
export async function pickCylinder(phone: Phone, tag: string) {
  await phone.type('Search tag or location', tag);
  await phone.sheet('Choose a cylinder').getByRole('button', { name: tag }).click();
}

export async function fillLine(phone: Phone, kind: Kind, steps: LineSteps, number = 1) {
  const line = lineOf(phone, number);
  await line.choice(kind).click();
  if (steps.tag) {
    await phone.press('Choose cylinder');
    await pickCylinder(phone, steps.tag);
  }
  await line.choice(steps.amount ? 'Amount' : 'Before and after').click();
  if (steps.amount) await line.field('Amount').fill(steps.amount);
  if (steps.before) await line.field('Before').fill(steps.before);
  if (steps.after) await line.field('After').fill(steps.after);
  if (steps.leak) await line.flag('Leak').click();
  if (steps.disposal) await line.flag('Equipment is being disposed of').click();
}

/** Unfolds the date, time, technician and notes of an order that is still dated today. */
export const openDetails = (phone: Phone) => phone.row(/^Today, /).click();

/** Fills in the order form that has just been opened, with one line. */
export async function fillOrder(phone: Phone, kind: Kind, steps: OrderSteps) {
  await chooseWorkplace(phone, steps);
  if (steps.date || steps.notes) await openDetails(phone);
  if (steps.date) await phone.type('Date', steps.date);
  if (steps.notes) await phone.type('Notes', steps.notes);
  await fillLine(phone, kind, steps);
  if (steps.keepOpen) await phone.toggle('Keep open');
}

/** Ends on the site's screen. */
export const saveOrder = (phone: Phone) => saveForm(phone, 'Save order');

const log = (kind: Kind) => async (phone: Phone, steps: OrderSteps) => {
  await fillOrder(phone, kind, steps);
  await saveOrder(phone);
};

/** Each starts on the order form that has just been opened, and ends on the site's screen. */
export const logCharge = log('Charge');
export const logRecovery = log('Recovery');

/** Opens the demo company and fills in a new order, which is left unsaved. */
export async function startDemoOrder(phone: Phone, kind: Kind, steps: OrderSteps) {
  await phone.openDemo();
  await phone.press('New service order');
  await fillOrder(phone, kind, steps);
}
