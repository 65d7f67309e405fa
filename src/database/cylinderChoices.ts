import sql from 'sql-template-tag';
import type { Location } from '../domain/ledger/types';
import { nameKey } from '../domain/text';
import type { Db } from './connection';
import { listSuppliers } from './suppliers';

/** What the list can be narrowed to: gases that some cylinder has, and trucks and sites that hold one. */
export async function readFilterChoices(db: Db) {
  const used = await db.all<{ id: string }>(
    sql`SELECT DISTINCT refrigerantId AS id FROM cylinderStates`,
  );
  const trucksAndSites = await db.all<Location>(sql`
    SELECT s.locationType, COALESCE(sites.name, MIN(s.locationLabel)) AS locationLabel, s.locationSiteId
    FROM cylinderStates s LEFT JOIN sites ON sites.id = s.locationSiteId
    WHERE s.isOnHand = 1 AND s.locationType <> 'shop'
    GROUP BY s.locationType, COALESCE(s.locationSiteId, s.locationNameKey)
    ORDER BY s.locationType = 'site', sites.searchKey, length(s.locationLabel), s.locationLabel`);
  return { hasCylinders: used.length > 0, gasIds: used.map(({ id }) => id), trucksAndSites };
}

export type FilterChoices = Awaited<ReturnType<typeof readFilterChoices>>;

/** Who gas may be sent to: those who have had some, latest first, and then the other suppliers. */
export async function listRecipients(db: Db): Promise<string[]> {
  const past = await db.all<{ name: string }>(sql`
    SELECT recipient AS name FROM transactions WHERE recipient IS NOT NULL AND NOT voided
    GROUP BY recipient ORDER BY MAX(date || time) DESC`);
  const names = [...past, ...(await listSuppliers(db))].map(({ name }) => name);
  const keys = names.map(nameKey);
  return names.filter((name, index) => keys.indexOf(nameKey(name)) === index);
}
