import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../i18n';
import { CONTROL_HEIGHT, RADIUS, themedStyles } from '../../theme';
import { GlyphButton } from '../buttons/GlyphButton';
import { Dropdown } from './Dropdown';
import { Field } from './Field';
import type { ChoiceFieldProps } from './SegmentedField';
import { useField } from './useField';

interface SelectFieldProps<Typed extends FieldValues> extends ChoiceFieldProps<Typed, string> {
  /** A button beside the list that makes a new option and gives its value. */
  add?: { label: string; add: () => Promise<string | undefined> };
}

/** The props of a select that brings its own options and usual label. */
export type NamedSelectProps<Typed extends FieldValues> = Omit<
  ChoiceFieldProps<Typed, string>,
  'label' | 'options'
> & { label?: string };

/** One of a short list, in the phone's own picker. The form holds '' until one is chosen. */
export function SelectField<Typed extends FieldValues>({
  options,
  onChosen,
  add,
  ...props
}: SelectFieldProps<Typed>) {
  const styles = useStyles();
  const { value, onChange, frame } = useField<string, Typed>(props, onChosen);
  const isListed = options.some(option => option.value === value);
  const blank = { value: '', label: t(props.optional ? 'common.none' : 'common.choose') };

  async function addOption() {
    const added = await add?.add();
    if (added !== undefined) onChange(added);
  }

  return (
    <Field {...frame}>
      <View style={styles.line}>
        <View style={styles.list}>
          <Dropdown
            label={frame.label}
            options={props.optional || !isListed ? [blank, ...options] : options}
            value={isListed ? value : ''}
            invalid={!!frame.error}
            onChange={onChange}
          />
        </View>
        {add && (
          <View style={styles.add}>
            <GlyphButton icon="plus" label={add.label} onPress={addOption} />
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  line: { flexDirection: 'row', gap: 8 },
  list: { flex: 1 },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
