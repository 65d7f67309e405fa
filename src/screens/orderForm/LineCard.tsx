import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { Segmented } from '../../components/buttons/Segmented';
import { Field } from '../../components/forms/Field';
import { SwitchField } from '../../components/forms/SwitchField';
import { Card, Split } from '../../components/layout';
import { useConfirmDiscard } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { CylinderFilter, CylinderView } from '../../database/cylinders';
import { MIXED_ID } from '../../domain/refrigerants';
import { t } from '../../i18n';
import type { LineText, OrderText } from '../../services/orderDraft';
import { useCylinderQuery } from '../../store/cylinders';
import { CylinderPicker } from '../cylinders/CylinderPicker';
import { useScanCylinder } from '../scan/useFindCylinder';
import { LineCylinder } from './LineCylinder';
import { LineResult } from './LineResult';
import { LineWeights } from './LineWeights';
import { hasTypedWeights, NO_ANSWERS } from './orderText';
import type { Line } from './useLines';

const KINDS = (['charge', 'recover'] as const).map(value => ({
  value,
  label: t(`orderForm.line.${value}`),
}));

const suggestedFor = ({ kind, asMixed }: LineText, refrigerantId?: string): CylinderFilter => ({
  status: 'onHand',
  exceptStatus: kind === 'recover' ? 'full' : 'empty',
  isRecovery: kind === 'recover',
  refrigerantId: asMixed ? MIXED_ID : refrigerantId,
});

interface LineCardProps extends Line {
  /** The gas that the order's equipment takes. */
  refrigerantId: string | undefined;
  /** Nothing above this line is waiting for an answer. */
  isNext: boolean;
  /** The last save was refused because of this line. */
  isRefused: boolean;
  onRemove: (() => void) | false;
}

export function LineCard({ refrigerantId, isNext, isRefused, onRemove, ...line }: LineCardProps) {
  const { index, text, outlook } = line;
  const { control, getValues, setValue, clearErrors } = useFormContext<OrderText>();
  const openSheet = useOpenSheet();
  const confirmDiscard = useConfirmDiscard();
  const scanCylinder = useScanCylinder();
  const cylinder = useCylinderQuery(text.cylinderId ?? skipToken).currentData;
  const path = `lines.${index}` as const;
  const number = index + 1;

  function edit(edits: Partial<LineText>) {
    setValue(path, { ...getValues(path), ...edits });
    clearErrors(path);
  }

  function take(chosen: CylinderView | undefined) {
    if (!chosen || chosen.id === text.cylinderId) return;
    const beforeSource = text.beforeSource === 'typed' ? 'typed' : 'book';
    edit({ ...NO_ANSWERS, beforeSource, cylinderId: chosen.id });
  }
  const scan = () => scanCylinder().then(take);
  const pick = () =>
    openSheet(CylinderPicker, { filter: suggestedFor(getValues(path), refrigerantId) }).then(take);

  const parts = cylinder && outlook && { ...line, outlook, cylinder, edit };
  const flag = text.kind === 'charge' ? 'leak' : 'disposal';
  return (
    <View role="group" aria-label={t('orderForm.line.name', { number })}>
      <Card>
        <View style={styles.top}>
          <View style={styles.kind}>
            <Segmented
              label={t('orderForm.line.kind')}
              options={KINDS}
              value={text.kind}
              onChange={kind => edit({ ...NO_ANSWERS, kind, asMixed: false })}
            />
          </View>
          {onRemove && (
            <GlyphButton
              icon="trash-can-outline"
              color="muted"
              edge="end"
              label={t('orderForm.line.remove', { number })}
              onPress={async () =>
                (!hasTypedWeights(text) || (await confirmDiscard())) && onRemove()
              }
            />
          )}
        </View>
        {(text.cylinderId === null || cylinder === null) && (
          <Field error={isRefused ? t('orderForm.needsLine') : undefined}>
            <Split least={150}>
              <Button kind="secondary" title={t('orderForm.line.choose')} onPress={pick} />
              <Button
                kind="secondary"
                icon="barcode-scan"
                title={t('orderForm.line.scan')}
                onPress={scan}
              />
            </Split>
          </Field>
        )}
        {parts && (
          <>
            <LineCylinder {...parts} onPick={pick} onScan={scan} />
            <LineWeights {...parts} isNext={isNext} />
            <LineResult {...parts} isRefused={isRefused} />
            <SwitchField
              key={flag}
              control={control}
              name={`${path}.${flag}`}
              label={t(`orderForm.line.${flag}`)}
              hint={t(`orderForm.line.${flag}Hint`)}
            />
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  kind: { flex: 1 },
});
