import { useEffect } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export interface FieldProps<Typed extends FieldValues> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a field fits a form of any output
  control: Control<Typed, unknown, any>;
  name: FieldPath<Typed>;
  label: string;
  /** A line of help, shown while there is no error. */
  hint?: string;
  optional?: boolean;
}

const shownFields = new WeakMap<object, Set<string>>();

/** Whether an error set on this field would be seen. */
export const isFieldShown = (control: object, name: string) =>
  [name, name.replace(/\d+\..+/, '*')].some(path => shownFields.get(control)?.has(path));

/** Says that this field's errors are seen. `lines.*` is for a list that opens a line at fault. */
export function useShowsErrors(control: object, name: string) {
  useEffect(() => {
    const shown = shownFields.get(control) ?? new Set();
    shownFields.set(control, shown.add(name));
    return () => void shown.delete(name);
  }, [control, name]);
}

/** Binds a control to its form. `frame` goes to `Field`. */
export function useField<Value, Typed extends FieldValues>(
  { control, name, label, hint, optional }: FieldProps<Typed>,
  onChanged?: (value: Value) => void,
) {
  const { field, fieldState } = useController({ control, name });
  useShowsErrors(control, name);

  return {
    value: field.value as Value,
    onChange: (value: Value) => {
      field.onChange(value);
      onChanged?.(value);
    },
    frame: { label, hint, optional, error: fieldState.error?.message },
  };
}
