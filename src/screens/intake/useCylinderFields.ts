import { useFormContext, useWatch } from 'react-hook-form';
import { useRefrigerantsQuery } from '../../store/refrigerants';
import type { TypedCylinder } from './typedCylinder';
import { capacityAfter, grossOnArrival } from './typedWeights';

type HostForm = TypedCylinder & { supplierId: string; lines: TypedCylinder[] };
type FieldName = keyof TypedCylinder;

/** Binds one cylinder's fields: the form's own, or those of one of its `lines`. */
export function useCylinderFields(line?: number) {
  const { control, getValues, setValue, clearErrors } = useFormContext<HostForm>();
  const gases = useRefrigerantsQuery().data ?? [];
  const { supplierId } = useWatch({ control });
  // A copy, because the form changes its values in place.
  const typed: TypedCylinder = {
    ...(line === undefined ? getValues() : getValues(`lines.${line}`)),
  };
  const pathOf = (name: FieldName) =>
    line === undefined ? name : (`lines.${line}.${name}` as const);

  function fill(name: 'tag' | 'capacityLb' | 'grossLb', text: string) {
    setValue(pathOf(name), text, { shouldDirty: true });
    clearErrors(pathOf(name));
  }

  /** Fills in what follows from a field that the person has just changed. */
  const follow = (name: FieldName) => (text: string) => {
    const edited = { ...typed, [name]: text };
    const capacityLb = capacityAfter(typed, edited, gases);
    if (capacityLb !== edited.capacityLb) fill('capacityLb', capacityLb);

    // Only stock that has just arrived can be taken to be full.
    const followsSize = line !== undefined && typed.grossLb === grossOnArrival(typed);
    const grossLb = grossOnArrival({ ...edited, capacityLb });
    if (followsSize && grossLb !== typed.grossLb) fill('grossLb', grossLb);
  };

  const bind = (name: FieldName) => ({ control, name: pathOf(name) });
  return { typed, supplierId, gases, bind, fill, follow };
}

export interface CylinderFieldsProps {
  fields: ReturnType<typeof useCylinderFields>;
}
