import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../forms/TextField';

export function PinField<Typed extends FieldValues>(props: TextFieldProps<Typed>) {
  return (
    <TextField
      figure
      secureTextEntry
      inputMode="numeric"
      importantForAutofill="no"
      submitBehavior="submit"
      {...props}
    />
  );
}
