export const reports = [
  `create table dayTakings (
    storeId text not null,
    day text not null,
    cashierId text not null,
    saleCount integer not null,
    voidCount integer not null,
    refundCount integer not null,
    lineCount integer not null,
    sold integer not null,
    refunded integer not null,
    discounts integer not null,
    tax integer not null,
    cost integer not null,
    rounding integer not null,
    cash integer not null,
    card integer not null,
    wallet integer not null,
    other integer not null,
    sources integer not null,
    primary key (storeId, day, cashierId)
  ) without rowid`,
  `create table dayTaxes (
    storeId text not null,
    day text not null,
    classKey text not null,
    source text not null,
    base integer not null,
    tax0 integer not null,
    tax1 integer not null,
    tax2 integer not null,
    tax3 integer not null,
    tax4 integer not null,
    sources integer not null,
    primary key (storeId, day, classKey, source)
  ) without rowid`,
  `create table productSales (
    storeId text not null,
    period text not null,
    productId text not null,
    sold integer not null,
    refunded integer not null,
    qty integer not null,
    sources integer not null,
    primary key (storeId, period, productId)
  ) without rowid`,
  `create index monthsBestSellers on productSales (storeId, period, sold) where length(period) = 7`,
  `create table refundDays (
    storeId text not null, day text not null, at integer not null, id text not null,
    primary key (storeId, day, at, id)
  ) without rowid`,
  `create table expenses (
    id text primary key,
    storeId text not null,
    day text not null,
    category text not null,
    amount integer not null,
    tax integer not null,
    data text not null
  )`,
  `create index expensesByDay on expenses (storeId, day, id)`,
];
