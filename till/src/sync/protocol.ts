import { Refusal } from '@point-sale/core/refusal';
import { healthAnswer, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import type { Round } from './round';

export class ServerOutdated extends Refusal {
  constructor() {
    super('serverOutdated', 'Update the server to sync again.');
  }
}

/** An older server would take this tablet's changes and drop what it does not know, so it is sent nothing. */
export async function requireCurrentServer(round: Round): Promise<void> {
  const { protocol = 1 } = await round.call({ url: '/health' }, healthAnswer);
  if (protocol < PROTOCOL_VERSION) throw new ServerOutdated();
}
