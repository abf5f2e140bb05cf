import { groupBy } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import type { LedgerEntry } from '@point-sale/core/purchasing/ledger';
import type { Vendor } from '@point-sale/core/purchasing/schemas';
import { settleNamed, type AccountEntry } from '@point-sale/core/purchasing/settlement';
import type { VendorBook } from '@point-sale/core/purchasing/vendor-book';
import { addDays } from '@point-sale/core/time/days';
import { sql, type Expression } from 'kysely';
import { anyOf, insertRows } from '../database/bulk';
import type { Database, DerivedTables } from '../database/tables';
import { touched, type ChangedRows } from '../log/projection';
import { readVendorBook } from './purchases';

// Settling a whole account again at each write would cost more with every year. So step 1 is redone only for the
// documents that names tie to a change. Step 2 needs no credits at all: what it leaves open is the debts that are
// due last, up to the balance.

const FIRST_READ = 50;

/** Standing documents, each once, with its due day and what it names. */
export async function readAccountEntries(
  db: Database,
  book: VendorBook,
  column: 'id' | 'vendorId',
  values: Expression<string>,
) {
  const rows = await db
    .selectFrom('vendorLedger')
    .selectAll()
    .select(
      sql<string>`(select json_group_array(namedId) from ledgerNames where id = vendorLedger.id)`.as('names'),
    )
    .where(column, 'in', values)
    .where('state', '=', 'standing')
    .execute();
  return [...groupBy(rows, ({ id }) => id).values()].map((parts) => {
    const row = parts.reduce((first, other) => (other.part < first.part ? other : first));
    return {
      ...(row as LedgerEntry),
      vendorId: book.accountOf(row.vendorId),
      amount: sumBy(parts, ({ amount }) => amount),
      dueDay: row.dueDay ?? addDays(row.day, book.vendorOf(row.vendorId)?.termsDays ?? 0),
      holdsDeliveries: row.dueDay !== null,
      names: JSON.parse(row.names) as string[],
    };
  });
}
export type AccountRow = Awaited<ReturnType<typeof readAccountEntries>>[number];

/** These ids, and every one that can be reached from them through what documents name. */
const withAllTied = (ids: Iterable<string>) => sql<string>`(
  with recursive tied(id) as (
    select * from ${anyOf(ids)}
    union select ledgerNames.namedId from tied join ledgerNames on ledgerNames.id = tied.id
    union select ledgerNames.id from tied join ledgerNames on ledgerNames.namedId = tied.id
  ) select id from tied)`;

/** What the payments that name its deliveries will leave of an invoice that is about to replace them. */
export async function readUnpaid(db: Database, invoice: AccountEntry): Promise<number> {
  const tied = await readAccountEntries(db, await readVendorBook(db), 'id', withAllTied(invoice.names));
  const others = tied.filter(({ id, type, amount }) =>
    amount > 0 ? !invoice.names.includes(id) : type === 'payment',
  );
  return settleNamed([...others, invoice]).debts.find(({ entry }) => entry === invoice)?.left ?? 0;
}

async function settleByNames(
  db: Database,
  book: VendorBook,
  column: 'id' | 'vendorId',
  values: Expression<string>,
) {
  const accounts = groupBy(await readAccountEntries(db, book, column, values), ({ vendorId }) => vendorId);
  const unsettled = [...accounts.values()]
    .flatMap((entries) => settleNamed(entries).debts)
    .filter(({ left }) => left > 0)
    .map(({ entry: { id, vendorId, dueDay, stamp }, left }) => ({
      id,
      vendorId,
      dueDay,
      stamp,
      unsettled: left,
    }));
  await db.deleteFrom('unsettledDebts').where(column, 'in', values).execute();
  await insertRows(db, 'unsettledDebts', unsettled);
}

async function findOpen(
  db: Database,
  vendorId: string,
  balance: number,
  limit = FIRST_READ,
): Promise<DerivedTables['openBills'][]> {
  if (balance <= 0) return [];
  const dueLastFirst = await db
    .selectFrom('unsettledDebts')
    .select(['id', 'dueDay', 'unsettled'])
    .where('vendorId', '=', vendorId)
    .orderBy(sql`dueDay desc, stamp desc, id desc`)
    .limit(limit)
    .execute();
  let owed = balance;
  const bills = dueLastFirst.flatMap(({ id, dueDay, unsettled }) => {
    const open = Math.min(unsettled, owed);
    owed -= open;
    return open > 0 ? { id, vendorId, dueDay, open } : [];
  });
  return owed > 0 && dueLastFirst.length === limit ? findOpen(db, vendorId, balance, 4 * limit) : bills;
}

/** The vendors whose terms or account changed, so that any of their debts may have moved. */
function vendorsRearranged({ removed, added }: ChangedRows): string[] {
  const [before = [], after = []] = [removed, added].map(({ records = [] }) =>
    records.filter(({ kind }) => kind === 'vendor').map(({ data }) => JSON.parse(data) as Vendor),
  );
  const isIn = (others: Vendor[], { id, termsDays, mergedIntoId }: Vendor) =>
    others.some(
      (other) => other.id === id && other.termsDays === termsDays && other.mergedIntoId === mergedIntoId,
    );
  return [...before, ...after]
    .filter((vendor) => !isIn(before, vendor) || !isIn(after, vendor))
    .flatMap(({ id, mergedIntoId }) => [id, mergedIntoId ?? id]);
}

export async function refreshOpenBills(db: Database, changed: ChangedRows): Promise<void> {
  const [entries, names] = [touched(changed, 'vendorLedger'), touched(changed, 'ledgerNames')];
  const rearranged = vendorsRearranged(changed);
  if (entries.length + rearranged.length === 0) return;
  const book = await readVendorBook(db);
  if (rearranged.length > 0) await settleByNames(db, book, 'vendorId', anyOf(rearranged.flatMap(book.idsOf)));
  const ids = new Set([...entries.map(({ id }) => id), ...names.flatMap(({ id, namedId }) => [id, namedId])]);
  await settleByNames(db, book, 'id', withAllTied(ids));

  const vendorIds = anyOf(
    new Set([...entries.map(({ vendorId }) => vendorId), ...rearranged].flatMap(book.idsOf)),
  );
  const balances = await db
    .selectFrom('vendorBalances')
    .selectAll()
    .where('vendorId', 'in', vendorIds)
    .execute();
  const bills: DerivedTables['openBills'][][] = [];
  for (const [vendorId, rows] of groupBy(balances, ({ vendorId }) => book.accountOf(vendorId)))
    bills.push(
      await findOpen(
        db,
        vendorId,
        sumBy(rows, ({ balance }) => balance),
      ),
    );
  await db.deleteFrom('openBills').where('vendorId', 'in', vendorIds).execute();
  await insertRows(db, 'openBills', bills.flat());
}
