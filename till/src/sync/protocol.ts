import { Refusal } from '@point-sale/core/refusal';
import { healthAnswer, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { fromPageText, pulledPage, type PulledPage } from '@point-sale/core/sync/page-text';
import axios from 'axios';
import { z } from 'zod';
import { passOver } from './http';
import type { Round } from './round';

export class ServerOutdated extends Refusal {
  constructor() {
    super('serverOutdated', 'Update the server to sync again.');
  }
}

/** An older server would take this tablet's changes and drop what it does not know, so it is sent nothing. */
export async function requireCurrentServer(round: Round): Promise<void> {
  // A server that can say that its disk is full refuses a newer tablet by itself, and can still be read.
  const health = await round.call({ url: '/health' }, healthAnswer).catch(passOver('serverFull'));
  if (health && (health.protocol ?? 1) < PROTOCOL_VERSION) throw new ServerOutdated();
}

const anyPage = pulledPage.or(z.object({ cursor: z.string(), serverTime: z.int() }));
const transformResponse = [fromPageText, axios.defaults.transformResponse ?? []].flat();

/** A pull needs no such check first, since the page of an older server gives it away. */
export async function requestPage(round: Round, params: object): Promise<PulledPage> {
  const page = await round.call({ url: '/sync/pull', params, transformResponse }, anyPage);
  if ('history' in page) return page;
  throw new ServerOutdated();
}
