import { Refusal } from '@point-sale/core/refusal';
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

export async function freeBytes(): Promise<number> {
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
