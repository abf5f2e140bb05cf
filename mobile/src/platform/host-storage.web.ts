import { Refusal } from '@point-sale/core/refusal';
import { MINUTE } from '@point-sale/core/time/days';
import { create } from 'zustand';
import type { HostStorage } from './host-storage';

const installed = window.matchMedia('(display-mode: standalone)');

function whereToInstall() {
  if (installed.matches) return null;
  return 'standalone' in navigator && navigator.maxTouchPoints > 1 ? 'homeScreen' : 'browserMenu';
}

export const useHostStorage = create<HostStorage>(() => ({
  mayErase: false,
  needsServerToStart: false,
  install: whereToInstall(),
}));

const TRIAL = { bytes: 10 * 2 ** 20, every: 15 * MINUTE };
let roomFoundAt = -Infinity;

/** Chromium's estimate hides how full the disk is, so now and then a write is tried, and thrown away. */
async function hasRoom(): Promise<boolean> {
  if (performance.now() - roomFoundAt < TRIAL.every) return true;
  roomFoundAt = performance.now();
  try {
    const file = await (await navigator.storage.getDirectory()).getFileHandle('trial', { create: true });
    const draft = await file.createWritable();
    await draft.write(new Uint8Array(TRIAL.bytes));
    await draft.abort();
  } catch (error) {
    if ((error as Error).name === 'QuotaExceededError') roomFoundAt = -Infinity;
  }
  return roomFoundAt > -Infinity;
}

export async function freeBytes(): Promise<number> {
  if (!(await hasRoom())) return 0;
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

async function askToKeepData() {
  // Firefox asks the user, who may never answer.
  useHostStorage.setState({ mayErase: !(await navigator.storage.persisted()) });
  useHostStorage.setState({ mayErase: !(await navigator.storage.persist()) });
}

/** Refuses a browser that has nowhere to put a database. */
export async function claimStorage(): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new Refusal(
      'noStorage',
      'This browser will not store a till. Leave private browsing, allow site data, or update the browser.',
    );
  }
  void askToKeepData();
}

window.addEventListener('beforeinstallprompt', (event) => {
  function install() {
    // A prompt can be shown only once.
    useHostStorage.setState({ install: whereToInstall() });
    return (event as Event & { prompt: () => Promise<unknown> }).prompt();
  }
  useHostStorage.setState({ install });
});

/** Browsers grant an installed app what they refused its tab. */
function onInstalled() {
  useHostStorage.setState({ install: null });
  void askToKeepData();
}
window.addEventListener('appinstalled', onInstalled);
installed.addEventListener('change', ({ matches }) => matches && onInstalled());
