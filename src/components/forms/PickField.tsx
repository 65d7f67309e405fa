import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import { Touchable } from '../buttons/Touchable';
import { Field } from './Field';
import { PickBox } from './PickBox';
import { useField, type FieldProps } from './useField';

interface PickFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
  /** The name of the record whose id the form holds. */
  chosenName: string | undefined;
  /** Opens a pick list and gives the id chosen, '' for none, or undefined on a cancel. */
  pick: () => Promise<string | undefined>;
}

/** One of a long list, chosen in a searchable sheet. */
export function PickField<Typed extends FieldValues>({
  chosenName = '',
  pick,
  ...props
}: PickFieldProps<Typed>) {
  const { value, onChange, frame } = useField<string, Typed>(props);
  const text = value === '' ? t(props.optional ? 'common.none' : 'common.choose') : chosenName;

  async function choose() {
    const id = await pick();
    if (id !== undefined) onChange(id);
  }

  return (
    <Field {...frame}>
      <Touchable aria-label={`${frame.label}: ${text}`} onPress={choose}>
        <PickBox text={text} blank={value === ''} icon="chevron-right" invalid={!!frame.error} />
      </Touchable>
    </Field>
  );
}
