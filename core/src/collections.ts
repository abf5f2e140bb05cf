export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const byId = <T extends { id: string }>(items: readonly T[]) =>
  new Map(items.map((item) => [item.id, item]));

/** Code-point order, which is the same on every device. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

export function* inBatches<T>(items: readonly T[], size: number): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export function mapValues<K, From, To>(map: ReadonlyMap<K, From>, convert: (value: From, key: K) => To) {
  const converted = new Map<K, To>();
  map.forEach((value, key) => converted.set(key, convert(value, key)));
  return converted;
}
