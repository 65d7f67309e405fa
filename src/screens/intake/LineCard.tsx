import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { Card } from '../../components/layout';
import { Row } from '../../components/lists/Row';
import { RevealContext } from '../../components/ScrollBody';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import type { Refusal } from '../../services/refusal';
import { GroupTitle } from './ContentFields';
import { ArrivalFields } from './DeliveryFields';
import { PalletButton } from './PalletButton';
import { TagField } from './TagField';
import { hasOnlyATag, isUntagged, returningLine, type TypedLine } from './typedDelivery';
import { useCylinderFields } from './useCylinderFields';
import type { DeliveryLines } from './useDeliveryLines';

interface LineCardProps {
  line: TypedLine;
  delivery: DeliveryLines;
  refusal: Refusal | null;
}

/** The line that is being filled in. */
export function LineCard({ line, delivery, refusal }: LineCardProps) {
  const { openIndex: index, lines } = delivery;
  const confirm = useConfirm();
  const fields = useCylinderFields(index);
  const number = { line: index + 1 };

  const card = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const scrollHere = () => card.current && reveal(card.current);
  // An error scrolls to itself, and a lone line leaves the delivery's own fields in sight.
  const onOpened = useEffectEvent(
    () => lines.length > 1 && !delivery.hasError(index) && scrollHere(),
  );
  useEffect(() => void onOpened(), []);

  async function remove() {
    const isBlank = isUntagged(line) && hasOnlyATag(line);
    const question = t('intake.line.confirmRemove', { ...number, returnObjects: true });
    if (isBlank || (await confirm({ ...question, danger: true }))) delivery.remove(index);
  }

  return (
    <View ref={card} collapsable={false} role="group" aria-label={t('intake.line.number', number)}>
      <Card>
        <GroupTitle title={t('intake.line.number', number)}>
          <GlyphButton
            icon="trash-can-outline"
            color="muted"
            label={t('intake.line.remove')}
            onPress={remove}
          />
          <GlyphButton
            icon="chevron-up"
            edge="end"
            label={t('intake.line.collapse')}
            onPress={delivery.close}
          />
        </GroupTitle>
        {line.origin === 'new' ? (
          <TagField
            fields={fields}
            refusal={refusal}
            onReceiveAgain={cylinder => delivery.put(index, returningLine(cylinder))}
          />
        ) : (
          <Row
            title={line.tag}
            badges={<Badge label={t('intake.line.returning')} />}
            detail={dotted(t(`journal.type.${line.type}`), t('intake.line.size', line))}
          />
        )}
        <ArrivalFields fields={fields} origin={line.origin} />
        {line.origin === 'new' && (
          <PalletButton line={line} delivery={delivery} scrollToLine={scrollHere} />
        )}
      </Card>
    </View>
  );
}
