import { useEffect, useRef } from 'react';
import { Button } from '../../components/buttons/Button';
import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/lists/Loaded';
import { Row, Rows } from '../../components/lists/Row';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenSheet, type SheetProps } from '../../components/sheets/SheetHost';
import type { EquipmentView } from '../../database/equipment';
import type { Site } from '../../domain/records';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import type { Workplace } from '../../services/orders';
import { TRIGGER_ONLY } from '../../store/api';
import { useListEquipmentMutation, useSiteEquipmentQuery } from '../../store/sites';
import { EquipmentSheet } from './EquipmentSheet';
import { SitePicker } from './SitePicker';

/** "R-410A · full charge 12.00 lb". */
export const chargeSummary = ({ refrigerantCode, fullChargeLb }: EquipmentView) =>
  dotted(
    refrigerantCode,
    fullChargeLb !== null && t('pickers.equipment.fullChargeOf', { fullChargeLb }),
  );

interface EquipmentPickerProps extends SheetProps<Workplace> {
  site: Pick<Site, 'id' | 'name'>;
  /** The gas in hand: equipment that takes it comes first. */
  refrigerantId?: string;
}

export function EquipmentPicker({ site, refrigerantId, close }: EquipmentPickerProps) {
  const openSheet = useOpenSheet();
  const equipment = useSiteEquipmentQuery(site.id);
  const choose = (equipmentId: string | null) => close({ siteId: site.id, equipmentId });
  const fit = (unit: EquipmentView) => Number(unit.refrigerantId === refrigerantId);

  async function add() {
    const unit = await openSheet(EquipmentSheet, { siteId: site.id, refrigerantId });
    if (unit) choose(unit.id);
  }

  return (
    <Sheet
      title={t('pickers.equipment.choose', { site: site.name })}
      onDismiss={close}
      footer={
        <Button kind="secondary" icon="plus" title={t('pickers.equipment.add')} onPress={add} />
      }
    >
      <Loaded query={equipment}>
        {units => (
          <ScrollBody>
            <Rows>
              {units
                .filter(unit => !unit.deleted)
                .sort((a, b) => fit(b) - fit(a))
                .map(unit => (
                  <Row
                    key={unit.id}
                    leading={<IconDisc name="hvac" />}
                    title={unit.name}
                    detail={chargeSummary(unit)}
                    chevron={false}
                    onPress={() => choose(unit.id)}
                  />
                ))}
              <Row
                leading={<IconDisc name="office-building-outline" tone="neutral" />}
                title={t('pickers.equipment.without')}
                detail={t('pickers.equipment.withoutDetail')}
                chevron={false}
                onPress={() => choose(null)}
              />
            </Rows>
          </ScrollBody>
        )}
      </Loaded>
    </Sheet>
  );
}

/** Returns a function that prompts for a site and then, if the site has any, for its equipment. */
export function usePickWorkplace(refrigerantId: string | undefined) {
  // `refrigerantId` can finish loading while the site picker is open.
  const refrigerantIdRef = useRef(refrigerantId);
  useEffect(() => {
    refrigerantIdRef.current = refrigerantId;
  }, [refrigerantId]);
  const openSheet = useOpenSheet();
  const [listEquipment] = useListEquipmentMutation(TRIGGER_ONLY);
  return async (): Promise<Workplace | undefined> => {
    const site = await openSheet(SitePicker, {});
    if (!site) return undefined;
    const { data: units = [] } = await listEquipment(site.id);
    const chosen =
      units.some(unit => !unit.deleted) &&
      (await openSheet(EquipmentPicker, { site, refrigerantId: refrigerantIdRef.current }));
    return chosen || { siteId: site.id, equipmentId: null };
  };
}
