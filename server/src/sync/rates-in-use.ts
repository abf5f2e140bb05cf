import { byId } from '@point-sale/core/collections';
import { ofKind, type Change } from '@point-sale/core/sync/changes';
import {
  chosenRateId,
  isRateInUse,
  kindsThatChooseRates,
  lacksReplacement,
  needsReplacement,
} from '@point-sale/core/tax/archiving';
import type { Database } from '../database/tables';

export const archivesWithoutReplacement = (change: Change) =>
  change.kind === 'taxRate' && lacksReplacement(change.data);

/** Every version of every rate, and of all that can name one. Only a push that archives a rate needs them. */
export async function readRateChoices(trx: Database, businessId: string): Promise<Change[]> {
  const rows = await trx
    .selectFrom('visibleChanges')
    .select('body')
    .where('businessId', '=', businessId)
    .where('kind', 'in', ['taxRate', ...kindsThatChooseRates])
    .execute();
  return rows.map(({ body }) => JSON.parse(body) as Change);
}

/** `latest` holds the winning version of each definition. */
export function requireUnused(change: Change, latest: Change[]): void {
  const rates = byId(ofKind(latest, 'taxRate').map(({ data }) => data));
  if (change.kind === 'taxRate' && isRateInUse(rates, change.data.id, latest.map(chosenRateId)))
    throw needsReplacement();
}
