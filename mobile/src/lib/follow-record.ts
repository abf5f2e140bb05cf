import { byId } from '@point-sale/core/collections';
import { dequal } from 'dequal';

type Fields = Record<string, unknown>;
type Line = Fields & { id: string };

const isLines = (value: unknown): value is Line[] =>
  Array.isArray(value) && value.every((item: Partial<Line> | null) => typeof item?.id === 'string');

function followLines(before: Line[], typed: Line[], after: Line[]): Line[] {
  const [was, now] = [byId(before), byId(after)];
  const kept = typed.flatMap((line) => {
    const [old, current] = [was.get(line.id), now.get(line.id)];
    if (old && current) return followRecord(old, line, current);
    return dequal(old, line) ? [] : line;
  });
  const listed = byId(typed);
  return [...kept, ...after.filter(({ id }) => !was.has(id) && !listed.has(id))];
}

/** What a form holds once its record has gone from `before` to `after`: what its user changed stays, and the rest follows. */
export function followRecord<Values extends Fields>(before: Values, typed: Values, after: Values): Values {
  const fields = Object.keys({ ...typed, ...after }).map((name) => {
    const [was, now, next] = [before[name], typed[name], after[name]];
    if (dequal(was, now)) return [name, next];
    return [name, isLines(was) && isLines(now) && isLines(next) ? followLines(was, now, next) : now];
  });
  return Object.fromEntries(fields) as Values;
}
