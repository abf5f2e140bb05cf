import { EventEmitter } from 'node:events';
import type { ServerResponse } from 'node:http';
import { HEARTBEAT_INTERVAL } from '@point-sale/core/sync/api';
import type { Caller } from '../accounts/tablets';

export interface EventHub {
  announce: (businessId: string, byTabletId: string) => void;
  listen: (businessId: string, listener: (byTabletId: string) => void) => () => void;
}

export function createEventHub(): EventHub {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    announce: (businessId, byTabletId) => void emitter.emit(businessId, byTabletId),
    listen(businessId, listener) {
      emitter.on(businessId, listener);
      return () => void emitter.off(businessId, listener);
    },
  };
}

/** Events carry no records, only the news that there is something to pull. */
export function streamEvents(response: ServerResponse, hub: EventHub, caller: Caller) {
  const send = (event: string, data: string) => response.write(`event: ${event}\ndata: ${data}\n\n`);
  response.writeHead(200, {
    'content-type': 'text/event-stream',
    'cache-control': 'no-store',
    'x-accel-buffering': 'no',
  });
  send('heartbeat', 'ok');
  const heartbeat = setInterval(() => send('heartbeat', 'ok'), HEARTBEAT_INTERVAL);
  const stopListening = hub.listen(caller.businessId, (byTabletId) => {
    if (byTabletId !== caller.tabletId) send('changes', 'changes available');
  });
  response.on('close', () => {
    clearInterval(heartbeat);
    stopListening();
  });
}
