import sql from 'sql-template-tag';

// A sync may bring an entry before the records that it names. It counts all the same.

export interface NamedGas {
  refrigerantId: string;
  refrigerantCode: string;
}

export const gasColumns = (id = sql`l.refrigerantId`) => sql`
  ${id} AS refrigerantId,
  COALESCE((SELECT code FROM refrigerants WHERE id = ${id}), '') AS refrigerantCode`;

export interface NamedSite {
  siteId: string;
  siteName: string;
  address: string;
}

/** Joins the site and the equipment `q` of the ledger row `l`. */
export const WITH_WORKPLACE = sql`
  LEFT JOIN sites ON sites.id = l.siteId LEFT JOIN equipment q ON q.id = l.equipmentId`;

export const SITE_COLUMNS = sql`
  l.siteId, COALESCE(sites.name, '') AS siteName, COALESCE(sites.address, '') AS address`;

export const NEWEST_FIRST = sql`ORDER BY l.date DESC, l.time DESC, l.createdAt DESC, l.id DESC`;
