import type { Member } from '@point-sale/core/access/permissions';
import { inBatches } from '@point-sale/core/collections';
import { Refusal } from '@point-sale/core/refusal';
import type { Change } from '@point-sale/core/sync/changes';
import { receivedStoreIds } from '../accounts/members';
import type { Database } from '../database/tables';

const SUBJECTS_PER_QUERY = 1000;

const productSubjectsOf = ({ data }: Change) =>
  [data, ...('lines' in data ? data.lines : [])].flatMap((part) =>
    'productId' in part ? `product:${part.productId}` : [],
  );

/**
 * Tablets keep stock and cost by product alone. The function that this returns refuses a change
 * that names a product of a store outside the account's.
 */
export async function guardForeignProducts(
  trx: Database,
  businessId: string,
  account: Member | undefined,
  changes: Change[],
) {
  const storeIds = account && receivedStoreIds(account);
  if (!storeIds) return () => {};
  const subjects = [...new Set(changes.flatMap(productSubjectsOf))];
  const foreign = new Set<string>();
  for (const batch of inBatches(subjects, SUBJECTS_PER_QUERY)) {
    const rows = await trx
      .selectFrom('visibleChanges')
      .select('subject')
      .where('businessId', '=', businessId)
      .where('subject', 'in', batch)
      .where('storeId', 'not in', storeIds)
      .execute();
    for (const { subject } of rows) foreign.add(subject);
  }
  return (change: Change) => {
    if (productSubjectsOf(change).some((subject) => foreign.has(subject)))
      throw new Refusal('forbidden', 'That product belongs to another store.');
  };
}
