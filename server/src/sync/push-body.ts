import { LIMITS } from '@point-sale/core/limits';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';

/** No change holds a longer list. */
const LONGEST_LIST = LIMITS.editsPerOrder;

/** Whether JSON text would take far more memory once parsed than any real push of its size. */
function isTooDense(text: string): boolean {
  const itemsOutside: number[] = [];
  let [containers, items, inString] = [0, 1, false];
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === '"') inString = !inString;
    else if (inString) at += Number(character === '\\');
    else if (character === ',') items++;
    else if (character === '}' || character === ']') items = itemsOutside.pop() ?? 1;
    else if (character === '{' || character === '[') {
      itemsOutside.push(items);
      items = 1;
      containers++;
    }
    if (items > LONGEST_LIST || containers > LIMITS.containersPerPush) return true;
  }
  return false;
}

/** Measures each JSON body of `app`'s routes before it is parsed. */
export function refuseDenseBodies(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    isTooDense(text)
      ? done(new HttpError(413, 'That push holds too many lines. Send fewer at once.'))
      : parse(request, text, done),
  );
}
