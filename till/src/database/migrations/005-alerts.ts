export const alerts = [
  `create table stockAlerts (
    productId text primary key,
    storeId text not null,
    sortName text not null,
    reorderLevel integer,
    severity integer not null,
    told integer,
    crossedAt integer
  ) without rowid`,
  `create index alertsBySeverity on stockAlerts (storeId, severity desc, sortName)`,
  `create index untoldAlerts on stockAlerts (storeId, told, severity) where told is not severity`,
  `create table photoUses (
    hash text primary key, uses integer not null, sources integer not null
  ) without rowid`,
  `create table heldPhotos (hash text primary key, state text not null) without rowid`,
  `create index photosByState on heldPhotos (state)`,
];
