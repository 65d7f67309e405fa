import { Fragment } from 'react';
import { Tiles } from '../../components/buttons/Tiles';
import { Hairline } from '../../components/lists/Row';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { showToast } from '../../components/toast';
import { MAX_DELIVERY_LINES, type Refrigerant } from '../../domain/records';
import { tidyLine } from '../../domain/text';
import { t } from '../../i18n';
import type { Refusal } from '../../services/refusal';
import { useRefrigerantsQuery } from '../../store/refrigerants';
import { CylinderPicker } from '../cylinders/CylinderPicker';
import { useScanCode } from '../scan/ScanSheet';
import { useFindCylinder } from '../scan/useFindCylinder';
import { LineCard } from './LineCard';
import { LineRow } from './LineRow';
import { canComeBack } from './typedDelivery';
import { TOO_MANY_LINES, useDeliveryLines } from './useDeliveryLines';

const NO_GASES: Refrigerant[] = [];

/** The delivery's cylinders, and the three ways to add one. */
export function LineList({ refusal }: { refusal: Refusal | null }) {
  const openSheet = useOpenSheet();
  const scanCode = useScanCode();
  const findCylinder = useFindCylinder();
  const gases = useRefrigerantsQuery().data ?? NO_GASES;
  const delivery = useDeliveryLines();
  const { lines, openIndex } = delivery;
  const unavailable = lines.length >= MAX_DELIVERY_LINES && TOO_MANY_LINES;

  const scan = () =>
    scanCode({
      title: t('intake.scan.title'),
      aim: t('intake.scan.aim'),
      finish: t('intake.scan.finish'),
      async review(code) {
        const tag = tidyLine(code);
        const holder = await findCylinder(tag);
        return holder === undefined
          ? { tone: 'warning', text: t('intake.scan.skipped', { tag }) }
          : delivery.admit(tag, holder);
      },
    });

  async function pickReturning() {
    const cylinder = await openSheet(CylinderPicker, { filter: { status: 'away' } });
    if (!cylinder) return;
    const { tag } = cylinder;
    if (!canComeBack(cylinder)) return showToast('why', t('intake.delivery.notAway', { tag }));
    const remark = delivery.admit(tag, cylinder);
    if (remark.tone === 'warning') showToast('why', remark.text);
  }

  return (
    <>
      <Section
        title={t('intake.delivery.cylinders')}
        action={{ icon: 'barcode-scan', title: t('intake.scan.short'), unavailable, onPress: scan }}
      >
        {lines.map((line, index) =>
          index === openIndex ? (
            <LineCard key={delivery.openKey} line={line} delivery={delivery} refusal={refusal} />
          ) : (
            <Fragment key={index}>
              {index > 0 && index - 1 !== openIndex && <Hairline />}
              <LineRow
                {...line}
                index={index}
                gases={gases}
                hasError={delivery.hasError(index)}
                onOpen={delivery.open}
              />
            </Fragment>
          ),
        )}
      </Section>
      <Tiles
        tiles={[
          { icon: 'barcode-scan', title: t('intake.scan.title'), unavailable, onPress: scan },
          { icon: 'plus', title: t('intake.delivery.addNew'), unavailable, onPress: delivery.add },
          {
            icon: 'history',
            title: t('intake.delivery.addReturning'),
            unavailable,
            onPress: pickReturning,
          },
        ]}
      />
    </>
  );
}
