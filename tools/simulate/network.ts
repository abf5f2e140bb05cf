import { setImmediate as nextTurn } from 'node:timers/promises';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { addRoute, type Answer, type Call } from '../harness/network';
import type { Random } from './random';
import type { SimulatedServer } from './server';

/** A request on its way to the server, or its answer on the way back. */
interface Packet {
  call: Call;
  answer?: Answer | null;
  /** Null once no tablet is waiting for it: it timed out, or is a copy. */
  settle: ((answer: Answer | null) => void) | null;
}

/** A simulated shop has few sales, and they must still take several calls to reach a new tablet. */
const HISTORY_PER_PAGE = 3;

export type Link = ReturnType<typeof faultyLink>;

/** One tablet's way to the server. Calls wait until the simulation moves them, so the seed decides their fate. */
export function faultyLink(server: SimulatedServer, random: Random) {
  const packets: Packet[] = [];
  let state: 'faulty' | 'down' | 'reliable' = 'reliable';
  let protocol = PROTOCOL_VERSION;
  const route = addRoute(async (call) => {
    call.headers.set(PROTOCOL_HEADER, String(protocol));
    if (state === 'faulty' && call.params?.history === 'now') call.params.limit = HISTORY_PER_PAGE;
    if (state === 'faulty') return new Promise((settle) => packets.push({ call, settle }));
    return state === 'reliable' ? server.receive(call) : null;
  });

  async function move(packet: Packet) {
    if (packet.answer !== undefined) return packet.settle?.(packet.answer);
    const answer = await server.receive(packet.call);
    if (packet.settle) packets.push({ ...packet, answer });
  }

  /** The tablet gives up on its call. A request that is under way can still arrive. */
  async function hangUp(ended: Promise<unknown> | null) {
    const before = state;
    state = 'down';
    for (const packet of packets) {
      packet.settle?.(null);
      packet.settle = null;
    }
    await ended;
    state = before;
  }

  return {
    ...route,
    hangUp,
    setState: (next: typeof state) => void (state = next),
    /** Makes the tablet so many versions newer than the server, or older, until both are updated. */
    setVersionGap: (gap: number) => void (protocol = PROTOCOL_VERSION + gap),
    isBusy: () => packets.length > 0,
    /** Moves one packet, and says what became of it. */
    async moveOne() {
      const [packet] = packets.splice(random.below(packets.length), 1);
      if (!packet) return null;
      const fate = random.weighted([
        [82, 'arrives'],
        [8, 'dropped'],
        [5, 'repeated'],
        [5, 'delayed'],
      ] as const);
      if ((fate === 'repeated' || fate === 'delayed') && packet.answer === undefined) {
        packets.push({ call: packet.call, settle: null });
      }
      if (fate === 'dropped' || fate === 'delayed') packet.settle?.(null);
      else await move(packet);
      await nextTurn();
      return fate;
    },
    /** Runs `work` with no faults, once the stragglers have arrived. */
    async reliably<T>(work: () => Promise<T>): Promise<T> {
      const before = state;
      [state, protocol] = ['reliable', PROTOCOL_VERSION];
      server.power.restore();
      for (const packet of packets.splice(0)) await move(packet);
      return work().finally(() => (state = before));
    },
  };
}
