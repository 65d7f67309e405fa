import { dayOf, formatDay, shiftDay } from '../../../src/domain/calendar';
import { expect, type Phone } from './phone';

/** What to enter for a cylinder. Fields that are left out are not touched. */
export interface TypedCylinder {
  tag?: string;
  type?: 'Disposable' | 'Reusable' | 'Recovery';
  gas?: string;
  wc?: string;
  capacity?: string;
  tare?: string;
  gross?: string;
  ownership?: 'Owned' | 'Rented';
  supplier?: string;
  cost?: string;
  deposit?: string;
  due?: string;
  dot?: string;
  truck?: string;
}

export const JUG = { gas: 'R-410A', capacity: '25', tare: '10', gross: '35' };

/** A day as the app shows it, and as it can be typed. */
export const daysFromToday = (days: number) => formatDay(shiftDay(dayOf(Date.now()), days));

export async function fillCylinder(phone: Phone, cylinder: TypedCylinder) {
  if (cylinder.type) await phone.choose(cylinder.type);
  if (cylinder.gas) await phone.select('Refrigerant', cylinder.gas);
  if (cylinder.ownership) await phone.choose(cylinder.ownership);
  if (cylinder.supplier) await phone.select('Supplier', cylinder.supplier);
  if (cylinder.truck) await phone.choose('Truck');
  const typed = {
    Tag: cylinder.tag,
    'Water capacity (WC)': cylinder.wc,
    Capacity: cylinder.capacity,
    Tare: cylinder.tare,
    Gross: cylinder.gross,
    Cost: cylinder.cost,
    Deposit: cylinder.deposit,
    'Rental due': cylinder.due,
    'DOT test expiry': cylinder.dot,
    'Truck name': cylinder.truck,
  };
  for (const [label, text] of Object.entries(typed))
    if (text !== undefined) await phone.type(label, text);
}

/** Presses a form's main button, gives a name if the phone asks for one, and waits until it has gone. */
export async function saveForm(phone: Phone, button: string) {
  const gone = phone.page.locator(`body:not(:has([role=button][aria-label="${button}"]))`);
  await phone.press(button);
  await expect(gone.or(phone.field('Your name'))).toBeAttached();
  if (await phone.field('Your name').isVisible()) await phone.giveName();
  await expect(gone).toBeAttached();
}

/** From Home to the new cylinder's detail. It is a full 25 lb R-410A jug unless told otherwise. */
export async function tagCylinder(
  phone: Phone,
  { tag, ...cylinder }: TypedCylinder & { tag: string },
) {
  await phone.press('Scan');
  await phone.type('Tag', tag);
  await phone.press('Find');
  await phone.press('Tag a new cylinder');
  await fillCylinder(phone, { ...JUG, ...cylinder });
  await saveForm(phone, 'Save cylinder');
}

/** Answers what a fresh install asks before a manager's form, until that form's field shows. */
export async function passManagerGate(phone: Phone, field: string) {
  const answers = {
    'Your name': () => phone.giveName(),
    'New PIN': () => phone.createPin(),
  };
  let asked = Object.entries(answers);
  for (;;) {
    await expect(
      asked.reduce((any, [label]) => any.or(phone.field(label)), phone.field(field)),
    ).toBeVisible();
    if (await phone.field(field).isVisible()) return;
    for (const [label, answer] of asked) {
      if (!(await phone.field(label).isVisible())) continue;
      asked = asked.filter(([other]) => other !== label);
      await answer();
    }
  }
}

/** From Home to the new supplier's detail. A phone with no PIN gets the one that `createPin` sets. */
export async function addSupplier(
  phone: Phone,
  { name = 'Gulf Gas', returnLocation = '14 Depot Rd', days = '30' } = {},
) {
  await phone.press('Suppliers');
  await phone.press('Add');
  await passManagerGate(phone, 'Return location');
  await phone.type('Name', name);
  await phone.type('Return location', returnLocation);
  await phone.type('Rental period', days);
  await saveForm(phone, 'Save supplier');
  await expect(phone.heading(name)).toBeVisible();
}

/** From a supplier's detail to the saved delivery. Each line is a jug unless told otherwise. */
export async function receiveStock(
  phone: Phone,
  { date, reference, lines }: { date?: string; reference?: string; lines: TypedCylinder[] },
) {
  await phone.press('Receive stock');
  if (reference) await phone.type('Invoice reference', reference);
  if (date) await phone.type('Date', date);
  for (const [index, line] of lines.entries()) {
    if (index > 0) await phone.press('Add a new cylinder');
    await fillCylinder(phone, { ...JUG, ...line });
  }
  await saveForm(phone, 'Receive');
}
