import type { SqlConnection } from '../ports';

const READS_ONLY_RECORDS = /^select (?!.*\b(?:select|join)\b).* from "records" /;
const MAY_CHANGE_RECORDS = /^rollback|^(?!select).*"records"/;

/**
 * Nearly every query first reads the store, the staff and the tax rates, which seldom change. Keeping those answers
 * until the table is written saves a scan two of its three statements.
 */
export function keepingRecords(sqlite: SqlConnection): SqlConnection {
  const kept = new Map<string, unknown[]>();
  return {
    close: () => sqlite.close(),
    async query(sql, parameters) {
      if (MAY_CHANGE_RECORDS.test(sql)) kept.clear();
      if (!READS_ONLY_RECORDS.test(sql)) return sqlite.query(sql, parameters);
      const key = JSON.stringify([sql, parameters]);
      const rows = kept.get(key) ?? (await sqlite.query(sql, parameters));
      kept.set(key, rows);
      return rows;
    },
  };
}
