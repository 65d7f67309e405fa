import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance } from 'react-native';
import { App } from '../../../src/App';
import type { Platform, ViewfinderProps } from '../../../src/platform';
import { savePreferences } from '../../../src/services/preferences';
import { testPhone, type TestPhone } from '../../support/phone';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// React Native's components are compiled as they are first drawn.
jest.setTimeout(300_000);

const find = (role: string, name: string | RegExp) =>
  screen.findByRole(role, { name }, { timeout: 120_000 });
const press = async (name: string | RegExp) => fireEvent.press(await find('button', name));

let phone: TestPhone;
let viewfinder: ViewfinderProps;

function launch() {
  const platform: Platform = {
    ...phone.parts,
    scanner: {
      Viewfinder(props) {
        viewfinder = props;
        return null;
      },
      openSettings() {},
    },
    DatePicker: () => null,
    shareFile: jest.fn(),
    network: { watch: () => () => {} },
    onBackButton: () => () => {},
    sync: { serverAddress: null, connect: jest.fn() },
  };
  return renderAsync(<App platform={platform} />);
}

beforeEach(async () => {
  phone = await testPhone();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a fresh install opens Home, and a site is saved from its sheet', async () => {
  await launch();
  expect(await find('button', /Add your first cylinder/)).toBeOnTheScreen();
  await press(/Add your first site/);
  await press('Save site');
  await find('alert', /./);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Name: /),
  );
  expect(screen.queryByRole('heading', { name: 'Tarebook' })).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Elm Dental');
  await press('Save site');
  await find('heading', 'Tarebook');
  expect(await phone.sqlite.execute('SELECT name FROM sites', [])).toEqual([
    { name: 'Elm Dental' },
  ]);
});

test.each(['Cylinders', 'Refrigerants', 'Sites', 'Suppliers', 'Reports', 'Settings'])(
  '%s opens from Home without a complaint',
  async name => {
    const complain = jest.spyOn(console, 'error').mockClear();
    await phone.tag();
    await phone.site();
    await launch();
    await press(name);
    await find('heading', name);
    await press('Back');
    await find('heading', 'Tarebook');
    expect(complain).not.toHaveBeenCalled();
  },
);

test('scanning an unknown tag offers to tag a new cylinder', async () => {
  await launch();
  await press('Scan');
  await find('heading', 'Scan');
  await act(async () => viewfinder.onCode('JUG-9'));
  expect(await find('button', 'Tag a new cylinder')).toBeOnTheScreen();
});

test('a journal that won’t open shows Retry, and is not wiped', async () => {
  await phone.tag();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(phone.sqlite, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
  await launch();

  await press('Retry');
  await find('button', 'Cylinders');
  expect(screen.getByLabelText('25.00 lb in stock')).toBeOnTheScreen();
});

test('the phone’s own keyboard and dialogs follow the chosen appearance', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await savePreferences(phone.journal, { appearance: 'dark' });
  await launch();
  await find('button', 'Cylinders');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
