import { parseWeight } from '../../../src/domain/weight';
import { expect, type Phone } from './phone';

/** From Home. */
export async function openSite(phone: Phone, name: string) {
  await phone.press('Sites');
  await phone.type('Search name or address', name);
  await phone.row(name).click();
  await expect(phone.heading(name)).toBeVisible();
}

export const searchOrders = (phone: Phone, words: string) =>
  phone.type('Search site, tech or notes', words);

/** From Home to the only order that these words find. */
export async function openOrder(phone: Phone, words: string) {
  await phone.press('All orders');
  await searchOrders(phone, words);
  await expect(phone.text(/^1 order$/)).toBeVisible();
  await expect(phone.row(' · ')).toHaveCount(1);
  await phone.row(' · ').click();
}

export const rowsIn = (phone: Phone, section: string, words: string | RegExp) =>
  phone.group(section).getByRole('button', { name: words });

/** A figure in the stat strip, in hundredths of a lb. */
export async function statOf(phone: Phone, label: string) {
  const spoken = await phone.group(new RegExp(`^\\S+ ${label}$`)).getAttribute('aria-label');
  const weight = parseWeight(spoken!.replace(label, ''));
  if (!weight.ok) throw new Error(`No weight in "${spoken}"`);
  return weight.value;
}

export async function goBack(phone: Phone, screens: number) {
  for (let left = screens; left > 0; left--) await phone.press('Back');
}
