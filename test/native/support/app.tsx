import {
  act,
  cleanupAsync,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { App } from '../../../src/App';
import type { Platform, ViewfinderProps } from '../../../src/platform';
import type { TestPhone } from '../../support/phone';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest transforms React Native's lazily required components during the first render.
const QUERY_TIMEOUT_MS = 120_000;
jest.setTimeout(300_000);

// Unmounting schedules RTK Query's cache expiry, which must not outlive the test as a real timer.
afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
});

export const findByRole = (role: string, name: string | RegExp) =>
  screen.findByRole(role, { name }, { timeout: QUERY_TIMEOUT_MS });

export const pressButton = async (name: string | RegExp) =>
  fireEventAsync.press(await findByRole('button', name));

export const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

let viewfinderProps: ViewfinderProps;

/** Emits `code` from the mounted viewfinder, as the camera does for each frame that contains it. */
export const emitBarcode = (code: string, frameCount = 1) =>
  act(async () => {
    for (let frame = 0; frame < frameCount; frame++) viewfinderProps.onCode(code);
  });

/** Renders the app on `phone`'s journal, with fake timers. */
export function renderApp(phone: TestPhone) {
  jest.useFakeTimers();
  const platform: Platform = {
    ...phone.parts,
    scanner: {
      Viewfinder(props) {
        viewfinderProps = props;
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

/** Blocks every SQL statement of `phone` until the returned function is called. */
export function pauseDatabase({ sqlite }: TestPhone) {
  const execute = sqlite.execute.bind(sqlite);
  let resume = () => {};
  const resumed = new Promise<void>(resolve => (resume = resolve));
  jest.spyOn(sqlite, 'execute').mockImplementation(async (statement, params) => {
    await resumed;
    return execute(statement, params);
  });
  return () =>
    act(async () => {
      resume();
      await jest.runOnlyPendingTimersAsync();
    });
}
