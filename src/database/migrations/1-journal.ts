// `stamps` and `extra` are JSON: each field's stamp, and fields that only a later version knows.
const SYNCED = 'updatedAt INTEGER NOT NULL, stamps TEXT, extra TEXT';

// Synced tables have no foreign keys and no unique tag, because either could block a pull for good.
const records = [
  `CREATE TABLE refrigerants (
    id TEXT PRIMARY KEY, code TEXT, safetyClass TEXT, specificGravity INTEGER,
    pricePerLb INTEGER, costPerLb INTEGER, ${SYNCED})`,

  `CREATE TABLE suppliers (
    id TEXT PRIMARY KEY, name TEXT, returnLocation TEXT, rentalDays INTEGER,
    searchKey TEXT, ${SYNCED})`,

  `CREATE TABLE cylinders (
    id TEXT PRIMARY KEY, tag TEXT, type TEXT, capacityLb INTEGER, tareLb INTEGER,
    waterCapacityLb INTEGER, ownership TEXT, supplierId TEXT, costUsd INTEGER, depositUsd INTEGER,
    rentalDueDate TEXT, dotExpiry TEXT, createdAt TEXT, deleted INTEGER,
    tagKey TEXT, searchKey TEXT, ${SYNCED})`,
  'CREATE INDEX cylindersByTag ON cylinders (tagKey)',

  `CREATE TABLE sites (
    id TEXT PRIMARY KEY, name TEXT, address TEXT, lat REAL, lng REAL, notes TEXT, deleted INTEGER,
    searchKey TEXT, ${SYNCED})`,
  'CREATE INDEX sitesByName ON sites (deleted, searchKey)',

  `CREATE TABLE equipment (
    id TEXT PRIMARY KEY, siteId TEXT, name TEXT, systemType TEXT, refrigerantId TEXT,
    fullChargeLb INTEGER, deleted INTEGER, searchKey TEXT, ${SYNCED})`,
  'CREATE INDEX equipmentBySite ON equipment (siteId)',

  `CREATE TABLE serviceOrders (
    id TEXT PRIMARY KEY, siteId TEXT, equipmentId TEXT, date TEXT, technician TEXT, notes TEXT,
    status TEXT, voidedBy TEXT, voidedAt TEXT, voidReason TEXT, createdAt TEXT,
    searchKey TEXT, ${SYNCED})`,
  'CREATE INDEX ordersByDate ON serviceOrders (date, createdAt)',
  'CREATE INDEX ordersBySite ON serviceOrders (siteId, date, createdAt)',
  "CREATE INDEX openOrders ON serviceOrders (date, createdAt) WHERE status = 'open'",

  `CREATE TABLE transactions (
    entryKey INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, cylinderId TEXT, kind TEXT, subkind TEXT,
    refrigerantId TEXT, date TEXT, time TEXT, technician TEXT, createdAt TEXT,
    lb INTEGER, beforeGrossLb INTEGER, afterGrossLb INTEGER,
    serviceOrderId TEXT, siteId TEXT, equipmentId TEXT, weighed INTEGER, leak INTEGER,
    disposal INTEGER, pricePerLb INTEGER, costPerLb INTEGER,
    locationType TEXT, locationLabel TEXT, locationSiteId TEXT,
    supplierId TEXT, reference TEXT, costUsd INTEGER, ownership TEXT, depositUsd INTEGER,
    rentalDueDate TEXT, recipient TEXT, outcome TEXT, retireReason TEXT,
    correctsId TEXT, voided INTEGER, voidedBy TEXT, voidedAt TEXT, voidReason TEXT, ${SYNCED})`,
  'CREATE INDEX transactionsByCylinder ON transactions (cylinderId)',
  'CREATE INDEX transactionsByOrder ON transactions (serviceOrderId) WHERE serviceOrderId IS NOT NULL',
  'CREATE INDEX transactionsBySite ON transactions (siteId) WHERE siteId IS NOT NULL',
  'CREATE INDEX transactionsBySupplier ON transactions (supplierId, date) WHERE supplierId IS NOT NULL',
  'CREATE INDEX transactionsByRecipient ON transactions (recipient) WHERE recipient IS NOT NULL',

  `CREATE TABLE settings (id TEXT PRIMARY KEY, value TEXT, ${SYNCED})`,
];

// What the ledger's fold derives. Never synced.
const caches = [
  `CREATE TABLE cylinderStates (
    cylinderId TEXT PRIMARY KEY, refrigerantId TEXT NOT NULL, netLb INTEGER NOT NULL,
    limitLb INTEGER NOT NULL, status TEXT NOT NULL, heldSince TEXT NOT NULL,
    locationType TEXT NOT NULL, locationLabel TEXT, locationSiteId TEXT,
    isOnHand INTEGER NOT NULL, isRecovery INTEGER NOT NULL, isOpenRental INTEGER NOT NULL,
    weightAlert TEXT, lastEntryAt TEXT NOT NULL,
    locationSearchKey TEXT NOT NULL, locationNameKey TEXT NOT NULL)`,
  'CREATE INDEX stock ON cylinderStates (isOnHand, refrigerantId, isRecovery, netLb)',
  'CREATE INDEX statesByLastEntry ON cylinderStates (isOnHand, lastEntryAt)',
  'CREATE INDEX openRentals ON cylinderStates (isOpenRental) WHERE isOpenRental = 1',

  `CREATE TABLE effects (
    entryKey INTEGER PRIMARY KEY, position INTEGER NOT NULL, date TEXT NOT NULL, nextDate TEXT,
    refrigerantId TEXT NOT NULL, heading TEXT, movedLb INTEGER NOT NULL,
    unaccountedLb INTEGER NOT NULL, otherGasId TEXT, otherGasLb INTEGER,
    heldGasId TEXT NOT NULL, netLb INTEGER NOT NULL, status TEXT NOT NULL, heldSince TEXT NOT NULL,
    locationType TEXT NOT NULL, locationLabel TEXT, locationSiteId TEXT)`,
  'CREATE INDEX effectsByDate ON effects (date)',
  "CREATE INDEX heldEffectsByNextDate ON effects (nextDate, date) WHERE status NOT IN ('returned', 'retired')",

  // Every entry that counts, with what it did. From `date` until `nextDate`, its cylinder held
  // `netLb` of `heldGasId` with that status and location.
  `CREATE VIEW ledger AS
    SELECT e.*, t.id, t.cylinderId, t.kind, t.subkind, t.time, t.technician, t.createdAt,
      t.serviceOrderId, t.siteId, t.equipmentId, t.leak, t.disposal, t.pricePerLb, t.costPerLb,
      t.supplierId, t.reference, t.costUsd, t.ownership, t.depositUsd, t.rentalDueDate,
      t.recipient, t.outcome
    FROM effects e JOIN transactions t USING (entryKey)`,
];

const bookkeeping = [
  `CREATE TABLE journal (
    id TEXT NOT NULL, companyId TEXT, isJoining INTEGER NOT NULL DEFAULT 0)`,
  // One row for each save that the server has yet to accept. `rowKeys` is JSON: [table, id] pairs.
  `CREATE TABLE pendingChanges (
    position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, rowKeys TEXT NOT NULL, rejection TEXT)`,
  'CREATE INDEX rejectedChanges ON pendingChanges (position) WHERE rejection IS NOT NULL',
  // Cylinders that a pull has touched and has yet to refold.
  'CREATE TABLE staleCylinders (id TEXT PRIMARY KEY) WITHOUT ROWID',
  // Pulled rows that only a later version can read.
  'CREATE TABLE unreadRows (rowKey TEXT PRIMARY KEY) WITHOUT ROWID',
];

export const journalSchema = [...records, ...caches, ...bookkeeping];
