import { listTruckNames } from '../database/cylinders';
import type { Location } from '../domain/ledger/types';
import { nameKey } from '../domain/text';
import type { Change } from './change';
import { findLive } from './sites';

/** Somewhere that a person can put a cylinder. */
export type Place =
  { at: 'shop' } | { at: 'truck'; truck: string } | { at: 'site'; siteId: string };

export async function locate(change: Change, place: Place): Promise<Location> {
  switch (place.at) {
    case 'shop':
      return { locationType: 'shop', locationLabel: null, locationSiteId: null };
    case 'truck': {
      const inUse = (await listTruckNames(change.db)).find(
        name => nameKey(name) === nameKey(place.truck),
      );
      return { locationType: 'truck', locationLabel: inUse ?? place.truck, locationSiteId: null };
    }
    case 'site': {
      const site = await findLive(change, 'sites', place.siteId, 'place.siteId');
      return { locationType: 'site', locationLabel: site.name, locationSiteId: site.id };
    }
  }
}

const getLocationKey = ({ locationSiteId, locationLabel }: Location) =>
  locationSiteId ?? nameKey(locationLabel ?? '');

export const isSameLocation = (a: Location, b: Location) =>
  a.locationType === b.locationType && getLocationKey(a) === getLocationKey(b);
