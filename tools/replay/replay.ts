import { Refusal } from '@point-sale/core/refusal';
import { MINUTE } from '@point-sale/core/time/days';
import { z } from 'zod';
import { startScratchServer, syncAll } from '../harness/shop';
import { story as storySchema } from './case';
import { setUp } from './set-up';
import { readState } from './state';
import { playStep } from './steps';

const OPENING_TIME = Date.parse('2027-03-01T10:00:00Z');

async function replayCase(url: string, clock: { now: number }, value: unknown) {
  const story = storySchema.parse(value);
  clock.now = OPENING_TIME - MINUTE;
  const stage = await setUp(url, story, () => clock.now);
  const { A, B } = stage.tablets;
  clock.now = OPENING_TIME;

  const refused: number[] = [];
  for (const [index, step] of story.steps.entries()) {
    clock.now = step.at ?? clock.now + MINUTE;
    try {
      const id = await playStep(stage, step);
      if (id && step.id !== undefined) stage.labels(step.do).set(step.id, id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push(index);
    }
  }
  await syncAll(A, B);
  const states = {
    A: { refused, ...(await readState(stage, A)) },
    B: { refused, ...(await readState(stage, B)) },
  };
  await Promise.all([A, B].map(({ till }) => till.db.destroy()));
  return states;
}

/** Plays each case on two tablets and the real server. One that cannot be played answers with the reason. */
export async function replayCases(cases: readonly unknown[]) {
  const clock = { now: OPENING_TIME };
  const server = await startScratchServer({ now: () => clock.now });
  const results = [];
  for (const value of cases) {
    results.push(
      await replayCase(server.url, clock, value).catch((error: unknown) => ({
        error: error instanceof z.ZodError ? z.prettifyError(error) : String(error),
      })),
    );
  }
  await server.close();
  return results;
}
