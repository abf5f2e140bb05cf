import { doneAnswer } from '@point-sale/core/access/api';

export const DONE = { done: true } as const;
export const answersDone = { response: { 200: doneAnswer } };
