/** From this format on, each projection creates its own tables. */
const derivedTables = [
  'records',
  'products',
  'productTerms',
  'stockMovements',
  'stock',
  'costEvents',
  'productCosts',
  'sales',
  'purchases',
  'awaitedLines',
  'deliveredLines',
  'vendorLedger',
  'vendorBalances',
  'purchaseTax',
  'dayTakings',
  'dayTaxes',
  'productSales',
  'refundDays',
  'expenses',
  'photoUses',
];

export const fieldEdits = [
  ...derivedTables.map((table) => `drop table ${table}`),
  `alter table changes add column superseded integer not null default 0`,
  `drop index changesBySubject`,
  `create index changesBySubject on changes (subject, superseded)`,
  `update localValues set key = 'pullProgress' where key = 'bookmark'`,
  `update localValues set key = 'deliveryDraft' || substr(key, 6) where key like 'tally:%'`,
  `delete from localValues where key = 'latePushes'`,
];
