import { MINUTE } from '@point-sale/core/time/days';
import { isTillsTab, onReturnToApp } from './host.web';
import { useHostStorage } from './host-storage';
import type * as native from './host-updates';

const LOOK_EVERY = 10 * MINUTE;

/** The service worker keeps the app's files. A new one waits, and the old one goes on serving, until it is told. */
export const takeUpdates: typeof native.takeUpdates = (mayRestart) => {
  if (__DEV__) return () => {};
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const cannotKeepApp = () => useHostStorage.setState({ needsServerToStart: !workers?.controller });
  if (!workers) {
    cannotKeepApp();
    return () => {};
  }

  let registration: ServiceWorkerRegistration | undefined;
  /** The worker that holds the version which this page runs. */
  let running = workers.controller;
  const look = async () => {
    try {
      registration = await workers.register('/service-worker.js');
      useHostStorage.setState({ needsServerToStart: false });
      await registration.update();
    } catch {
      // Offline, the worker that is installed already keeps serving.
      cannotKeepApp();
    }
  };

  function step() {
    running ??= registration?.active ?? null;
    if (!registration?.active || !isTillsTab() || !mayRestart()) return;
    if (registration.active !== running) window.location.reload();
    else registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }

  void look();
  const timers = [setInterval(look, LOOK_EVERY), setInterval(step, 1000)];
  const stopLooking = onReturnToApp(look);
  workers.addEventListener('controllerchange', step);
  return () => {
    timers.forEach(clearInterval);
    stopLooking();
    workers.removeEventListener('controllerchange', step);
  };
};
