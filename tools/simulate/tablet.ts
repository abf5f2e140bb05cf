import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { LoginRequest } from '@point-sale/core/access/api';
import { Refusal } from '@point-sale/core/refusal';
import { logIn } from '@point-sale/till/access/session';
import { StorageFull } from '@point-sale/till/database/faults';
import { countRepairs, databaseName } from '@point-sale/till/database/files';
import { adoptSession, resumeSession } from '@point-sale/till/open-till';
import type { Operator } from '@point-sale/till/operations/operator';
import type { Device } from '@point-sale/till/ports';
import { syncOnce } from '@point-sale/till/sync/engine';
import { Outage, ServerRefusal } from '@point-sale/till/sync/http';
import { changesIn } from '@point-sale/till/sync/outbox';
import type { Session, Till } from '@point-sale/till/till';
import { nodeDevice } from '../harness/node-device';
import type { OpenForm } from './editing';
import { faultyLink, type Link } from './network';
import { powerSupply } from './power';
import { seededRandom } from './random';
import type { World } from './world';

const isSignedOut = (error: unknown) =>
  error instanceof Outage
    ? error.fault === 'unknownTablet'
    : error instanceof ServerRefusal && error.status === 401;
const isPassing = (error: unknown) =>
  error instanceof Outage ||
  error instanceof StorageFull ||
  (error instanceof ServerRefusal && error.status === 426);

/** A real till on a database file, with a clock, a power supply and a link that all go wrong. */
export class Tablet {
  till!: Till;
  account!: LoginRequest;
  storeId = '';
  clockError = 0;
  signedOut = false;
  /** A form that someone has opened here and not yet saved. */
  openForm: (OpenForm & { storeId: string }) | null = null;
  /** The kind of each change that the till told its user was saved, by id. */
  readonly confirmed = new Map<string, string>();
  readonly link: Link;
  readonly power: ReturnType<typeof powerSupply>;
  readonly device: Device;
  private syncing: Promise<void> | null = null;
  private syncError: unknown;

  constructor(
    readonly name: string,
    private readonly world: World,
  ) {
    const dir = join(world.dir, name);
    mkdirSync(dir);
    this.link = faultyLink(world.server, world.random);
    this.power = powerSupply(dir);
    this.device = {
      ...nodeDevice({
        dir,
        now: () => world.clock.now + this.clockError,
        elapsed: () => world.clock.now,
        instant: true,
      }),
      randomBytes: seededRandom(`${world.seed}:${name}`).bytes,
    };
  }

  get accountHolder(): Operator {
    return { till: this.till, storeId: this.storeId, userId: this.till.session.accountId };
  }

  async adopt(account: LoginRequest, session: Session) {
    await this.till?.db.destroy();
    this.power.restore();
    this.till = await adoptSession(this.device, session);
    [this.account, this.signedOut] = [account, false];
  }

  /** Closes the app, does something to its database file, and starts it again. False if it then wants a sign-in. */
  withAppClosed(meddle: (file: string) => unknown): Promise<boolean> {
    return this.calmly(async () => {
      const { businessId } = this.till.session;
      await this.till.db.destroy();
      await meddle(
        join(
          this.world.dir,
          this.name,
          databaseName(businessId, await countRepairs(this.device, businessId)),
        ),
      );
      const till = await resumeSession(this.device);
      if (till) this.till = till;
      return till !== null;
    });
  }

  /** False if the account has been deactivated, or was lost with the server. */
  signIn(account = this.account): Promise<boolean> {
    return this.calmly(async () => {
      const session = await logIn(this.device, this.link.url, account).catch((error: unknown) => {
        if (error instanceof ServerRefusal && [401, 403].includes(error.status)) return null;
        throw error;
      });
      if (session) await this.adopt(account, session);
      return session !== null;
    });
  }

  /** Starts a sync, which goes on as its packets are moved. */
  async startSync() {
    this.syncing ??= syncOnce(this.till)
      .catch((error: unknown) => {
        if (isSignedOut(error)) this.signedOut = true;
        else if (!isPassing(error) && !this.power.isOut()) this.syncError = error;
      })
      .finally(() => (this.syncing = null));
    await nextTurn();
  }

  /** A whole sync with no faults, signing in again if need be. False if that is not possible. */
  async syncCalmly(): Promise<boolean> {
    try {
      await this.calmly(() => syncOnce(this.till));
      return true;
    } catch (error) {
      if (!isSignedOut(error)) throw error;
      return (await this.signIn()) && this.syncCalmly();
    }
  }

  async calmly<T>(work: () => Promise<T>): Promise<T> {
    await this.link.hangUp(this.syncing);
    await this.settle();
    this.power.restore();
    return this.link.reliably(work);
  }

  /** Runs a user's operation. As in a shop, the till may refuse it or the power may go. */
  async attempt(operation: () => Promise<unknown>): Promise<boolean> {
    try {
      await operation();
      await this.confirmPending();
      return true;
    } catch (error) {
      if (error instanceof Refusal || this.power.isOut()) return false;
      throw error;
    }
  }

  /** Restarts the app if the power went, and reports whatever else went wrong in the background. */
  async settle(): Promise<void> {
    if (this.syncError) throw this.syncError;
    if (!this.power.isOut()) return;
    await this.link.hangUp(this.syncing);
    this.power.restore();
    const till = await resumeSession(this.device);
    if (!till) throw new Error(`${this.name} lost its session in a power cut.`);
    this.till = till;
    await this.confirmPending();
    this.world.note('tablet power cut');
  }

  private async confirmPending() {
    const pending = await changesIn(this.till.db, 'pending')
      .select(['id', 'kind'])
      .orderBy('position')
      .execute();
    for (const { id, kind } of pending) this.confirmed.set(id, kind);
  }

  async close() {
    await this.link.hangUp(this.syncing);
    this.link.remove();
    this.power.restore();
    await this.till?.db.destroy();
  }
}
