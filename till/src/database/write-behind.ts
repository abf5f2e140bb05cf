import type { SqlConnection } from '../ports';

const WRITES_ONLY = /^\s*(insert|replace|update|delete)\b(?!.*\breturning\b)/is;

/**
 * Inside a transaction, the caller prepares its next statement while SQLite carries out the last write. A statement
 * is still sent only once the one before it has succeeded. After a failure all but the rollback fail with it, the
 * commit too.
 */
export function writingBehind({ query, close }: SqlConnection): SqlConnection {
  /** Null outside a transaction. */
  let lastWrite: Promise<unknown> | null = null;

  return {
    close,
    async query(sql, parameters) {
      if (sql === 'rollback') {
        await lastWrite?.catch(() => {});
        lastWrite = null;
      }
      if (lastWrite) await lastWrite;
      if (sql === 'commit') lastWrite = null;

      const answer = query(sql, parameters);
      if (lastWrite ? !WRITES_ONLY.test(sql) : sql !== 'begin immediate') return answer;
      lastWrite = answer;
      // The next statement reports it.
      answer.catch(() => {});
      return [];
    },
  };
}
