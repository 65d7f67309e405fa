import { ChipBar } from '../../../components/buttons/Chip';
import { FilterChip } from '../../../components/lists/FilterChip';
import type { FilterChoices } from '../../../database/cylinderChoices';
import type { CylinderFilter } from '../../../database/cylinders';
import type { Location } from '../../../domain/ledger/types';
import { CYLINDER_STATUSES, OWNERSHIPS, type LocationType } from '../../../domain/records';
import { t } from '../../../i18n';
import { locationName } from '../../../i18n/words';
import { useRefrigerantsQuery } from '../../../store/refrigerants';

export interface FilterProps {
  filter: CylinderFilter;
  /** Takes the parts that change. */
  onChange: (change: CylinderFilter) => void;
}

const STATUSES = [
  { value: 'onHand', label: t('cylinders.list.onHand') },
  ...CYLINDER_STATUSES.map(value => ({ value, label: t(`journal.status.${value}`) })),
  { value: 'deleted', label: t('journal.deleted') },
] as const;

const everyPlaceOf = (locationType: LocationType): Location => ({
  locationType,
  locationLabel: null,
  locationSiteId: null,
});

const AWAY = [everyPlaceOf('supplier'), everyPlaceOf('reclaimer')];

const keyOf = ({ locationType, locationLabel, locationSiteId }: Location) =>
  `${locationType}/${locationSiteId ?? locationLabel ?? ''}`;

export function CylinderFilters({
  choices,
  filter,
  onChange,
}: FilterProps & { choices: FilterChoices | undefined }) {
  const { gasIds = [], trucksAndSites = [] } = choices ?? {};
  // A value in force stays among the choices after its last cylinder has gone, so its chip still shows it.
  const gases = (useRefrigerantsQuery().data ?? []).filter(
    ({ id }) => gasIds.includes(id) || id === filter.refrigerantId,
  );
  const places = [everyPlaceOf('shop'), ...trucksAndSites, ...AWAY].concat(filter.location ?? []);
  const locations = new Map(places.map(place => [keyOf(place), place]));

  function chooseLocation(key = '') {
    const location = locations.get(key);
    // Nothing that is away is on hand, so the starting status would hide all of it.
    onChange(location && AWAY.includes(location) ? { location, status: undefined } : { location });
  }

  return (
    <ChipBar>
      <FilterChip
        name={t('cylinders.fields.status')}
        options={STATUSES}
        value={filter.status}
        onChange={status => onChange({ status })}
      />
      <FilterChip
        name={t('cylinders.fields.refrigerant')}
        options={gases.map(({ id, code }) => ({ value: id, label: code }))}
        value={filter.refrigerantId}
        onChange={refrigerantId => onChange({ refrigerantId })}
      />
      <FilterChip
        name={t('cylinders.fields.location')}
        options={[...locations].map(([value, place]) => ({ value, label: locationName(place) }))}
        value={filter.location && keyOf(filter.location)}
        onChange={chooseLocation}
      />
      <FilterChip
        name={t('cylinders.fields.ownership')}
        options={OWNERSHIPS.map(value => ({ value, label: t(`journal.ownership.${value}`) }))}
        value={filter.ownership}
        onChange={ownership => onChange({ ownership })}
      />
    </ChipBar>
  );
}
