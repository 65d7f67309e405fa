import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import { Dropdown } from './Dropdown';
import { Field } from './Field';
import type { ChoiceFieldProps } from './SegmentedField';
import { useField } from './useField';

/** One of a short list, in the phone's own picker. The form holds '' until one is chosen. */
export function SelectField<Typed extends FieldValues>({
  options,
  onChosen,
  ...props
}: ChoiceFieldProps<Typed, string>) {
  const { value, onChange, frame } = useField<string, Typed>(props, onChosen);
  const blank = { value: '', label: t(props.optional ? 'common.none' : 'common.choose') };
  return (
    <Field {...frame}>
      <Dropdown
        label={frame.label}
        options={props.optional || value === '' ? [blank, ...options] : options}
        value={value}
        invalid={!!frame.error}
        onChange={onChange}
      />
    </Field>
  );
}
