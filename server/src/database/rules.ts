import { createHash } from 'node:crypto';
import { permissions, roles, type Permission } from '@point-sale/core/access/permissions';
import type { ChangeKind } from '@point-sale/core/log/changes';
import { businessWideKinds, changeKinds, kinds, ownersOnlyKinds } from '@point-sale/core/log/kinds';
import { sql } from 'kysely';
import type { Database } from './tables';

/** The few expressions that each engine spells its own way. */
export interface SqlDialect {
  /** The transaction's scope; null when unset. */
  business: string;
  account: string;
  /** A table with the column `value`, from the text of a JSON array. */
  elements: (array: string) => string;
  /** One field of the data in a change's body, as text. */
  dataField: (body: string, field: string) => string;
}

/** Not `in`: inside a trigger, SQLite would sort the list into a table again for each row. */
const isOneOf = (column: string, values: readonly string[]) =>
  `case ${column} ${values.map((value) => `when '${value}' then true`).join(' ')} else false end`;

/** Nearly every row is a sale, so that is asked first. */
const isKindOf = (column: string, wanted: readonly ChangeKind[]) =>
  `case ${column} when 'sale' then ${wanted.includes('sale')} else ${isOneOf(column, wanted)} end`;

const holds = (member: string, permission: Permission) =>
  `${member}.active = 1 and ${isOneOf(`${member}.role`, permissions[permission])}`;

/** Core's permission table, as a condition on a member and a kind of change. */
const roleAllows = (member: string, kind: string) =>
  roles
    .map((role) => {
      const allowed = changeKinds.filter((kind) =>
        permissions[kinds[kind].permission].some((r) => r === role),
      );
      return `(${member}.role = '${role}' and ${isKindOf(kind, allowed)})`;
    })
    .join(' or ');

/** The database's own rules, as SQL conditions on a row. They repeat the server's checks, should those fail. */
function ruleConditions({ business, account, elements, dataField }: SqlDialect) {
  const storesOf = (array: string) => `(select store.value from ${elements(array)} as store)`;
  const worksIn = (member: string, storeId: string) =>
    `exists (select 1 from ${elements(`${member}.store_ids`)} as store where store.value = ${storeId})`;
  const someMember = (alias: string, condition: string) =>
    `exists (select 1 from members ${alias} where ${alias}.business_id = ${business} and ${condition})`;
  const accountIs = (condition: string) => someMember('a', `a.id = ${account} and ${condition}`);
  const accountStores = `(select store.value from members a, ${elements('a.store_ids')} as store
    where a.business_id = ${business} and a.id = ${account})`;

  const manages = (role: string, storeIds: string) => `(${holds('m', 'manageUsers')} and (m.role = 'owner'
    or (${role} <> 'owner' and not exists (select 1 from ${elements(storeIds)} as theirs
      where theirs.value not in ${storesOf('m.store_ids')}))))`;
  const managesTarget = manages('t.role', 't.store_ids');
  // An edit that carries no role or stores grants nothing, so it needs only the right to manage its user.
  const mayGrant = (row: string) =>
    manages(`coalesce(${dataField(`${row}.body`, 'role')}, 'cashier')`, dataField(`${row}.body`, 'storeIds'));

  const mayMake = (row: string, userId: string, standing = 'm.active = 1') =>
    someMember(
      'm',
      `m.id = ${userId} and ${standing} and (${roleAllows('m', `${row}.kind`)})
      and (${row}.store_id is null or m.role = 'owner' or ${worksIn('m', `${row}.store_id`)})
      and case ${row}.kind
        when 'business' then ${dataField(`${row}.body`, 'id')} = ${business}
        when 'user' then ${mayGrant(row)}
          and not ${someMember('t', `t.id = ${dataField(`${row}.body`, 'id')} and not ${managesTarget}`)}
        when 'userPin' then
          ${someMember('t', `t.id = ${dataField(`${row}.body`, 'id')} and (t.id = m.id or ${managesTarget})`)}
        else true end`,
    );

  const inScope = (row: string, ofAccount = 'true') => `${row}.business_id = ${business}
    and (${account} is null or (${accountIs(holds('a', 'approve'))} and ${ofAccount}))`;

  const colleaguesPins = `(select 'userPin:' || t.id from members t where t.business_id = ${business}
    and (t.role = 'owner' or exists (select 1 from ${elements('t.store_ids')} as theirs
      where theirs.value in ${accountStores})))`;

  return {
    readChange: (row: string) =>
      inScope(
        row,
        `case
          when ${accountIs(`a.role = 'owner'`)} then ${row}.kind <> 'ledgerDigest'
          when ${isKindOf(`${row}.kind`, ownersOnlyKinds)} then false
          when ${row}.kind = 'ledgerDigest' then ${row}.store_id not in ${accountStores}
          when ${row}.kind = 'userPin' then ${row}.subject in ${colleaguesPins}
          else ${row}.store_id is null or ${row}.store_id in ${accountStores} end`,
      ),
    addChange: (row: string) =>
      inScope(
        row,
        `(${row}.store_id is null) = (${isKindOf(`${row}.kind`, businessWideKinds)})
        and ${mayMake(row, account)}
        and (${mayMake(row, `${row}.actor_id`)} or ${mayMake(row, `${row}.approver_id`, holds('m', 'approve'))})`,
      ),
    usePhoto: (row: string) => inScope(row),
  };
}

/** Each guarded table, with the conditions to read a row and to add one. No row is ever changed or removed. */
export function guardedTables(dialect: SqlDialect) {
  const { readChange, addChange, usePhoto } = ruleConditions(dialect);
  return [
    { table: 'changes', read: readChange, add: addChange },
    { table: 'photos', read: usePhoto, add: usePhoto },
  ].map((guard) => ({
    ...guard,
    view: [
      `drop view if exists visible_${guard.table}`,
      `create view visible_${guard.table} as select * from ${guard.table} where ${guard.read(guard.table)}`,
    ],
  }));
}

/** Runs at every start, so that the rules follow the permission table without a migration. */
export async function installRules(trx: Database, statements: string[]): Promise<void> {
  const value = createHash('sha256').update(statements.join()).digest('hex');
  const changed = await trx
    .insertInto('serverSettings')
    .values({ key: 'rules', value })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ value }).where('serverSettings.value', '!=', value),
    )
    .returning('key')
    .executeTakeFirst();
  if (changed) for (const statement of statements) await sql.raw(statement).execute(trx);
}
