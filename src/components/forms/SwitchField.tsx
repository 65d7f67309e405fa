import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { themedStyles, TOUCH_TARGET } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../Text';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

/** The whole row is the touch target, because the native `Switch` is too small to press in gloves. */
export function SwitchField<Typed extends FieldValues>(props: FieldProps<Typed>) {
  const styles = useStyles();
  const { value: on, onChange, frame } = useField<boolean, Typed>(props);
  const { label, hint, error } = frame;
  return (
    <Field error={error}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={on}
        onPress={() => onChange(!on)}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          {!!hint && (
            <Text variant="note" color="muted">
              {hint}
            </Text>
          )}
        </View>
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
  track: {
    justifyContent: 'center',
    width: 50,
    height: 30,
    paddingHorizontal: 4,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.muted,
    backgroundColor: colors.field,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: { width: 16, height: 16, borderRadius: 12, backgroundColor: colors.muted },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onPrimary },
}));
