export const purchasing = [
  `create table purchases (
    id text primary key,
    storeId text not null,
    vendorId text,
    number text not null,
    day text not null,
    hasOrder integer not null,
    status text not null,
    closedShort integer not null,
    flagged integer not null,
    expectedOn text,
    total integer not null,
    orderedUnits integer not null,
    receivedUnits integer not null,
    searchText text not null
  )`,
  `create index purchasesByDay on purchases (storeId, day, id)`,
  `create index purchasesByStatus on purchases (storeId, status, day, id)`,
  `create index purchasesByVendor on purchases (storeId, vendorId, day, id)`,
  `create table awaitedLines (
    productId text not null,
    orderId text not null,
    lineId text not null,
    draft integer not null,
    units integer not null,
    primary key (productId, orderId, lineId)
  ) without rowid`,
  `create table deliveredLines (
    productId text not null,
    at integer not null,
    deliveryId text not null,
    line integer not null,
    purchaseId text not null,
    vendorId text not null,
    day text not null,
    units integer not null,
    packSize integer not null,
    packCost integer not null,
    rateId text,
    primary key (productId, at, deliveryId, line)
  ) without rowid`,
  `create table vendorLedger (
    vendorId text not null,
    day text not null,
    at integer not null,
    id text not null,
    part integer not null,
    purchaseId text not null,
    storeId text,
    type text not null,
    reference text not null,
    invoiceNumber text not null,
    amount integer not null,
    state text not null,
    primary key (vendorId, day, at, id, part)
  ) without rowid`,
  `create table vendorBalances (
    vendorId text primary key, balance integer not null, sources integer not null
  ) without rowid`,
  `create table purchaseTax (
    storeId text not null,
    day text not null,
    rate text not null,
    parts integer not null,
    figure integer not null,
    amount integer not null,
    sources integer not null,
    primary key (storeId, day, rate, parts, figure)
  ) without rowid`,
];
