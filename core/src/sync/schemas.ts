import { z } from 'zod';
import * as field from '../fields';

/** A manager gave up on a change that the server refused. */
export const withdrawal = z.object({ changeId: field.id, summary: field.note, reason: field.reason });
export type Withdrawal = z.infer<typeof withdrawal>;
