import { HEARTBEAT_INTERVAL } from '@point-sale/core/sync/api';
import { MINUTE } from '@point-sale/core/time/days';
import type { Till } from '../till';
import { backoffDelay } from './backoff';
import { bearer } from './client';
import { protocolHeader } from './http';

const LONGEST_SILENCE = 2.5 * HEARTBEAT_INTERVAL;
/** The stream's client keeps all that it has read in memory, so it is reopened now and then. */
const EVENTS_PER_STREAM = 500;

interface Listeners {
  /** The server is reachable, and anything may have happened while there was no stream. */
  onConnect: () => void;
  /** There may be something to pull: on each event, and every minute while the stream is down. */
  onNews: () => void;
}

export function watchServer(till: Till, { onConnect, onNews }: Listeners) {
  let closeStream: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let authorization = '';
  let events = 0;
  let failures = 0;
  let stopped = false;
  const poll = setInterval(() => events === 0 && onNews(), MINUTE);

  function after(delay: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }
  function disconnect() {
    clearTimeout(timer);
    closeStream?.();
    closeStream = null;
    events = 0;
  }
  function retryLater() {
    const wasLive = events > 0;
    disconnect();
    after(backoffDelay(++failures), connect);
    // A sync finds out whether the server is gone or the token has run out.
    if (wasLive) onNews();
  }
  function connect() {
    disconnect();
    after(LONGEST_SILENCE, retryLater);
    authorization = bearer(till);
    closeStream = till.device.openStream({
      url: `${till.session.serverUrl}/sync/events`,
      headers: { ...protocolHeader, authorization },
      onError: retryLater,
      onEvent(name) {
        failures = 0;
        after(LONGEST_SILENCE, retryLater);
        if (++events === 1) onConnect();
        else if (name === 'changes') onNews();
        if (events >= EVENTS_PER_STREAM) connect();
      },
    });
  }

  connect();
  return {
    /** A stream that is waiting to reconnect does so at once if its outage is over or it has a new token. */
    serverAnswered(afterOutage: boolean) {
      if (!stopped && !closeStream && (afterOutage || authorization !== bearer(till))) connect();
    },
    stop() {
      stopped = true;
      clearInterval(poll);
      disconnect();
    },
  };
}
