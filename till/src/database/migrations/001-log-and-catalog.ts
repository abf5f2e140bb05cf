export const logAndCatalog = [
  `create table changes (
    position integer primary key,
    id text not null unique,
    subject text not null,
    kind text not null,
    storeId text,
    targetId text,
    state text not null,
    counts integer not null default 1,
    failure text,
    body text not null
  )`,
  `create index changesBySubject on changes (subject)`,
  `create index unsyncedChanges on changes (state, position) where state != 'synced'`,
  `create index changesByTarget on changes (targetId) where targetId is not null`,
  `create table unrestored (position integer primary key)`,
  `create table localValues (key text primary key, value text not null) without rowid`,
  `create table records (
    kind text not null, id text not null, storeId text, data text not null,
    primary key (kind, id)
  ) without rowid`,
  `create table products (
    id text primary key,
    storeId text not null,
    archived integer not null,
    categoryId text,
    taxRateId text,
    sortName text not null,
    skuKey text not null,
    barcodeKey text,
    searchText text not null,
    reorderLevel integer not null,
    data text not null
  )`,
  `create index productsByName on products (storeId, archived, sortName)`,
  `create index productsByCategory on products (storeId, categoryId, archived, sortName)`,
  `create index productsBySku on products (storeId, skuKey)`,
  `create index productsByBarcode on products (storeId, barcodeKey)`,
  `create table productTerms (
    storeId text not null, term text not null, productId text not null,
    primary key (storeId, term, productId)
  ) without rowid`,
  `create table stockMovements (
    epochDay integer not null,
    productId text not null,
    at integer not null,
    refId text not null,
    reason text not null,
    line integer not null,
    delta integer not null,
    userId text not null,
    primary key (epochDay, productId, at, refId, reason, line)
  ) without rowid`,
  `create table stock (
    productId text primary key, qty integer not null, purchased integer not null, sources integer not null
  ) without rowid`,
  `create table costEvents (
    productId text not null,
    at integer not null,
    tabletId text not null,
    changeId text not null,
    line integer not null,
    event text not null,
    primary key (productId, at, tabletId, changeId, line)
  ) without rowid`,
  `create table productCosts (productId text primary key, unitCost integer not null) without rowid`,
];
