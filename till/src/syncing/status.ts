// What the app may use of the sync machinery.

export { nameFault } from '../database/faults';
export type { Attention } from '../log/log';
export { SCREEN_FIRST } from '../log/background';
export { topics, type Topic } from '../log/news';
export { setAttention } from '../log/slices';
export { createSync, type SyncEngine } from '../sync/engine';
export { countUnsynced } from '../sync/outbox';
export { hasFinishedFirstSync } from '../sync/pull-progress';
export type { SyncStatus } from '../sync/status';
