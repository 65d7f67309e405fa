import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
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

export const findByRole = (role: string, name: string | RegExp) =>
  screen.findByRole(role, { name }, { timeout: QUERY_TIMEOUT_MS });

export const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await findByRole('button', name));

export const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

let viewfinderProps: ViewfinderProps;

/** Emits `code` from the mounted viewfinder, as the camera does for each frame that contains it. */
export const emitBarcode = (code: string) => act(async () => viewfinderProps.onCode(code));

export function renderApp(phone: TestPhone) {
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
