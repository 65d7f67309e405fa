import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { Card } from '../../components/layout';
import { Row } from '../../components/lists/Row';
import { RevealContext } from '../../components/ScrollBody';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { showToast } from '../../components/toast';
import { Badge } from '../../components/Badge';
import { MAX_DELIVERY_LINES } from '../../domain/records';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import { GroupTitle } from './ContentFields';
import { ArrivalFields } from './DeliveryFields';
import { PalletSheet } from './PalletSheet';
import { TagField } from './TagField';
import type { Refusal } from '../../services/refusal';
import {
  BLANK_LINE,
  hasOnlyATag,
  isUntagged,
  returningLine,
  type TypedDelivery,
  type TypedLine,
} from './typedDelivery';
import { useCylinderFields } from './useCylinderFields';
import { TOO_MANY_LINES, type DeliveryLines } from './useDeliveryLines';

const COPIED_FIELDS = Object.keys(BLANK_LINE).filter(name => name !== 'tag') as (keyof TypedLine)[];

interface LineCardProps {
  line: TypedLine;
  delivery: DeliveryLines;
  refusal: Refusal | null;
}

/** The line that is being filled in. */
export function LineCard({ line, delivery, refusal }: LineCardProps) {
  const { openIndex: index, lines } = delivery;
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const { trigger } = useFormContext<TypedDelivery>();
  const fields = useCylinderFields(index);
  const number = { line: index + 1 };
  // A line with no tag is only the pallet's pattern, and gives its place up.
  const kept = isUntagged(line) ? [] : [line];
  const others = lines.length - 1 + kept.length;

  const card = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const scrollHere = () => card.current && reveal(card.current);
  // An error scrolls to itself, and a lone line leaves the delivery's own fields in sight.
  const onOpened = useEffectEvent(
    () => lines.length > 1 && !delivery.hasError(index) && scrollHere(),
  );
  useEffect(() => void onOpened(), []);

  async function multiply() {
    if (!(await trigger(COPIED_FIELDS.map(name => `lines.${index}.${name}` as const)))) {
      scrollHere();
      return showToast('why', t('intake.pallet.describeFirst'));
    }
    const tags = await openSheet(PalletSheet, { others });
    if (!tags) return;
    delivery.put(index, ...kept, ...tags.map(tag => ({ ...line, tag })));
    finish();
  }

  function finish() {
    scrollHere();
    delivery.close();
  }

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
          <Button
            kind="secondary"
            icon="content-copy"
            title={t('intake.pallet.title')}
            unavailable={others >= MAX_DELIVERY_LINES && TOO_MANY_LINES}
            onPress={multiply}
          />
        )}
      </Card>
    </View>
  );
}
