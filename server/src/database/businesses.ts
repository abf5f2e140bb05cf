import type { Database } from './tables';

export const hasAnyBusiness = async (db: Database) =>
  !!(await db.selectFrom('businesses').select('id').limit(1).executeTakeFirst());
