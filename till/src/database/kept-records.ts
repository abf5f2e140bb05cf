import type { SqlConnection } from '../ports';

const READS_ONLY_RECORDS = /^select (?:"\w+",? )+from "records" where (?!.*select)/;
const MAY_CHANGE_RECORDS = /^rollback|^(?!select).*\brecords\b/is;

/**
 * Nearly every query starts by reading `records`, which seldom changes, so those answers are kept until it may have.
 * This stands under the connection's queue, where a kept answer is always the one that SQLite would give.
 */
export function keepingRecords({ query, close }: SqlConnection): SqlConnection {
  const kept = new Map<string, unknown[]>();
  return {
    close,
    async query(sql, parameters) {
      if (!READS_ONLY_RECORDS.test(sql)) {
        if (MAY_CHANGE_RECORDS.test(sql)) kept.clear();
        return query(sql, parameters);
      }
      const key = sql + JSON.stringify(parameters);
      const rows = kept.get(key) ?? (await query(sql, parameters));
      kept.set(key, rows);
      return rows;
    },
  };
}
