import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { Button } from '../../components/buttons/Button';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { showToast } from '../../components/toast';
import { MAX_DELIVERY_LINES } from '../../domain/records';
import { t } from '../../i18n';
import { PalletSheet } from './PalletSheet';
import { BLANK_LINE, isUntagged, type TypedLine } from './typedDelivery';
import { TOO_MANY_LINES, type DeliveryLines } from './useDeliveryLines';

const COPIED_FIELDS = Object.keys(BLANK_LINE).filter(name => name !== 'tag');

interface PalletButtonProps {
  line: TypedLine;
  delivery: DeliveryLines;
  scrollToLine: () => void;
}

/** Makes many of the open line, each with a generated tag. */
export function PalletButton({ line, delivery, scrollToLine }: PalletButtonProps) {
  const { openIndex, lines } = delivery;
  const openSheet = useOpenSheet();
  const { trigger, subscribe, getFieldState } = useFormContext();
  // A line with no tag is only the pallet's pattern, and gives its place up.
  const kept = isUntagged(line) ? [] : [line];
  const others = lines.length - 1 + kept.length;

  // The form checks a mended field again only after a save, and these errors come before one.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) =>
          void (name && type === 'change' && getFieldState(name).invalid && trigger(name)),
      }),
    [subscribe, getFieldState, trigger],
  );

  async function multiply() {
    if (!(await trigger(COPIED_FIELDS.map(name => `lines.${openIndex}.${name}`)))) {
      scrollToLine();
      return showToast('why', t('intake.pallet.describeFirst'));
    }
    const tags = await openSheet(PalletSheet, { others });
    if (!tags) return;
    scrollToLine();
    delivery.put(openIndex, ...kept, ...tags.map(tag => ({ ...line, tag })));
    delivery.close();
  }

  return (
    <Button
      kind="secondary"
      icon="content-copy"
      title={t('intake.pallet.title')}
      unavailable={others >= MAX_DELIVERY_LINES && TOO_MANY_LINES}
      onPress={multiply}
    />
  );
}
