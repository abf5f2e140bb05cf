import { Refusal } from '@point-sale/core/refusal';
import type * as native from './host';
import { claimStorage } from './host-storage.web';

const WAIT_FOR_OTHER_TAB = 3000;
let holdsLock = false;

/** False in a second tab, which must leave the till's tab alone. */
export const isTillsTab = () => holdsLock;

export const ownServerUrl: typeof native.ownServerUrl = window.location.origin;

/** A second tab would break the database, so one tab holds a lock for as long as it lives. */
const claimDatabase = () =>
  new Promise<void>((resolve, reject) => {
    function holdForever() {
      holdsLock = true;
      resolve();
      return new Promise(() => {});
    }
    navigator.locks
      .request('point-sale', { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB) }, holdForever)
      .catch(() =>
        reject(new Refusal('otherTab', 'Point Sale is open in another tab. Close that one, then try again.')),
      );
  });

async function prepare(): Promise<void> {
  if (!window.isSecureContext) {
    // A browser keeps a till only over HTTPS or on localhost. The setup page leads there, so nothing more runs here.
    window.location.replace('/setup');
    return new Promise(() => {});
  }
  for (const claim of await Promise.allSettled([claimStorage(), holdsLock || claimDatabase()]))
    if (claim.status === 'rejected') throw claim.reason;
}

let preparing: Promise<unknown> = Promise.resolve();

export const prepareHost: typeof native.prepareHost = () => (preparing = prepare());

/** SQLite's worker is started as soon as the host is prepared, and the timer lets that come first. */
export const onceHostIsPrepared: typeof native.onceHostIsPrepared = (work) =>
  void Promise.allSettled([preparing]).then(() => setTimeout(work));

function listen(events: string[], listener: () => void) {
  events.forEach((event) => document.addEventListener(event, listener, { capture: true, passive: true }));
  return () => events.forEach((event) => document.removeEventListener(event, listener, { capture: true }));
}

export const onReturnToApp: typeof native.onReturnToApp = (listener) =>
  listen(['visibilitychange'], () => !document.hidden && listener());

export const onOtherInput: typeof native.onOtherInput = (listener) =>
  listen(['keydown', 'pointerdown', 'wheel'], listener);

export const openAppSettings: typeof native.openAppSettings = null;
