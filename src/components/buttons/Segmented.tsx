import { View } from 'react-native';
import { RADIUS, themedStyles, TOUCH_TARGET } from '../../theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface SegmentedProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One of two or three choices, all in sight. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => checked || onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Text variant="label" color={checked ? 'primary' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    // At large font scales, segments wrap instead of breaking their labels mid-word.
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 5,
    borderRadius: RADIUS.control - 2,
    borderWidth: 1,
    borderColor: colors.field,
  },
  checked: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selected,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.14)',
  },
}));
