import { tabletsAnswer, type TabletsAnswer } from '@point-sale/core/sync/api';
import { addDays, businessDay, type Day } from '@point-sale/core/time/days';
import { Refusal } from '@point-sale/core/refusal';
import { localValue } from '../database/local-values';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { serverOf } from '../sync/client';
import type { Till } from '../till';
import { openScope, type ReportScope } from './scope';

const lastAnswer = localValue<TabletsAnswer>('reports:tablets');

/** Asks the server when each tablet last synced. If it cannot say, its last answer stands. */
export async function refreshTablets(till: Till): Promise<void> {
  try {
    await lastAnswer.write(till.db, await serverOf(till)({ url: '/tablets' }, tabletsAnswer));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

export interface LateTablet {
  letters: string;
  isThisOne: boolean;
  lastSyncDay: Day | null;
}

/** Why a report may not be whole. */
export interface Gaps {
  /** The range has not ended in every store. */
  open: boolean;
  /** This tablet has never been told when the others synced. */
  unknown: boolean;
  late: LateTablet[];
  /** Other tablets that hold changes which the server refused. */
  refused: { letters: string; count: number }[];
}

/** A tablet is late unless it has synced since the range ended or, while the range is open, today. */
export async function readGaps(operator: Operator, scope: ReportScope): Promise<Gaps> {
  const { till } = operator;
  const { stores, range, workplace } = await openScope(operator, scope);
  const answer = await lastAnswer.read(till.db);
  const gaps: Gaps = {
    open: stores.some(({ timeZone }) => businessDay(workplace.now, timeZone) <= range.to),
    unknown: answer === null,
    late: [],
    refused: [],
  };
  for (const { id, letters, storeIds, lastSyncAt, failed } of answer?.tablets ?? []) {
    const zones = stores
      .filter((store) => storeIds?.includes(store.id) ?? true)
      .map(({ timeZone }) => timeZone);
    const isThisOne = id === till.session.tabletId;
    const lateIn = zones.find((zone) => {
      const today = businessDay(workplace.now, zone);
      const due = range.to < today ? addDays(range.to, 1) : today;
      return lastSyncAt === null || businessDay(lastSyncAt, zone) < due;
    });
    if (lateIn) {
      gaps.late.push({
        letters,
        isThisOne,
        lastSyncDay: lastSyncAt === null ? null : businessDay(lastSyncAt, lateIn),
      });
    }
    if (failed > 0 && zones.length > 0 && !isThisOne) gaps.refused.push({ letters, count: failed });
  }
  return gaps;
}
readGaps.reads = topics('changes');
