import type { Change } from '@point-sale/core/log/changes';
import { ledgerEntries, type LedgerEntry } from '@point-sale/core/purchasing/ledger';
import type { Projection, Rows } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    vendorLedger: LedgerEntry;
    vendorBalances: { vendorId: string; balance: number };
    /** Of standing documents: the deliveries that an invoice holds, and what a credit names. */
    ledgerNames: { id: string; namedId: string };
    /** What the credits that name them leave of the debts. `vendorId` is the account's, after any merge. */
    unsettledDebts: { id: string; vendorId: string; dueDay: string; stamp: number; unsettled: number };
    /** What all credits leave of those. */
    openBills: { id: string; vendorId: string; dueDay: string; open: number };
  }
}

export function accountRows(changes: readonly Change[], purchaseId: string): Rows {
  const isAtHome = (entry: LedgerEntry) =>
    changes.some(({ id, data }) => id === entry.id && 'purchaseId' in data && data.purchaseId === purchaseId);
  const entries = ledgerEntries(changes, purchaseId).map(({ names, ...entry }) => ({
    entry,
    names: isAtHome(entry) ? names : [],
  }));
  return {
    vendorLedger: entries.map(({ entry }) => entry),
    vendorBalances: entries.map(({ entry }) => ({ vendorId: entry.vendorId, balance: entry.amount })),
    ledgerNames: entries.flatMap(({ entry: { id }, names }) => names.map((namedId) => ({ id, namedId }))),
  };
}

export const accountTables: Projection['tables'] = {
  vendorLedger: {
    topic: 'purchasing',
    key: ['vendorId', 'day', 'stamp', 'id', 'part', 'purchaseId'],
    create: [
      `create table vendorLedger (
        vendorId text not null,
        day text not null,
        stamp integer not null,
        id text not null,
        part integer not null,
        purchaseId text not null,
        storeId text,
        type text not null,
        reference text not null,
        invoiceNumber text not null,
        dueDay text,
        amount integer not null,
        state text not null,
        primary key (vendorId, day, stamp, id, part, purchaseId)
      ) without rowid`,
      `create index vendorLedgerById on vendorLedger (id)`,
    ],
  },
  vendorBalances: {
    topic: 'purchasing',
    key: ['vendorId'],
    sums: ['balance'],
    create: [
      `create table vendorBalances (
        vendorId text primary key, balance integer not null, sources integer not null
      ) without rowid`,
    ],
  },
  ledgerNames: {
    topic: 'purchasing',
    key: ['id', 'namedId'],
    create: [
      `create table ledgerNames (id text not null, namedId text not null, primary key (id, namedId)) without rowid`,
      `create index ledgerNamesByNamed on ledgerNames (namedId)`,
    ],
  },
  unsettledDebts: {
    topic: 'purchasing',
    key: ['id'],
    create: [
      `create table unsettledDebts (
        id text primary key,
        vendorId text not null,
        dueDay text not null,
        stamp integer not null,
        unsettled integer not null
      ) without rowid`,
      `create index unsettledDebtsByDue on unsettledDebts (vendorId, dueDay, stamp, id)`,
    ],
  },
  openBills: {
    topic: 'purchasing',
    key: ['vendorId', 'id'],
    create: [
      `create table openBills (
        vendorId text not null, id text not null, dueDay text not null, open integer not null,
        primary key (vendorId, id)
      ) without rowid`,
    ],
  },
};
