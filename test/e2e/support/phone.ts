import { test as base, expect, type Page } from '@playwright/test';
import { DEMO_PIN } from '../../../dev/demo/logins';
import { inspect } from './inspect';

type Name = string | RegExp;

/** Drives the app as a person does: by what things are called, and only what is in front. */
export function drive(page: Page) {
  const byRole = (role: Parameters<Page['getByRole']>[0]) => (name: Name) =>
    page.getByRole(role, { name, exact: true });
  const [button, heading, sheet, group] = [
    byRole('button'),
    byRole('heading'),
    byRole('dialog'),
    byRole('group'),
  ];
  const field = (label: Name) => byRole('textbox')(label).or(byRole('searchbox')(label));

  const phone = {
    page,
    button,
    heading,
    sheet,
    field,
    /** A section by its title, a stat ("21.50 lb net") or a fact ("Tare: 10.00 lb"). */
    group,
    /** A row by any part of its words. */
    row: (words: Name) => page.getByRole('button', { name: words }),
    text: (words: Name) => page.getByText(words).filter({ visible: true }),
    press: (name: Name) => button(name).click(),
    type: (label: Name, text: string) => field(label).fill(text),
    choose: (name: Name) => byRole('radio')(name).click(),
    toggle: (name: Name) => byRole('switch')(name).click(),
    select: (label: Name, option: string) =>
      byRole('combobox')(label).selectOption({ label: option }),
    /** Checks the screen's access and fit. Call it on every screen, sheet and state. */
    inspect: (name: string) => inspect(page, name),

    async open(address: string) {
      await page.goto(address);
      await expect(heading('Tarebook')).toBeVisible({ timeout: 90_000 });
    },
    openDemo: () => phone.open('/'),
    openFresh: () => phone.open('/?phone=fresh'),

    /** Answers the question before a phone's first save. */
    async giveName(name = 'Dana Ruiz') {
      await phone.type('Your name', name);
      await phone.press('Continue');
    },
    async unlock(pin = DEMO_PIN) {
      await phone.type('PIN', pin);
      await phone.press('Unlock');
    },
    async createPin(pin = '1357') {
      await phone.type('New PIN', pin);
      await phone.type('Type it again', pin);
      await phone.press('Set PIN');
    },
  };
  return phone;
}

export type Phone = ReturnType<typeof drive>;

/** Returns an assertion that every error that `page` logged since this call matches `expected`. */
export function watchConsoleErrors(page: Page, expected: RegExp | null): () => void {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  return () =>
    expect(
      errors.filter(error => !expected?.test(error)),
      'errors in the console',
    ).toEqual([]);
}

export const test = base.extend<{ phone: Phone; expectedErrors: RegExp | null }>({
  expectedErrors: [null, { option: true }],
  phone: async ({ page, expectedErrors }, use) => {
    const expectNoErrors = watchConsoleErrors(page, expectedErrors);
    await use(drive(page));
    expectNoErrors();
  },
});

export { expect };
