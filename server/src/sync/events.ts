import type { ServerResponse } from 'node:http';
import { HEARTBEAT_INTERVAL } from '@point-sale/core/sync/api';
import { findCaller, type Caller } from '../accounts/caller';
import type { Engine, News } from '../database/engine';

/** Each event prompts a pull, so the more tablets listen, the more pushes one event stands for. */
const PAUSE_PER_LISTENER = 5;

/** Events carry no records, only the news that there is something to pull. */
export function streamEvents(response: ServerResponse, engine: Engine, { businessId, tabletId }: Caller) {
  function send(event: string, data: string) {
    if (!response.writableEnded) response.write(`event: ${event}\ndata: ${data}\n\n`);
  }
  async function endIfSignedOut() {
    if (await findCaller(engine.db, tabletId).catch(() => null)) return;
    // A tablet does not notice a stream that ends cleanly. This makes it pull, and so hear that it is signed out.
    send('changes', 'signed out');
    response.end();
  }
  let pause: NodeJS.Timeout | undefined;
  let unsent = false;
  function sendNews() {
    pause = undefined;
    if (!unsent) return;
    unsent = false;
    send('changes', 'changes available');
    pause = setTimeout(sendNews, PAUSE_PER_LISTENER * engine.news.listenerCount(businessId));
  }
  function onNews({ topic, byTabletId }: News) {
    if (topic === 'access') return void endIfSignedOut();
    unsent ||= byTabletId !== tabletId;
    if (!pause) sendNews();
  }

  response.writeHead(200, {
    'content-type': 'text/event-stream',
    'cache-control': 'no-store',
    'x-accel-buffering': 'no',
  });
  send('heartbeat', 'ok');
  const heartbeat = setInterval(() => {
    send('heartbeat', 'ok');
    void endIfSignedOut();
  }, HEARTBEAT_INTERVAL);
  engine.news.on(businessId, onNews);
  response.on('close', () => {
    clearInterval(heartbeat);
    clearTimeout(pause);
    engine.news.off(businessId, onNews);
  });
}
