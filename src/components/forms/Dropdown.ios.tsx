import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useColors } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { PickBox, type DropdownProps } from './PickBox';

/** On iOS the picker is a wheel, so it unfolds beneath its box. */
export function Dropdown({ label, options, value, invalid, onChange }: DropdownProps) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;

  function toggle() {
    Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={chosen} aria-expanded={open} onPress={toggle}>
        <PickBox
          text={chosen}
          blank={value === ''}
          icon={open ? 'chevron-up' : 'chevron-down'}
          invalid={invalid}
        />
      </Touchable>
      {open && (
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={picked => onChange(picked)}
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} color={colors.text} />
          ))}
        </Picker>
      )}
    </>
  );
}
