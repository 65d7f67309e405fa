import type { FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { useField, type FieldProps } from './useField';

export type TextFieldProps<Typed extends FieldValues> = FieldProps<Typed> &
  Omit<InputBoxProps, 'value' | 'invalid'>;

export function TextField<Typed extends FieldValues>(props: TextFieldProps<Typed>) {
  const { control, name, label, hint, optional, onChangeText, ...input } = props;
  const { value, onChange, frame } = useField<string, Typed>(
    { control, name, label, hint, optional },
    onChangeText,
  );
  return (
    <Field {...frame}>
      <InputBox
        aria-label={label}
        {...input}
        value={value}
        invalid={!!frame.error}
        onChangeText={onChange}
      />
    </Field>
  );
}

export function MoneyField<Typed extends FieldValues>(props: TextFieldProps<Typed>) {
  return <TextField before="$" inputMode="decimal" selectTextOnFocus {...props} />;
}
