import type { Random } from './random';
import type { SimulatedServer } from './server';

/** What the parts of one run share. */
export interface World {
  seed: number;
  dir: string;
  random: Random;
  /** The true time, which is also the server's. */
  clock: { now: number };
  server: SimulatedServer;
  /** Moves the stopwatch that paces the tablets' syncs. */
  endStep: () => void;
  /** Counts what happened, for the run's report. */
  note: (event: string) => void;
}
