import { LIMITS } from '@point-sale/core/limits';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';

/** No change holds a longer list. */
const LONGEST_LIST = LIMITS.editsPerOrder;

const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const [LIST_START, LIST_END] = [0x5b, 0x5d];
const [OBJECT_START, OBJECT_END] = [0x7b, 0x7d];

function endOfText(bytes: Buffer, from: number): number {
  const { length } = bytes;
  for (let at = from; at < length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) return at;
    if (byte === BACKSLASH) at++;
  }
  return length;
}

/** Whether JSON text would take far more memory once parsed than any real push of its size. */
function isTooDense(bytes: Buffer): boolean {
  const itemsOutside: number[] = [];
  let [containers, items] = [0, 1];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      at = endOfText(bytes, at + 1);
    } else if (byte === COMMA) {
      if (++items > LONGEST_LIST) return true;
    } else if (byte === OBJECT_END || byte === LIST_END) {
      items = itemsOutside.pop() ?? 1;
    } else if (byte === OBJECT_START || byte === LIST_START) {
      if (++containers > LIMITS.containersPerPush) return true;
      itemsOutside.push(items);
      items = 1;
    }
  }
  return false;
}

/** Measures each JSON body of `app`'s routes before it is parsed. */
export function refuseDenseBodies(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) =>
    isTooDense(bytes)
      ? done(new HttpError(413, 'That push holds too many lines. Send fewer at once.'))
      : parse(request, bytes.toString(), done),
  );
}
