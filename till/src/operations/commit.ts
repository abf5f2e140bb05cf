import { authorize } from '@point-sale/core/access/authorize';
import { memberAfter, type Member } from '@point-sale/core/access/permissions';
import type { User } from '@point-sale/core/access/schemas';
import { byId } from '@point-sale/core/collections';
import { addToSubjects, earlierThan } from '@point-sale/core/log/by-subject';
import type { LoggedChange } from '@point-sale/core/log/changes';
import { checkChange } from '@point-sale/core/log/check-change';
import { placeAfter } from '@point-sale/core/log/edits';
import { subjectsOf } from '@point-sale/core/log/kinds';
import { requireSendable } from '@point-sale/core/sync/size';
import type { Database } from '../database/tables';
import { applyChanges, mergeEach, readLogged } from '../log/changes';
import type { Till } from '../till';

/** Stamps and checks changes as the server will, applies them and leaves them in the outbox. */
export async function commitChanges(
  db: Database,
  till: Till,
  users: readonly User[],
  made: readonly LoggedChange[],
): Promise<void> {
  if (made.length === 0) return;
  const { accountId, businessId, currency } = till.session;
  const held = await readLogged(db, made.flatMap(subjectsOf));
  const subjects = mergeEach(held);
  const members: Map<string, Member> = byId(users);

  const changes = made.map((unplaced) => {
    const earlier = earlierThan(unplaced, subjects);
    const change = placeAfter(unplaced, earlier);
    requireSendable(change);
    authorize(change, accountId, members);
    checkChange(change, { businessId, currency, currencyDigits: till.currencyDigits, earlier });
    addToSubjects(change, subjects);
    if (change.kind === 'user') members.set(change.data.id, memberAfter(change.data, members));
    return change;
  });
  await applyChanges(db, changes, 'pending', till, { held });
  await till.clock.save(db);
}
