// What the app may use of the sync machinery.

export { topics, type Topic } from '../log/news';
export { setAttention } from '../log/slices';
export type { ClockWarning } from '../sync/clock';
export { startSync, type SyncEngine, type SyncStatus } from '../sync/engine';
export { countUnsynced } from '../sync/outbox';
export { hasFinishedFirstSync } from '../sync/pull-progress';
