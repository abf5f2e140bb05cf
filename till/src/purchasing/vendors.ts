import { foldText } from '@point-sale/core/catalog/search';
import { groupBy } from '@point-sale/core/collections';
import { parseOrRefuse } from '@point-sale/core/fields';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { ageBills, overdueOf, type Ageing } from '@point-sale/core/purchasing/ageing';
import { vendor as vendorSchema, weeklyOrders, type Vendor } from '@point-sale/core/purchasing/schemas';
import type { VendorBook } from '@point-sale/core/purchasing/vendor-book';
import { Refusal } from '@point-sale/core/refusal';
import type { Day } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { recordEntry } from './entries';
import { readVendorBook, readVendors, requireVendor } from './purchases';
import { readVendorTax, taxOfNewVendor } from './vendor-tax';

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
  ...weeklyOrders,
  taxNumber: '',
  mergedIntoId: null,
  archived: false,
};

/** Creates a vendor, or changes the given fields of the one with `id`. */
export const saveVendor = (operator: Operator, { opening, ...edit }: VendorInput) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const { vendors, vendorOf } = await readVendorBook(writer.db);
    const stored = vendorOf(edit.id ?? null);
    const id = stored?.id ?? edit.id ?? writer.newId();
    const start = stored ?? { ...blankVendor, tax: taxOfNewVendor(writer.business) };
    const vendor = parseOrRefuse(vendorSchema, { ...start, ...edit, id });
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

/** Makes a vendor that was added twice one. The one that stays takes any detail that only the other has. */
export const mergeVendors = (operator: Operator, { id, intoId }: { id: string; intoId: string }) =>
  write(operator, async ({ db, edit, require }) => {
    require('purchase');
    const [duplicate, kept] = [await requireVendor(db, id), await requireVendor(db, intoId)];
    if (duplicate.id === kept.id) return;
    const details = ['contactName', 'phone', 'email', 'notes', 'taxNumber', 'termsDays', 'leadDays'] as const;
    const filled = Object.fromEntries(details.map((detail) => [detail, kept[detail] || duplicate[detail]]));
    edit('vendor', kept, { ...filled, archived: kept.archived && duplicate.archived });
    edit('vendor', duplicate, { mergedIntoId: kept.id });
  });

const byName = (a: Vendor, b: Vendor) => a.name.localeCompare(b.name);

async function withAccounts(
  db: Database,
  { accountOf, idsOf }: VendorBook,
  vendors: readonly Vendor[],
  today: Day,
) {
  const ids = anyOf(vendors.flatMap(({ id }) => idsOf(id)));
  const balances = await db.selectFrom('vendorBalances').selectAll().where('vendorId', 'in', ids).execute();
  const bills = await db.selectFrom('openBills').selectAll().where('vendorId', 'in', ids).execute();
  const balancesOf = groupBy(balances, ({ vendorId }) => accountOf(vendorId));
  const billsOf = groupBy(bills, ({ vendorId }) => vendorId);
  return vendors.map((vendor): VendorAccount => {
    const balance = sumBy(balancesOf.get(vendor.id) ?? [], (row) => row.balance);
    const ageing = ageBills(billsOf.get(vendor.id) ?? [], today);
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
  const book = await readVendorBook(db);
  const vendors = await withAccounts(db, book, book.vendors.sort(byName), day);
  return {
    vendors,
    owed: sumBy(vendors, ({ balance }) => Math.max(balance, 0)),
    overdue: sumBy(vendors, ({ overdue }) => overdue),
  };
}
listVendors.reads = topics('purchasing');

/** With the `tax` that its lines start with. For a merged vendor, it is the one that it was merged into. */
export async function readVendor(operator: Operator, vendorId: string): Promise<VendorAccount | null> {
  const context = { ...(await requirePermission(operator, 'purchase')), db: operator.till.db };
  const book = await readVendorBook(context.db);
  const vendor = book.vendorOf(vendorId);
  const [account] = await withAccounts(context.db, book, vendor ? [vendor] : [], context.day);
  return account ? { ...account, tax: account.tax ?? (await readVendorTax(context, vendorId)) } : null;
}
readVendor.reads = topics('purchasing');
