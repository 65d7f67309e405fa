import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { useRevealOnFailedSave } from '../../components/forms/Field';
import { SwitchField } from '../../components/forms/SwitchField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/lists/Row';
import { Notice, NoticeAction } from '../../components/Notice';
import { CylinderPicture } from '../../components/records/CylinderRow';
import { Text } from '../../components/Text';
import { isOnHand } from '../../domain/fill';
import type { CylinderState } from '../../domain/ledger/types';
import { MIXED_ID } from '../../domain/refrigerants';
import type { Weight } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted, poundsAndOunces, refusalMessage } from '../../i18n/words';
import type { OrderText } from '../../services/orderDraft';
import { usePreferences } from '../../store/phone';
import type { LineProps } from './useLines';

interface LineCylinderProps extends LineProps {
  onPick: () => unknown;
  onScan: () => unknown;
}

function levelWords({ status, netLb, limitLb }: CylinderState, isFilling: boolean) {
  if (!isOnHand(status)) return t(`journal.status.${status}`);
  return isFilling
    ? t('orderForm.line.room', { lb: Math.max(limitLb - netLb, 0) })
    : t('orderForm.line.left', { lb: netLb });
}

function StopAt({ lb }: { lb: Weight }) {
  const inOunces = usePreferences().weightUnits === 'lbOz';
  const reading = inOunces ? poundsAndOunces(lb) : t('orderForm.line.pounds', { lb });
  return (
    <View style={styles.stop}>
      <Icon name="scale" size={20} color="warning" />
      <Text variant="label" color="warning" style={styles.wide}>
        {t('orderForm.line.stopAt', { reading })}
      </Text>
    </View>
  );
}

/** The ways out when the gas being recovered is not the cylinder's. */
function OtherGasWays({ text, outlook, cylinder, edit, onPick }: LineCylinderProps) {
  const { book, refusal } = outlook;
  if (text.kind !== 'recover' || refusal?.code !== 'wrongGas') return null;
  const isEmpty = book?.status === 'empty';

  function logAsMixed() {
    edit({ asMixed: true });
    if (!isEmpty && book?.refrigerantId !== MIXED_ID) onPick();
  }

  return (
    <>
      {isEmpty && (
        <NoticeAction
          title={t('orderForm.way.switchGas', {
            tag: cylinder.tag,
            gas: String(refusal.values.gas),
          })}
          onPress={() => edit({ switchGas: true })}
        />
      )}
      {!text.asMixed && <NoticeAction title={t('orderForm.way.asMixed')} onPress={logAsMixed} />}
    </>
  );
}

/** The line's cylinder, and all that must be known of it before the valve is opened. */
export function LineCylinder(props: LineCylinderProps) {
  const { index, text, outlook, cylinder, edit, onPick, onScan } = props;
  const { control } = useFormContext<OrderText>();
  const { refusal, isUnfit, switchedTo, stopAtLb } = outlook;
  const view = useRevealOnFailedSave(isUnfit);
  const { tag, type, dotExpiry } = cylinder;
  const state = outlook.book ?? cylinder;
  const isRecovery = text.kind === 'recover';
  const undo = (edits: Parameters<typeof edit>[0]) => (
    <NoticeAction title={t('orderForm.way.undo')} onPress={() => edit(edits)} />
  );

  return (
    <>
      <View ref={view} collapsable={false} style={styles.line}>
        <View style={styles.wide}>
          <Row
            leading={<CylinderPicture cylinder={{ ...state, type }} />}
            title={tag}
            detail={dotted(
              state.refrigerantCode,
              levelWords(state, isRecovery && type === 'recovery'),
            )}
            chevron={false}
            onPress={onPick}
          />
        </View>
        <GlyphButton
          icon="barcode-scan"
          edge="end"
          label={t('orderForm.line.scanAnother')}
          onPress={onScan}
        />
      </View>
      {text.asMixed && (
        <Notice text={t('orderForm.notice.asMixed')}>
          {undo({ asMixed: false, switchGas: false })}
        </Notice>
      )}
      {switchedTo !== null && (
        <Notice text={t('orderForm.notice.switched', { tag, gas: switchedTo })}>
          {!text.asMixed && undo({ switchGas: false })}
        </Notice>
      )}
      {isUnfit && refusal && (
        <Notice tone="danger" text={refusalMessage(refusal)}>
          <OtherGasWays {...props} />
          <NoticeAction title={t('orderForm.way.another')} onPress={onPick} />
        </Notice>
      )}
      {!isUnfit && !isRecovery && type === 'recovery' && (
        <Notice tone="warning" text={t('orderForm.notice.putBack')} />
      )}
      {!isUnfit && outlook.isDotExpired && dotExpiry !== null && (
        <>
          <Notice tone="danger" text={t('orderForm.notice.dotExpired', { tag, date: dotExpiry })} />
          <SwitchField
            control={control}
            name={`lines.${index}.confirmExpired`}
            label={t('orderForm.notice.confirmExpired')}
            hint={t('orderForm.notice.confirmExpiredHint')}
          />
        </>
      )}
      {!isUnfit && outlook.isBeforeTagging && (
        <Notice text={t('orderForm.notice.beforeTagging', { tag })} />
      )}
      {!isUnfit && isRecovery && stopAtLb !== null && <StopAt lb={stopAtLb} />}
    </>
  );
}

const styles = StyleSheet.create({
  // A row brings its own space above and below, which the card's gaps already give.
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, marginVertical: -10 },
  stop: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wide: { flex: 1 },
});
