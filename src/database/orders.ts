import sql from 'sql-template-tag';
import type { OrderStatus, ServiceOrder } from '../domain/records';
import type { Db } from './connection';
import { ENTRY_VIEWS, type EntryView } from './entries';
import { readEquipment, type EquipmentView } from './equipment';
import { allOf, readPage, searchWords, type Page } from './fragments';
import { recordColumns } from './rows';
import { withUsage, type Usage } from './usage';

interface NamedOrder extends ServiceOrder {
  siteName: string;
  siteAddress: string;
  equipmentName: string | null;
  /** Voided lines are not counted. */
  lineCount: number;
}

/** An order as screens show it. Deleted records keep their names here. */
export type OrderView = NamedOrder & Usage;

export interface OrderDetail extends OrderView {
  equipment: EquipmentView | null;
  /** In the order that the work was done, voids included. */
  lines: EntryView[];
}

const NAMED_ORDERS = sql`
  SELECT ${recordColumns('serviceOrders', 'o')}, COALESCE(sites.name, '') AS siteName,
    COALESCE(sites.address, '') AS siteAddress, q.name AS equipmentName,
    (SELECT COUNT(*) FROM ledger WHERE serviceOrderId = o.id) AS lineCount
  FROM serviceOrders o LEFT JOIN sites ON sites.id = o.siteId
  LEFT JOIN equipment q ON q.id = o.equipmentId`;

export interface OrderFilter {
  search?: string;
  status?: OrderStatus;
  siteId?: string;
}

// Finding the sites and equipment first is quicker than joining every order to its own.
const mentions = (word: string) => sql`
  instr(o.searchKey, ${word})
  OR o.siteId IN (SELECT id FROM sites WHERE instr(searchKey, ${word}))
  OR o.equipmentId IN (SELECT id FROM equipment WHERE instr(searchKey, ${word}))`;

const passes = ({ search, status, siteId }: OrderFilter) =>
  allOf(
    status && sql`o.status = ${status}`,
    siteId && sql`o.siteId = ${siteId}`,
    ...searchWords(search).map(mentions),
  );

/** Newest first. */
export async function listOrders(
  db: Db,
  filter: OrderFilter,
  offset = 0,
): Promise<Page<OrderView>> {
  const page = await readPage<NamedOrder>(
    db,
    sql`${NAMED_ORDERS} WHERE ${passes(filter)} ORDER BY o.date DESC, o.createdAt DESC, o.rowid DESC`,
    offset,
  );
  return { ...page, items: await withUsage(db, page.items, 'serviceOrderId') };
}

export const countOrders = (db: Db, filter: OrderFilter) =>
  db.one<{ count: number }>(
    sql`SELECT COUNT(*) AS count FROM serviceOrders o WHERE ${passes(filter)}`,
  );

export async function readOrderDetail(db: Db, id: string): Promise<OrderDetail | null> {
  const found = await db.all<NamedOrder>(sql`${NAMED_ORDERS} WHERE o.id = ${id}`);
  const [order] = await withUsage(db, found, 'serviceOrderId');
  if (!order) return null;
  const lines = await db.all<EntryView>(
    sql`${ENTRY_VIEWS} WHERE t.serviceOrderId = ${id} ORDER BY t.date, t.time, t.createdAt, t.id`,
  );
  const equipment = order.equipmentId === null ? null : await readEquipment(db, order.equipmentId);
  return { ...order, equipment, lines };
}
