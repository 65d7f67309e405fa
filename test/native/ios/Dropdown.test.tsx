import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dropdown } from '../../../src/components/forms/Dropdown';
import { RevealContext } from '../../../src/components/ScrollBody';
import { UiProviders } from '../support/providers';

const OPTIONS = [
  { value: 'r22', label: 'R-22' },
  { value: 'r410a', label: 'R-410A' },
];

function GasDropdown() {
  const [gas, setGas] = useState('r22');
  return <Dropdown label="Gas" options={OPTIONS} value={gas} invalid={false} onChange={setGas} />;
}

const box = () => screen.getByRole('button', { name: 'Gas' });
const wheels = () => screen.UNSAFE_root.findAll(node => String(node.type) === 'RNCPicker');

test('the wheel unfolds beneath its box, and the box says what is chosen', () => {
  render(
    <GasDropdown />, { wrapper: UiProviders }
  );
  expect(wheels()).toHaveLength(0);

  fireEvent.press(box());
  expect(box()).toBeExpanded();
  fireEvent(wheels()[0], 'change', { nativeEvent: { newValue: 'r410a', newIndex: 1 } });
  expect(box()).toHaveAccessibilityValue({ text: 'R-410A' });

  fireEvent.press(box());
  expect(wheels()).toHaveLength(0);
});

test('opening the wheel scrolls it into view', () => {
  const reveal = jest.fn();
  render(
    <RevealContext value={reveal}>
      <GasDropdown />
    </RevealContext>,
    { wrapper: UiProviders },
  );
  expect(reveal).not.toHaveBeenCalled();

  fireEvent.press(box());
  expect(reveal).toHaveBeenCalledTimes(1);
});
