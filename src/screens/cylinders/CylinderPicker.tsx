import { useState } from 'react';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { Segmented } from '../../components/buttons/Segmented';
import { CylinderRow } from '../../components/records/CylinderRow';
import { PickSheet } from '../../components/sheets/PickSheet';
import type { SheetProps } from '../../components/sheets/SheetHost';
import type { CylinderFilter, CylinderView } from '../../database/cylinders';
import { t } from '../../i18n';
import { useCylindersInfiniteQuery } from '../../store/cylinders';
import { useScanCylinder } from '../scan/useFindCylinder';

const SCOPES = (['suggested', 'all'] as const).map(value => ({
  value,
  label: t(`pickers.cylinder.${value}`),
}));

/** Suggests the cylinders that pass `filter`. Any other can be found too, which the caller then judges. */
export function CylinderPicker({
  filter,
  close,
}: SheetProps<CylinderView> & { filter: CylinderFilter }) {
  const scanCylinder = useScanCylinder();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<'suggested' | 'all'>('suggested');
  const isNarrowed = scope === 'suggested' && search === '';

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
      query={useCylindersInfiniteQuery({ sort: 'recent', ...(isNarrowed && filter), search })}
      header={
        search === '' && (
          <Segmented
            label={t('pickers.cylinder.scope')}
            options={SCOPES}
            value={scope}
            onChange={setScope}
          />
        )
      }
      renderRow={cylinder => <CylinderRow cylinder={cylinder} onPress={() => close(cylinder)} />}
      none={{
        icon: 'propane-tank-outline',
        ...t('pickers.cylinder.none', { returnObjects: true }),
      }}
      onDismiss={close}
    />
  );
}
