import { expect, type Phone } from './phone';

/** From Home, whatever the cylinder's status. */
export async function openCylinder(phone: Phone, tag: string) {
  await phone.press('Cylinders');
  await filterBy(phone, 'Status', 'Any');
  await phone.type('Search tag or location', tag);
  await phone.row(tag).click();
  await expect(phone.heading(tag)).toBeVisible();
}

export async function openDemoCylinder(phone: Phone, tag: string) {
  await phone.openDemo();
  await openCylinder(phone, tag);
}

export async function filterBy(phone: Phone, filter: string, value: string) {
  await phone.press(new RegExp(`^${filter}(:|$)`));
  await phone.choose(value);
}

/** The open cylinder's newest entry. */
export const latestEntry = (phone: Phone) =>
  phone.group('Timeline').getByRole('button').filter({ hasNotText: 'View all' }).first();

/** What the card at the top of the open cylinder says. */
export async function expectHolding(phone: Phone, netLb: string, status: string) {
  await expect(phone.group(`${netLb} lb net`)).toBeVisible();
  await expect(phone.text(new RegExp(`^${status}$`)).first()).toBeVisible();
}
