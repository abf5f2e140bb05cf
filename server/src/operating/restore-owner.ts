import { saveMember } from '../accounts/members';
import { editAsServer, serverEnvelope } from '../accounts/server-changes';
import type { Config } from '../config';
import { inScope } from '../database/engine';
import { openDatabase, withEngine } from '../database/open';
import { SetupError } from '../setup-error';
import { requireDatabase } from './backup';

/** Makes the user of an account an active owner, for a business that has none who can sign in. */
export async function restoreOwner(config: Config, email: string): Promise<void> {
  requireDatabase(config);
  await withEngine(openDatabase(config), async (engine) => {
    const account = await engine.db
      .selectFrom('accounts')
      .select(['businessId', 'userId'])
      .where('email', '=', email.trim().toLowerCase())
      .executeTakeFirst();
    if (!account) throw new SetupError(`No account has the e-mail address ${email}.`);

    const { businessId, userId } = account;
    const owner = { id: userId, role: 'owner' as const, storeIds: [], active: true };
    await inScope(engine, { businessId, accountId: null }, async (trx) => {
      await editAsServer(engine, trx, businessId, {
        ...serverEnvelope(userId, config.now()),
        kind: 'user',
        data: owner,
        edit: { creationId: null },
      });
      await saveMember(trx, businessId, owner);
    });
  });
}
