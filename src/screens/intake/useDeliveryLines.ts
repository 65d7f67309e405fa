import { useCallback, useContext, useState } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { FailedSavesContext } from '../../components/forms/Field';
import { useShowsErrors } from '../../components/forms/useField';
import type { CylinderView } from '../../database/cylinders';
import { MAX_DELIVERY_LINES } from '../../domain/records';
import { tagKey } from '../../domain/tags';
import { t } from '../../i18n';
import type { Remark } from '../scan/ScanSheet';
import {
  canComeBack,
  carriedDown,
  hasOnlyATag,
  isUntagged,
  lineLike,
  returningLine,
  type TypedDelivery,
  type TypedLine,
} from './typedDelivery';

export const TOO_MANY_LINES = t('refusals.tooManyLines', { most: String(MAX_DELIVERY_LINES) });
const NO_LINE = -1;

/** Why a tag cannot join the delivery, if it cannot. */
function objectionTo(tag: string, holder: CylinderView | null, lines: TypedLine[]) {
  const twin = lines.findIndex(line => tagKey(line.tag) === tagKey(tag));
  if (twin >= 0) return t('refusals.tagRepeated', { tag, line: String(twin + 1) });
  if (holder && !canComeBack(holder))
    return t(holder.deleted ? 'refusals.tagOnDeleted' : 'intake.scan.taken', { tag: holder.tag });
  return lines.length >= MAX_DELIVERY_LINES ? TOO_MANY_LINES : null;
}

/** A delivery's lines, of which one at most is open. */
export function useDeliveryLines() {
  const { control, getValues, clearErrors } = useFormContext<TypedDelivery>();
  const { fields, replace, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control });
  useWatch({ control, name: 'lines' });
  useShowsErrors(control, 'lines.*');
  // Read afresh each time, because a run of scans outlives the render that began it.
  const present = useCallback(() => carriedDown(getValues('lines')), [getValues]);
  const hasError = (index: number) => !!errors.lines?.[index];

  const [openIndex, setOpenIndex] = useState(0);
  const failedSaves = useContext(FailedSavesContext);
  const [seenFailures, setSeenFailures] = useState(failedSaves);
  if (seenFailures !== failedSaves) {
    const faulty = fields.findIndex((_, index) => hasError(index));
    setSeenFailures(failedSaves);
    if (faulty !== NO_LINE) setOpenIndex(faulty);
  }

  /** Puts lines in the place of the one at `index`, or at the end when there is none. */
  function put(index: number, ...lines: TypedLine[]) {
    const all = present();
    all.splice(index === NO_LINE ? all.length : index, 1, ...lines);
    if (index !== NO_LINE) clearErrors('lines');
    replace(all);
  }

  const open = useCallback(
    (index: number) => {
      if (getValues('lines').some(hasOnlyATag)) replace(present());
      setOpenIndex(index);
    },
    [getValues, present, replace],
  );

  /** Takes in a tag that was scanned or picked, with the cylinder that has it, if one does. */
  function admit(tag: string, holder: CylinderView | null): Remark {
    const lines = present();
    const objection = objectionTo(tag, holder, lines);
    if (objection) return { tone: 'warning', text: objection };

    const waiting = lines.findIndex(line => isUntagged(line) && (!holder || hasOnlyATag(line)));
    const described = lines[waiting];
    if (holder) put(waiting, returningLine(holder));
    else put(waiting, described ? { ...described, tag } : lineLike(lines.at(-1), tag));
    setOpenIndex(present().findIndex(hasOnlyATag));
    const added = { tag: holder?.tag ?? tag, count: present().length };
    return {
      tone: 'success',
      text: t(holder ? 'intake.scan.returning' : 'intake.scan.added', added),
    };
  }

  return {
    lines: present(),
    openIndex,
    /** Changes whenever the open line is rewritten, so that its fields start afresh. */
    openKey: fields[openIndex]?.id,
    hasError,
    open,
    close: () => open(NO_LINE),
    put,
    admit,
    add: () => {
      put(NO_LINE, lineLike(present().at(-1), ''));
      setOpenIndex(fields.length);
    },
    remove: (index: number) => {
      open(NO_LINE);
      remove(index);
    },
  };
}

export type DeliveryLines = ReturnType<typeof useDeliveryLines>;
