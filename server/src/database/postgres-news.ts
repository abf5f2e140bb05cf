import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Engine, News } from './engine';

export const NEWS_CHANNEL = 'point_sale_news';
const RECONNECT_DELAY = 1000;

/** Keeps one connection listening, and makes another whenever it is lost. */
export async function listenForNews(connection: pg.ClientConfig) {
  const news: Engine['news'] = new EventEmitter();
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    client = new pg.Client(connection);
    // Every failure is followed by `end`.
    client.on('error', () => {});
    client.on('end', () => {
      if (!stopped) timer = setTimeout(() => connect().catch(() => client.end()), RECONNECT_DELAY);
    });
    client.on('notification', ({ payload = '' }) => {
      const item = JSON.parse(payload) as News;
      news.emit(item.businessId, item);
    });
    await client.connect();
    await client.query(`listen ${NEWS_CHANNEL}`);
    // Anything may have happened while nobody was listening.
    for (const businessId of news.eventNames()) {
      news.emit(businessId, { businessId, topic: 'changes', byTabletId: null });
    }
  }

  async function stop() {
    stopped = true;
    clearTimeout(timer);
    await client.end();
  }

  await connect().catch((error: unknown) => stop().then(() => Promise.reject(error)));
  return { news: news.setMaxListeners(0), stop };
}
