import { isDeepStrictEqual } from 'node:util';
import type { FastifyBaseLogger } from 'fastify';

/** Answers for a `.local` name by multicast DNS. */
export function createAnnouncer(name: string, port: number, log: FastifyBaseLogger) {
  let announcedAt: string[] = [];
  let responder: { shutdown: () => Promise<void> } | undefined;
  let warned = false;

  async function stop() {
    const last = responder;
    responder = undefined;
    announcedAt = [];
    // The goodbye cannot be sent from an address that is gone.
    await last?.shutdown().catch((err: unknown) => log.debug({ err }, 'no goodbye was sent'));
  }

  /** The library moves on to a numbered name, which no tablet knows. The next `announceAt` asks for ours again. */
  function onNameTaken() {
    if (!warned)
      log.warn({ hostname: name }, "another computer on the network answers to this server's name");
    warned = true;
    announcedAt = [];
  }

  /** Does nothing while the name stands at these addresses. With none, it opens no socket. */
  async function announceAt(addresses: string[]) {
    if (isDeepStrictEqual(addresses, announcedAt)) return;
    await stop();
    if (addresses.length === 0) return;
    // Loaded late, because it changes how the whole process prints stack traces.
    const { getResponder } = await import('@homebridge/ciao');
    const label = name.replace(/\.local$/, '');
    const service = (responder = getResponder({ interface: addresses })).createService({
      name: label,
      hostname: label,
      type: 'https',
      port,
      restrictedAddresses: addresses,
    });
    announcedAt = addresses;
    service.on('hostname-change', onNameTaken);
    service.advertise().catch((err: unknown) => log.warn({ err }, 'the name could not be announced'));
  }

  return { announceAt, stop };
}
