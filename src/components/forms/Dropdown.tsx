import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { INPUT_TYPE, themedStyles } from '../../theme';
import { PickBox, type DropdownProps } from './PickBox';

/** The picker lies unseen over a box in the app's own style, and opens its menu when pressed. */
export function Dropdown({ label, options, value, invalid, onChange }: DropdownProps) {
  const styles = useStyles();
  return (
    <View>
      <PickBox
        text={options.find(option => option.value === value)?.label}
        blank={value === ''}
        icon="chevron-down"
        invalid={invalid}
      />
      <Picker
        accessibilityLabel={label}
        aria-label={label}
        prompt={label}
        selectedValue={value}
        onValueChange={picked => onChange(picked)}
        style={styles.picker}
      >
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  picker: {
    ...INPUT_TYPE.text,
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
