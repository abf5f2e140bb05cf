import type * as native from './network';

// In Chromium, netinfo follows the connection's type and can miss going offline and back.
export const onNetworkChange: typeof native.onNetworkChange = (listener) => {
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, listener));
  return () => events.forEach((event) => window.removeEventListener(event, listener));
};
