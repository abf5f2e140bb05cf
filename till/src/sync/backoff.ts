import { MINUTE } from '@point-sale/core/time/days';

/** 2 s, doubling with each failure in a row, up to 5 min. */
export const backoffDelay = (failures: number) => Math.min(2000 * 2 ** (failures - 1), 5 * MINUTE);
