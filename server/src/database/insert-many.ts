import { inBatches } from '@point-sale/core/collections';
import { CompiledQuery, type Insertable } from 'kysely';
import type { Database, Tables } from './tables';

const ROWS_PER_INSERT = 50;

/** The rows must list the same columns in the same order. Building a statement costs as much as running it, so batches share one. */
export async function insertMany<Table extends keyof Tables>(
  trx: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  let statement = { rows: 0, text: '' };
  for (const batch of inBatches(rows, ROWS_PER_INSERT)) {
    if (batch.length !== statement.rows)
      statement = {
        rows: batch.length,
        text: trx
          .insertInto(table)
          .values(batch as never)
          .compile().sql,
      };
    const values = ([] as unknown[]).concat(...batch.map(Object.values));
    await trx.executeQuery(CompiledQuery.raw(statement.text, values));
  }
}
