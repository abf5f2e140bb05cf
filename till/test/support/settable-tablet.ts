import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { nodeDevice } from '../../../tools/harness/node-device';
import { resumeSession } from '../../src/open-till';

/** Another tablet of the shop, with a database on disk and a clock that can be set. */
export async function addSettableTablet({ clock, addTablet }) {
  const dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  let error = 0;
  const device = nodeDevice({ dir, now: () => clock.now + error, elapsed: () => clock.now });
  const tablet = {
    ...(await addTablet(device)),
    dir,
    setClock: (instant) => void (error = instant - clock.now),
    async restart(whileOff?) {
      await tablet.till.db.destroy();
      await whileOff?.();
      tablet.till = await resumeSession(device);
    },
  };
  return tablet;
}
