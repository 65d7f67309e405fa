import { Rows } from '../../components/lists/Row';
import { CylinderRow } from '../../components/records/CylinderRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenSheet, type SheetProps } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { CylinderView } from '../../database/cylinders';
import { t } from '../../i18n';
import { TRIGGER_ONLY } from '../../store/api';
import { useFindByTagMutation } from '../../store/cylinders';
import { useScanCode } from './ScanSheet';

function WhichCylinderSheet({
  tag,
  cylinders,
  close,
}: SheetProps<CylinderView> & { tag: string; cylinders: CylinderView[] }) {
  return (
    <Sheet title={t('pickers.cylinder.which', { tag })} onDismiss={close}>
      <ScrollBody>
        <Text color="muted">{t('pickers.cylinder.whichBody')}</Text>
        <Rows>
          {cylinders.map(cylinder => (
            <CylinderRow key={cylinder.id} cylinder={cylinder} onPress={() => close(cylinder)} />
          ))}
        </Rows>
      </ScrollBody>
    </Sheet>
  );
}

/** The cylinder that has a tag, asking which if two do. Null when none has, undefined on a cancel. */
export function useFindCylinder() {
  const openSheet = useOpenSheet();
  const [findByTag] = useFindByTagMutation(TRIGGER_ONLY);
  return async (tag: string): Promise<CylinderView | null | undefined> => {
    const { data: found = [], error } = await findByTag(tag);
    if (error) return void showToast('why', t('common.loadFailed.title'));
    const cylinders = found.filter(cylinder => !cylinder.deleted);
    return cylinders.length > 1
      ? openSheet(WhichCylinderSheet, { tag, cylinders })
      : (found[0] ?? null);
  };
}

/** Opens the camera until it reads a known cylinder's tag, or is closed. */
export function useScanCylinder() {
  const scanCode = useScanCode();
  const findCylinder = useFindCylinder();
  return async (): Promise<CylinderView | undefined> => {
    let scanned: CylinderView | undefined;
    await scanCode({
      async review(tag) {
        const cylinder = await findCylinder(tag);
        scanned = cylinder ?? undefined;
        return cylinder === null
          ? { tone: 'warning', text: t('pickers.cylinder.unknown', { tag }) }
          : undefined;
      },
    });
    return scanned;
  };
}
