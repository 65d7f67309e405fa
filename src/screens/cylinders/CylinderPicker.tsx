import { useState } from 'react';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { CylinderRow } from '../../components/records/CylinderRow';
import { PickSheet } from '../../components/sheets/PickSheet';
import type { SheetProps } from '../../components/sheets/SheetHost';
import type { CylinderFilter, CylinderView } from '../../database/cylinders';
import { t } from '../../i18n';
import { useCylindersInfiniteQuery } from '../../store/cylinders';
import { useScanCylinder } from '../scan/useFindCylinder';

/** Lists the cylinders that pass `filter`. A scan can give any cylinder, which the caller then judges. */
export function CylinderPicker({
  filter,
  close,
}: SheetProps<CylinderView> & { filter: CylinderFilter }) {
  const scanCylinder = useScanCylinder();
  const [search, setSearch] = useState('');

  async function scan() {
    const cylinder = await scanCylinder();
    if (cylinder) close(cylinder);
  }

  return (
    <PickSheet
      title={t('pickers.cylinder.choose')}
      search={{
        placeholder: t('pickers.cylinder.search'),
        value: search,
        onChange: setSearch,
        action: (
          <GlyphButton
            icon="barcode-scan"
            edge="end"
            label={t('pickers.cylinder.scan')}
            onPress={scan}
          />
        ),
      }}
      query={useCylindersInfiniteQuery({ sort: 'recent', ...filter, search })}
      renderRow={cylinder => <CylinderRow cylinder={cylinder} onPress={() => close(cylinder)} />}
      none={{
        icon: 'propane-tank-outline',
        ...t('pickers.cylinder.none', { returnObjects: true }),
      }}
      onDismiss={close}
    />
  );
}
