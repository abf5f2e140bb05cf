import { doneAnswer } from '@point-sale/core/access/api';
import type { AxiosRequestConfig } from 'axios';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tables } from '../database/tables';
import { serverOf } from '../sync/client';
import type { Till } from '../till';
import { photosIn, type Bytes, type PhotoFiles } from './photos';

type PhotoState = Tables['heldPhotos']['state'];

export interface TransferOptions {
  signal?: AbortSignal;
  onArrival?: (hash: string) => void;
  /** Photos that the server lacked a moment ago. They are not asked for, and more may be added. */
  missing?: Set<string>;
}

const JPEG = 'image/jpeg';

/** Null when the server lacks the photo. Any other answer fails the schema, and so is an outage. */
const photoAnswer = z.object({ body: z.custom<ArrayBuffer>() }).nullable();
const asPhoto: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  transformResponse: (body: unknown, headers, status) =>
    status === 404 ? null : status === 200 && headers['content-type'] === JPEG && { body },
};

/** Uploads, then downloads, one photo at a time. */
export async function transferPhotos(
  till: Till,
  files: PhotoFiles,
  { signal, onArrival, missing = new Set() }: TransferOptions = {},
): Promise<void> {
  const { db } = till;
  const call = <T extends z.ZodType>(hash: string, request: AxiosRequestConfig, answer: T) =>
    serverOf(till)({ url: `/photos/${hash}`, signal, ...request }, answer);
  const mark = (hash: string, state: PhotoState) =>
    db.updateTable('heldPhotos').set({ state }).where('hash', '=', hash).execute();
  const inState = (state: PhotoState) =>
    photosIn(db, state)
      .select('heldPhotos.hash')
      // A failure ends the attempt, so a photo that always fails must not always go first.
      .orderBy(sql`random()`)
      .execute();
  const isWhole = async (hash: string, bytes: Bytes) => (await files.sha256(bytes)) === hash;

  async function upload(hash: string) {
    const bytes = await files.read(hash);
    if (!bytes || !(await isWhole(hash, bytes))) return mark(hash, 'wanted');
    if (!(await call(hash, { method: 'HEAD', ...asPhoto }, photoAnswer))) {
      const data = new Uint8Array(bytes).buffer;
      await call(hash, { method: 'PUT', data, headers: { 'Content-Type': JPEG } }, doneAnswer);
    }
    return mark(hash, 'shared');
  }

  async function download(hash: string) {
    const answer = await call(hash, asPhoto, photoAnswer);
    const bytes = answer && new Uint8Array(answer.body);
    if (!bytes || !(await isWhole(hash, bytes))) return void missing.add(hash);
    await files.write(hash, bytes);
    await mark(hash, 'shared');
    onArrival?.(hash);
  }

  try {
    for (const { hash } of await inState('unsent')) await upload(hash);
  } finally {
    for (const { hash } of await inState('wanted')) if (!missing.has(hash)) await download(hash);
  }
}
