import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { InputBox } from '../../../src/components/forms/InputBox';
import { UiProviders } from '../support/providers';

function WeightInput({ initialValue }: { initialValue: string }) {
  const [value, setValue] = useState(initialValue);
  return (
    <InputBox
      aria-label="Weight"
      inputMode="decimal"
      selectTextOnFocus
      value={value}
      onChangeText={setValue}
    />
  );
}

function renderInput(initialValue: string) {
  render(<WeightInput initialValue={initialValue} />, { wrapper: UiProviders });
  return screen.getByLabelText('Weight');
}

test('a number pad has a Done key', () => {
  expect(renderInput('')).toHaveProp('enterKeyHint', 'done');
});

test('an empty input selects nothing on focus', () => {
  expect(renderInput('')).toHaveProp('selectTextOnFocus', false);
});

test('typing disables select-on-focus until the input is blurred', () => {
  const input = renderInput('35.00');
  fireEvent(input, 'focus');
  expect(input).toHaveProp('selectTextOnFocus', true);

  fireEvent.changeText(input, '2');
  expect(input).toHaveProp('selectTextOnFocus', false);

  fireEvent(input, 'blur');
  expect(input).toHaveProp('selectTextOnFocus', true);
});
