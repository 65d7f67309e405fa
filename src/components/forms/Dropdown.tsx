import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { INPUT_TYPE, RADIUS, themedStyles } from '../../theme';
import { PickBox, type DropdownProps } from './PickBox';

/**
 * The picker lies under a box in the app's own style, and presses go through to it. It is covered
 * rather than transparent, because TalkBack skips a view that has no opacity.
 */
export function Dropdown({ label, options, value, invalid, onChange }: DropdownProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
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
      <View collapsable={false} style={styles.cover}>
        <PickBox
          text={options.find(option => option.value === value)?.label}
          blank={value === ''}
          icon="chevron-down"
          invalid={invalid}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden' },
  cover: { pointerEvents: 'none' },
  picker: {
    ...INPUT_TYPE.text,
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.field,
  },
}));
