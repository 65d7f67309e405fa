import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type Form<Typed extends FieldValues, Values> = UseFormReturn<Typed, unknown, Values>;

/** A form whose schema, built from `fieldRules`, turns what is typed into values. */
export function useZodForm<Typed extends FieldValues, Values extends FieldValues>(
  schema: z.ZodType<Values, Typed>,
  start: NoInfer<Typed>,
): Form<Typed, Values> {
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: start as DefaultValues<Typed>,
    // Fields scroll their own errors into view. Focusing one would also raise the keyboard over it.
    shouldFocusError: false,
  });
}

/**
 * The values that differ from the record as the form first showed it. An edit sends only these,
 * so that it does not undo what another phone changed while the form was open.
 */
export function changedValues<Values extends object>(
  shown: { [Key in keyof Values]?: unknown },
  values: Values,
): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(shown[key as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
