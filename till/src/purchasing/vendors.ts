import { foldText } from '@point-sale/core/catalog/search';
import { groupBy } from '@point-sale/core/collections';
import { parseOrRefuse } from '@point-sale/core/fields';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { ageBalance, ageingHorizon, overdueOf, type Ageing } from '@point-sale/core/purchasing/ageing';
import { vendor as vendorSchema, type Vendor } from '@point-sale/core/purchasing/schemas';
import { Refusal } from '@point-sale/core/refusal';
import type { Day } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { readRecord } from '../log/records';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { recordEntry } from './entries';
import { readVendors } from './purchases';

export interface VendorInput extends Partial<Vendor> {
  /** For a new vendor: what the shop already owes, or is owed if negative, and since when. */
  opening?: { amount: number; day?: Day };
}

export interface VendorAccount extends Vendor {
  /** Across all stores. Negative is credit. */
  balance: number;
  ageing: Ageing;
  overdue: number;
}

export const blankVendor = {
  contactName: '',
  phone: '',
  email: '',
  notes: '',
  termsDays: 0,
  archived: false,
};

/** Creates a vendor, or changes the given fields of the one with `id`. */
export const saveVendor = (operator: Operator, { opening, ...edit }: VendorInput) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const id = edit.id ?? writer.newId();
    const vendors = await readVendors(writer.db);
    const stored = vendors.find((vendor) => vendor.id === id);
    const vendor = parseOrRefuse(vendorSchema, { ...(stored ?? blankVendor), ...edit, id });
    const namesake = (other: Vendor) => !other.archived && foldText(other.name) === foldText(vendor.name);
    if (!vendor.archived && !(stored && namesake(stored)) && vendors.some(namesake)) {
      throw new Refusal('nameTaken', 'There is already a vendor with that name.').at('name');
    }
    if (stored) writer.edit('vendor', stored, vendor);
    else writer.record('vendor', vendor);
    if (opening?.amount && !stored) {
      await recordEntry(writer, { id: writer.newId(), vendorId: id, type: 'opening', ...opening });
    }
    return id;
  });

const byName = (a: Vendor, b: Vendor) => a.name.localeCompare(b.name);

async function withAccounts(db: Database, vendors: readonly Vendor[], today: Day): Promise<VendorAccount[]> {
  const ids = anyOf(vendors.map(({ id }) => id));
  const balances = await db.selectFrom('vendorBalances').selectAll().where('vendorId', 'in', ids).execute();
  const debts = await db
    .selectFrom('vendorLedger')
    .select(({ fn }) => ['vendorId', 'day', fn.sum<number>('amount').as('amount')])
    .where('state', '=', 'standing')
    .where('amount', '>', 0)
    .where('day', '>=', ageingHorizon(today, Math.max(0, ...vendors.map(({ termsDays }) => termsDays))))
    .where('vendorId', 'in', ids)
    .groupBy(['vendorId', 'day'])
    .execute();
  const balanceOf = new Map(balances.map(({ vendorId, balance }) => [vendorId, balance]));
  const debtsOf = groupBy(debts, ({ vendorId }) => vendorId);
  return vendors.map((vendor) => {
    const balance = balanceOf.get(vendor.id) ?? 0;
    const ageing = ageBalance(balance, debtsOf.get(vendor.id) ?? [], vendor.termsDays, today);
    return { ...vendor, balance, ageing, overdue: overdueOf(ageing) };
  });
}

/** By name, archived ones too, and without their accounts: for choosing one. */
export async function listVendorChoices(operator: Operator): Promise<Vendor[]> {
  await requirePermission(operator, 'purchase');
  return (await readVendors(operator.till.db)).sort(byName);
}
listVendorChoices.reads = topics();

/** By name, archived ones too. One vendor's credit does not lower what is `owed` to the others. */
export async function listVendors(operator: Operator) {
  const { day } = await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const vendors = await withAccounts(db, (await readVendors(db)).sort(byName), day);
  return {
    vendors,
    owed: sumBy(vendors, ({ balance }) => Math.max(balance, 0)),
    overdue: sumBy(vendors, ({ overdue }) => overdue),
  };
}
listVendors.reads = topics('purchasing');

export async function readVendor(operator: Operator, vendorId: string): Promise<VendorAccount | null> {
  const { day } = await requirePermission(operator, 'purchase');
  const vendor = await readRecord(operator.till.db, 'vendor', vendorId);
  return (await withAccounts(operator.till.db, vendor ? [vendor] : [], day))[0] ?? null;
}
readVendor.reads = topics('purchasing');
