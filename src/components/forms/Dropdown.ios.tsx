import { Picker } from '@react-native-picker/picker';
import { useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useColors } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { RevealContext } from '../ScrollBody';
import { PickBox, type DropdownProps } from './PickBox';

/** On iOS the picker is a wheel, rendered inline below the field. */
export function Dropdown({ label, options, value, invalid, onChange }: DropdownProps) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;
  const container = useRef<View>(null);
  const reveal = useContext(RevealContext);

  // Below a field at the bottom of the viewport, the wheel would open off screen.
  useEffect(() => {
    if (open && container.current) reveal(container.current);
  }, [open, reveal]);

  function toggleWheel() {
    Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <View ref={container} collapsable={false}>
      <Touchable
        aria-label={label}
        aria-valuetext={chosen}
        aria-expanded={open}
        onPress={toggleWheel}
      >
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
    </View>
  );
}
