import type { Random } from './random';
import type { SimulatedServer } from './server';

/** Holds every day on which a run can make anything, however wrong its clocks are. */
export const ALL_DAYS = { from: '2026-01-01', to: '2028-12-31' };

/** What the parts of one run share. */
export interface World {
  seed: number;
  dir: string;
  random: Random;
  /** The true time, which is also the server's. */
  clock: { now: number };
  server: SimulatedServer;
  /** Counts what happened, for the run's report. */
  note: (event: string) => void;
}
