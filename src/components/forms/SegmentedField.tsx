import type { FieldValues } from 'react-hook-form';
import { Segmented, type Option } from '../buttons/Segmented';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

export interface ChoiceFieldProps<
  Typed extends FieldValues,
  Value extends string,
> extends FieldProps<Typed> {
  options: readonly Option<Value>[];
  /** Told of a choice that the person makes, to adjust the fields that follow from it. */
  onChosen?: (value: Value) => void;
}

export function SegmentedField<Typed extends FieldValues, Value extends string>({
  options,
  onChosen,
  ...props
}: ChoiceFieldProps<Typed, Value>) {
  const { value, onChange, frame } = useField<Value, Typed>(props, onChosen);
  return (
    <Field {...frame}>
      <Segmented label={frame.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
