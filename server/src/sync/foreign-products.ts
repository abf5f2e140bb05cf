import type { Member } from '@point-sale/core/access/permissions';
import { inBatches } from '@point-sale/core/collections';
import type { LoggedChange } from '@point-sale/core/log/changes';
import { foreignProduct } from '@point-sale/core/log/check-kit';
import { productIdsOf } from '@point-sale/core/log/kinds';
import { ownSubject } from '@point-sale/core/log/subjects';
import { receivedStoreIds } from '../accounts/members';
import type { Database } from '../database/tables';
import { VALUES_PER_QUERY } from './log';

const productSubjectsOf = (change: LoggedChange) =>
  productIdsOf(change).map((id) => ownSubject('product', id));

/**
 * Tablets keep stock and cost by product alone. The function that this returns refuses a change
 * that names a product of a store outside the account's.
 */
export async function guardForeignProducts(
  trx: Database,
  businessId: string,
  account: Member | undefined,
  changes: LoggedChange[],
) {
  const storeIds = account && receivedStoreIds(account);
  if (!storeIds) return () => {};
  const subjects = [...new Set(changes.flatMap(productSubjectsOf))];
  const foreign = new Set<string | null>();
  for (const batch of inBatches(subjects, VALUES_PER_QUERY)) {
    const rows = await trx
      .selectFrom('visibleChanges')
      .select('subject')
      .where('businessId', '=', businessId)
      .where('subject', 'in', batch)
      .where('storeId', 'not in', storeIds)
      .execute();
    for (const { subject } of rows) foreign.add(subject);
  }
  return (change: LoggedChange) => {
    if (productSubjectsOf(change).some((subject) => foreign.has(subject))) throw foreignProduct();
  };
}
