import type { onRequestHookHandler } from 'fastify';
import { takingTurns } from '../turns';

/** After this a call carries on but gives up its place, so that a slow connection cannot hold up the rest. */
const LONGEST_TURN = 1000;

/** Makes calls wait their turn before their bodies are read or their answers built, which bounds memory. */
export function queueCalls(slots: number): onRequestHookHandler {
  const inTurn = takingTurns(slots);
  return (_request, { raw: response }, proceed) =>
    void inTurn(
      () =>
        new Promise<void>((endTurn) => {
          if (response.destroyed) return endTurn();
          const timer = setTimeout(endTurn, LONGEST_TURN);
          response.once('close', () => {
            clearTimeout(timer);
            endTurn();
          });
          proceed();
        }),
    );
}
