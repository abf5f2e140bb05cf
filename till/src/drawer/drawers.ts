import { notAllowed } from '@point-sale/core/access/authorize';
import { byId } from '@point-sale/core/collections';
import { cashOnCarts } from '@point-sale/core/drawer/cash';
import { drawerSubject } from '@point-sale/core/drawer/kinds';
import { ofKind, type Change } from '@point-sale/core/log/changes';
import { readSubject, readSubjects } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator, type Workplace } from '../operations/operator';
import { loadCarts } from '../sales/open-cart';
import { movedThrough } from './contents';

// No query says what an open drawer should hold: it is counted first.

const nameOf = ({ users }: Workplace, userId = '') =>
  users.find(({ id }) => id === userId)?.displayName ?? '';

function viewDrawer({ till, storeId }: Operator, workplace: Workplace, changes: readonly Change[] = []) {
  const [opening] = ofKind(changes, 'drawerOpening');
  const [closing] = ofKind(changes, 'drawerClosing');
  if (opening?.storeId !== storeId) return null;
  const madeBy = ({ at, actorId }: Change) => ({ at, by: nameOf(workplace, actorId) });
  const isHere = opening.data.tabletId === till.session.tabletId;
  return {
    id: opening.id,
    isHere,
    /** A cashier sees the drawer that is open here, and those that they counted. */
    isVisible: workplace.can('viewAllSales') || (closing ? closing.actorId === workplace.user.id : isHere),
    opening: { ...opening.data, ...madeBy(opening) },
    closing: closing
      ? { ...closing.data, ...madeBy(closing), difference: closing.data.counted - closing.data.expected }
      : null,
  };
}

export type ListedDrawer = NonNullable<ReturnType<typeof viewDrawer>>;

/** The store's latest drawers, newest first. A cashier gets those that they counted. */
export async function listDrawers(operator: Operator, limit = 10): Promise<ListedDrawer[]> {
  const { db } = operator.till;
  const workplace = await requirePermission(operator, 'sell');
  const rows = await db
    .selectFrom('drawers')
    .select('id')
    .where('storeId', '=', operator.storeId)
    .$if(!workplace.can('viewAllSales'), (query) => query.where('closedBy', '=', operator.userId))
    .orderBy('at', 'desc')
    .limit(limit)
    .execute();
  const subjects = rows.map(({ id }) => drawerSubject(id));
  const changes = await readSubjects(db, subjects);
  return subjects.flatMap((subject) => viewDrawer(operator, workplace, changes.get(subject)) ?? []);
}
listDrawers.reads = topics('drawer');

export type Drawer = NonNullable<Awaited<ReturnType<typeof readDrawer>>>;

/** With its cash in and out: as that stands while it is open, and as it stood once it is closed. */
export async function readDrawer(operator: Operator, drawerId: string) {
  const workplace = await requirePermission(operator, 'sell');
  const drawer = viewDrawer(
    operator,
    workplace,
    await readSubject(operator.till.db, drawerSubject(drawerId)),
  );
  if (!drawer) return null;
  if (!drawer.isVisible) throw notAllowed();
  const moved = await movedThrough(operator, drawerId);
  const details = byId(moved);
  const movements = (drawer.closing?.movements ?? moved)
    .filter(({ amount }) => amount !== 0)
    .map(({ id, amount }) => {
      const { at = drawer.opening.at, reason = '', sourceKind = null, userId } = details.get(id) ?? {};
      return { id, amount, at, reason, sourceKind, by: nameOf(workplace, userId) };
    });
  return { ...drawer, movements };
}
readDrawer.reads = topics('drawer', 'expenses', 'purchasing');

/** What this tablet's drawer was last opened with, since most shops start each day alike. */
export async function readLastFloat({ till, storeId }: Operator): Promise<number | null> {
  const last = await till.db
    .selectFrom('drawers')
    .select('float')
    .where((row) => row.and({ storeId, tabletId: till.session.tabletId }))
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.float ?? null;
}
readLastFloat.reads = topics('drawer');

export const readCashOnCarts = async (operator: Operator) => cashOnCarts(await loadCarts(operator));
readCashOnCarts.reads = topics();
