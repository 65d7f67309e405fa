import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Sheet } from '../../../src/components/sheets/Sheet';
import { UiProviders } from '../support/providers';

jest.useFakeTimers();

const onDismiss = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <Sheet title="Weigh" onDismiss={onDismiss}>
      {null}
    </Sheet>,
    { wrapper: UiProviders },
  );
});

const getBackdrop = () =>
  screen.UNSAFE_root.find(node => typeof node.type === 'string' && node.props.tabIndex === -1);

test('the backdrop ignores a press during the entrance animation', () => {
  fireEvent.press(getBackdrop());
  expect(onDismiss).not.toHaveBeenCalled();
});

test('the backdrop dismisses the sheet after the entrance animation', () => {
  act(() => jest.runAllTimers());
  fireEvent.press(getBackdrop());
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('the title is announced to screen readers', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Weigh');
});

test('the VoiceOver escape gesture dismisses the sheet', () => {
  fireEvent(screen.getByRole('heading', { name: 'Weigh' }), 'accessibilityEscape');
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
