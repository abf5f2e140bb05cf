import type { ChangeKind, LoggedChange } from '@point-sale/core/log/changes';
import type { Till } from '@point-sale/till/till';
import type { Act, NotedAct, SavedAct } from './model/acts';
import type { Tablet } from './tablet';

/** An act, or how to read it from the receipt or the document that the tablet shows once it is saved. */
type Description = Act | ((till: Till) => Promise<Act>);
/** Says what the user is about to do, and which kind of change will carry it. */
export type Intend = (kind: ChangeKind, act: Description) => void;

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);
const inOrder = (a: LoggedChange, b: LoggedChange) =>
  a.stamp - b.stamp || a.at - b.at || compareText(a.tabletId, b.tabletId) || compareText(a.id, b.id);

/** What the users did. Of the product's log it reads only which changes stand, and when each was made. */
export class Journal {
  private readonly actsByChange = new Map<string, NotedAct>();
  private readonly seenChanges = new Set<string>();

  /** Runs a user's operation and notes its acts. False if the till refused it or the power went. */
  async perform(tablet: Tablet, operation: (intend: Intend) => Promise<unknown>): Promise<boolean> {
    const intended: [ChangeKind, Description][] = [];
    const succeeded = await tablet.attempt(() => operation((kind, act) => void intended.push([kind, act])));
    // A power cut just after the commit leaves the act saved, which the user sees when the app starts again.
    await tablet.settle();

    const made = [...tablet.confirmed].filter(([id]) => !this.seenChanges.has(id));
    for (const [id] of made) this.seenChanges.add(id);
    for (const [kind, act] of intended) {
      const [changeId] = made.find(([id, madeKind]) => madeKind === kind && !this.actsByChange.has(id)) ?? [];
      if (changeId) await tablet.power.spare(() => this.note(tablet.till, changeId, act));
      else if (succeeded) throw new Error(`${tablet.name} saved no ${kind} for ${JSON.stringify(act)}.`);
    }
    return succeeded;
  }

  private async note(till: Till, id: string, act: Description) {
    const held = await till.db.selectFrom('changes').select('id').execute();
    const knew = held.flatMap((change) => this.actsByChange.get(change.id) ?? []);
    this.actsByChange.set(id, {
      ...(typeof act === 'function' ? await act(till) : act),
      id,
      knew,
      trueTime: till.device.elapsed(),
    });
  }

  /** The acts that were not withdrawn, in the order they were made. */
  actsIn(serverLog: readonly LoggedChange[]): SavedAct[] {
    return serverLog.toSorted(inOrder).flatMap(({ id, at, stamp, productStamps = [] }) => {
      const act = this.actsByChange.get(id);
      const timeFor = (productId: string) =>
        productStamps.find((later) => later.productId === productId)?.stamp ?? at;
      const loggedTimes = [at, stamp, ...productStamps.map((later) => later.stamp)];
      return act ? { ...act, loggedTimes, timeFor } : [];
    });
  }
}
