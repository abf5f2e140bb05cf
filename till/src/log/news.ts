/**
 * The parts of the data that change apart. Every query reads `setUp` (the business, stores, staff, rates,
 * categories and vendors). `changes` is the log itself, with what is pending or failed.
 */
export type Topic =
  'setUp' | 'changes' | 'catalog' | 'stock' | 'sales' | 'purchasing' | 'expenses' | 'drawer' | 'countSheet';

/** For a query's `reads`: what it depends on besides `setUp`. */
export const topics = (...read: Exclude<Topic, 'setUp'>[]): readonly Topic[] => ['setUp', ...read];

export interface Announcement {
  source: 'local' | 'sync';
  changed: readonly Topic[];
}

export type News = ReturnType<typeof createNews>;

/** Gathers what a transaction changes, to tell subscribers once it has committed. */
export function createNews() {
  const listeners = new Set<(announcement: Announcement) => void>();
  const unannounced = new Set<Topic>();
  return {
    noteChanged: (topic: Topic) => void unannounced.add(topic),
    /** Applying changes notes its own topics. Name any other, such as that of a value kept on this tablet. */
    announce(source: Announcement['source'], ...others: Topic[]) {
      const changed = [...unannounced, ...others];
      unannounced.clear();
      listeners.forEach((listener) => listener({ source, changed }));
    },
    subscribe(listener: (announcement: Announcement) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
