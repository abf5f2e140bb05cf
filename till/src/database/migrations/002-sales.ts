export const sales = [
  `create table sales (
    storeId text not null,
    day text not null,
    at integer not null,
    id text not null,
    number text not null,
    cashierId text not null,
    status text not null,
    methods text not null,
    total integer not null,
    primary key (storeId, day, at, id)
  ) without rowid`,
];
