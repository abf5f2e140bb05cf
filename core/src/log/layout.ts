import { dequal } from 'dequal';
import { lengthenUuid, shortenUuid } from './short-uuid';

// A layout spells a record as a list of its values, so that a kind which is stored a million times does not
// repeat its keys. It is given whatever a tablet pushed, so it passes on what does not fit for the schemas to refuse.

type Loose = Record<string, unknown>;

/** `seen` holds the values that one change has spelled `once` so far. */
export interface Layout {
  pack: (value: unknown, seen: unknown[]) => unknown;
  unpack: (packed: unknown, seen: unknown[]) => unknown;
}

interface Field extends Layout {
  /** What it holds when its list ends before it, given the fields before it. */
  usual?: (record: Loose) => unknown;
}

export const plain: Layout = { pack: (value) => value, unpack: (packed) => packed };

export const id: Layout = {
  pack: (value) => (typeof value === 'string' ? shortenUuid(value) : value),
  unpack: (packed) => (typeof packed === 'string' ? lengthenUuid(packed) : packed),
};

export const usually = (value: unknown, layout = plain): Field => ({ ...layout, usual: () => value });

export const usuallyAs = (earlierField: string): Field => ({
  ...plain,
  usual: (record) => record[earlierField],
});

const missing = () => undefined;

/** For a field that may be missing but is never null. */
export const optional = ({ pack, unpack } = plain): Field => ({
  pack: (value, seen) => pack(value, seen) ?? null,
  unpack: (packed, seen) => (packed === null ? undefined : unpack(packed, seen)),
  usual: missing,
});

export const listOf = ({ pack, unpack }: Layout): Layout => ({
  pack: (value, seen) => (Array.isArray(value) ? value.map((item) => pack(item, seen)) : value),
  unpack: (packed, seen) => (Array.isArray(packed) ? packed.map((item) => unpack(item, seen)) : packed),
});

/** Spelled out the first time that a change holds it, and after that given by number. */
export const once = ({ pack, unpack }: Layout): Layout => ({
  pack(value, seen) {
    if (value === null) return null;
    const earlier = seen.findIndex((other) => dequal(other, value));
    if (earlier >= 0) return earlier;
    seen.push(value);
    return pack(value, seen);
  },
  unpack(packed, seen) {
    if (typeof packed === 'number') return seen[packed];
    const value = unpack(packed, seen);
    if (value !== null) seen.push(value);
    return value;
  },
});

/** The order of the fields is part of the format. A new one goes last, with its usual value. */
export function record<Shape>(layouts: Record<keyof Shape, Field>): Layout {
  const fields = Object.entries<Field>(layouts).map(([name, { pack, unpack, usual }]) => ({
    name,
    pack,
    unpack,
    usual,
  }));
  // V8 can turn an object that gains many fields one by one into a slow dictionary, so a copy is filled.
  const blank = Object.fromEntries(
    fields.filter(({ usual }) => usual !== missing).map(({ name }) => [name, undefined]),
  );
  return {
    pack(value, seen) {
      if (typeof value !== 'object' || value === null) return value;
      const whole = value as Loose;
      let length = fields.length;
      for (let last; (last = fields[length - 1])?.usual && last.usual(whole) === whole[last.name];) length--;
      const packed: unknown[] = [];
      for (const { name, pack } of fields) {
        if (packed.length === length) break;
        packed.push(pack(whole[name], seen));
      }
      return packed;
    },
    unpack(packed, seen) {
      if (!Array.isArray(packed)) return packed;
      const whole: Loose = { ...blank };
      let place = 0;
      for (const { name, unpack, usual } of fields) {
        const value = place < packed.length ? unpack(packed[place++], seen) : usual?.(whole);
        if (value !== undefined) whole[name] = value;
      }
      return whole;
    },
  };
}
