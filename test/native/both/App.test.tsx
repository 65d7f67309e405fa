import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance } from 'react-native';
import { showToast } from '../../../src/components/toast';
import { savePreferences } from '../../../src/services/preferences';
import { testPhone, type TestPhone } from '../../support/phone';
import {
  emitBarcode,
  findByRole,
  pauseDatabase,
  pressButton,
  renderApp,
  typeText,
} from '../support/app';

let phone: TestPhone;

beforeEach(async () => {
  phone = await testPhone();
});

test('a fresh install opens Home, and a site is saved from its sheet', async () => {
  await renderApp(phone);
  expect(await findByRole('button', /Add your first cylinder/)).toBeOnTheScreen();
  await pressButton(/Add your first site/);
  await pressButton('Save site');
  await findByRole('alert', /./);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Name: /),
  );
  expect(screen.queryByRole('heading', { name: 'Tarebook' })).toBeNull();

  typeText('Name', 'Elm Dental');
  await pressButton('Save site');
  await findByRole('heading', 'Tarebook');
  expect(await phone.sqlite.execute('SELECT name FROM sites', [])).toEqual([
    { name: 'Elm Dental' },
  ]);
});

test.each(['Cylinders', 'Refrigerants', 'Sites', 'Suppliers', 'Reports', 'Settings'])(
  '%s opens from Home without console errors',
  async name => {
    const consoleError = jest.spyOn(console, 'error').mockClear();
    await phone.tag();
    await phone.site();
    await renderApp(phone);
    await pressButton(name);
    await findByRole('heading', name);
    await pressButton('Back');
    await findByRole('heading', 'Tarebook');
    expect(consoleError).not.toHaveBeenCalled();
  },
);

test('scanning an unknown tag offers to tag a new cylinder', async () => {
  await renderApp(phone);
  await pressButton('Scan');
  await findByRole('heading', 'Scan');
  await emitBarcode('JUG-9');
  expect(await findByRole('button', 'Tag a new cylinder')).toBeOnTheScreen();
});

test('20 camera events for one tag navigate once', async () => {
  await phone.tag({ tag: 'JUG-1' });
  await renderApp(phone);
  await pressButton('Scan');
  await findByRole('heading', 'Scan');
  await emitBarcode('JUG-1', 20);
  await findByRole('heading', 'JUG-1');
  await pressButton('Back');
  expect(await findByRole('heading', 'Tarebook')).toBeOnTheScreen();
});

test('a journal that won’t open shows Retry, and is not wiped', async () => {
  await phone.tag();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(phone.sqlite, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(phone);

  await pressButton('Retry');
  await findByRole('button', 'Cylinders');
  expect(screen.getByLabelText('25.00 lb in stock')).toBeOnTheScreen();
});

test('the phone’s own keyboard and dialogs follow the chosen appearance', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await savePreferences(phone.journal, { appearance: 'dark' });
  await renderApp(phone);
  await findByRole('button', 'Cylinders');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a remount opens the database only after the previous connection has closed', async () => {
  const openSqlite = jest.spyOn(phone.parts, 'openSqlite');
  let finishClosing = () => {};
  jest
    .spyOn(phone.sqlite, 'close')
    .mockReturnValueOnce(new Promise(resolve => (finishClosing = resolve)));
  await renderApp(phone);
  await findByRole('heading', 'Tarebook');

  await screen.unmountAsync();
  await renderApp(phone);
  expect(openSqlite).toHaveBeenCalledTimes(1);

  finishClosing();
  expect(await findByRole('heading', 'Tarebook')).toBeOnTheScreen();
});

test('closing Scan during a tag lookup opens no sheet over Home', async () => {
  await renderApp(phone);
  await pressButton('Scan');
  await findByRole('heading', 'Scan');
  const resumeDatabase = pauseDatabase(phone);
  await emitBarcode('JUG-9');
  await pressButton('Close');
  await resumeDatabase();

  expect(screen.queryByRole('button', { name: 'Tag a new cylinder' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Tarebook' })).toBeOnTheScreen();
});

test('a touch hides the toast', async () => {
  await renderApp(phone);
  const scanButton = await findByRole('button', 'Scan');
  act(() => showToast('done', 'Site saved'));
  expect(screen.getByText('Site saved')).toBeOnTheScreen();

  fireEvent(scanButton, 'touchStart');
  expect(screen.queryByText('Site saved')).toBeNull();
});
