import { z } from 'zod';
import { pullAnswer } from './api';

// A page of a pull is JSON with each change on a line of its own. So neither end parses a change only to print it
// again: the server splices in its stored text, and a tablet cuts that out.

const BETWEEN_CHANGES = ',\n';

export const pulledPage = pullAnswer.extend({ changes: z.array(z.string()) });
export type PulledPage = z.infer<typeof pulledPage>;

export const toPageText = ({ changes, ...rest }: PulledPage) =>
  `{"changes":[\n${changes.join(BETWEEN_CHANGES)}\n],${JSON.stringify(rest).slice(1)}`;

/** Any other answer is left as it is. */
export function fromPageText(text: unknown): unknown {
  if (typeof text !== 'string' || !text.startsWith('{"changes":[\n')) return text;
  const [start, end] = [text.indexOf('\n') + 1, text.lastIndexOf('\n]')];
  try {
    const rest = JSON.parse(text.slice(0, start) + text.slice(end)) as object;
    return { ...rest, changes: start < end ? text.slice(start, end).split(BETWEEN_CHANGES) : [] };
  } catch {
    return text;
  }
}
