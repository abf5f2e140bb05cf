import { HEARTBEAT_INTERVAL } from '@point-sale/core/sync/api';
import { MINUTE } from '@point-sale/core/time/days';
import type { Till } from '../till';
import { backoffDelay } from './backoff';
import { bearer } from './client';
import { protocolHeader } from './http';

const LONGEST_SILENCE = 2.5 * HEARTBEAT_INTERVAL;
/** The stream's client keeps all that it has read in memory, so it is reopened now and then. */
const EVENTS_PER_STREAM = 500;

/** Calls `onNews` when there may be something to pull: on each event, and every minute while the stream is down. */
export function watchServer(till: Till, onNews: () => void) {
  let closeStream = () => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let events = 0;
  let failures = 0;
  const poll = setInterval(() => events === 0 && onNews(), MINUTE);

  function after(delay: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }
  function disconnect() {
    clearTimeout(timer);
    closeStream();
    events = 0;
  }
  function retryLater() {
    const wasLive = events > 0;
    disconnect();
    after(backoffDelay(++failures), connect);
    if (wasLive) onNews();
  }
  function connect() {
    disconnect();
    after(LONGEST_SILENCE, retryLater);
    closeStream = till.device.openStream({
      url: `${till.session.serverUrl}/sync/events`,
      headers: { ...protocolHeader, authorization: bearer(till) },
      onError: retryLater,
      onEvent(name) {
        failures = 0;
        after(LONGEST_SILENCE, retryLater);
        // The first event also covers whatever happened while there was no stream.
        if (++events === 1 || name === 'changes') onNews();
        if (events >= EVENTS_PER_STREAM) connect();
      },
    });
  }

  connect();
  return {
    reconnectIfDown: () => events === 0 && failures > 0 && connect(),
    stop() {
      clearInterval(poll);
      disconnect();
    },
  };
}
