import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { setOwnPin } from '@point-sale/till/access/pins';
import { applyChanges } from '@point-sale/till/log/changes';
import { adoptSession } from '@point-sale/till/open-till';
import { readPullProgress, writePullProgress } from '@point-sale/till/sync/pull-progress';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { device } from '@/platform/device';
import { signOut, startApp, useSession } from '@/stores/session';

export const PIN = '2468';
export const patiently = { timeout: 30_000 };
const routes = requireContext(resolve('app'));

const seeded = [];

/** A signed-in tablet that is offline. Returns its owner, to set the scene with the till's own operations. */
export async function seedTablet() {
  const [businessId, userId, storeId] = [randomUUID(), randomUUID(), randomUUID()];
  const tokens = { accessToken: '', refreshToken: '', pinKey: 'key', email: 'owner@example.com' };
  const till = await adoptSession(device, {
    ...tokens,
    businessId,
    accountId: userId,
    tabletId: 'tablet',
    letters: 'A',
    currency: 'USD',
    serverUrl: 'http://127.0.0.1:0',
  });
  seeded.push(till);
  const change = (kind, data, inStore = null) => ({
    id: randomUUID(),
    kind,
    data,
    storeId: inStore,
    tabletId: 'server',
    actorId: userId,
    approverId: null,
    at: 1,
  });
  const founding = [
    change('business', {
      id: businessId,
      name: 'Corner Shop',
      currency: 'USD',
      taxNumber: '',
      defaultRateId: null,
    }),
    change(
      'store',
      { id: storeId, name: 'Main', code: 'MAIN', timeZone: 'UTC', defaultRateId: null, active: true },
      storeId,
    ),
    change('user', { id: userId, displayName: 'Owner', role: 'owner', storeIds: [], active: true }),
  ];
  await applyChanges(till.db, founding, 'synced', till);
  await writePullProgress(till.db, { ...(await readPullProgress(till.db)), syncedAt: 1 });
  const owner = { till, userId, storeId };
  await setOwnPin(owner, PIN);
  return owner;
}

export function launchApp() {
  void startApp();
  return render(<ExpoRoot context={routes} location="/" />);
}

export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, patiently));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patiently), text);

export const shows = (content) => screen.findByText(content, {}, patiently);

export const goTo = (path) => act(async () => router.push(path));

export async function unlockAs({ name, pin } = { name: 'Owner', pin: PIN }) {
  fireEvent.press(await screen.findByRole('radio', { name }, patiently));
  await type('PIN', pin);
  await press('Unlock');
}

/** Starts the whole app on a tablet from `seedTablet`, unlocks it and opens `path`. */
export async function openApp(path) {
  launchApp();
  await unlockAs();
  await screen.findByLabelText('Lock', {}, patiently);
  if (path) await goTo(path);
}

afterEach(async () => {
  await signOut();
  for (const till of seeded.splice(0)) await till.db.destroy();
  useSession.setState({ started: false });
});

// The database and the sync engine update screens in their own time, which no `act` can wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
