import { rateOnDay } from '@point-sale/core/tax/lookup';
import { taxPercentId, type AppliedRate, type TaxPart } from '@point-sale/core/tax/schemas';
import type { Day } from '@point-sale/core/time/days';
import { readWorkplace, type Operator } from '../access/operator';
import { write, type Writer } from '../log/write';
import { readStoreRates } from './rate-book';

function recordPercent({ record, day }: Writer, rateId: string, parts: TaxPart[], from = day) {
  record('taxPercent', { id: taxPercentId(rateId, from), rateId, from, day, parts, withdrawn: false });
}

export const createRate = (
  operator: Operator,
  { parts, isDefault, ...rate }: Omit<AppliedRate, 'id'> & { isDefault?: boolean },
) =>
  write(operator, (writer) => {
    const id = writer.newId();
    // The percentage goes first, so that no tablet sees the rate without one.
    recordPercent(writer, id, parts);
    writer.record('taxRate', { ...rate, id, archived: false, replacedById: null });
    if (isDefault) writer.record('business', { ...writer.business, defaultRateId: id });
    return id;
  });

/** From today unless a later day is given. It replaces a percentage for the same day. */
export const changePercent = (operator: Operator, change: { rateId: string; parts: TaxPart[]; from?: Day }) =>
  write(operator, (writer) => recordPercent(writer, change.rateId, change.parts, change.from));

/** The rates that can be chosen, as they stand today. */
export async function listRates(operator: Operator): Promise<AppliedRate[]> {
  const workplace = await readWorkplace(operator);
  const { book } = await readStoreRates(operator.till.db, workplace);
  return [...book.rates.values()]
    .filter(({ archived }) => !archived)
    .flatMap(({ id }) => rateOnDay(book, id, workplace.day) ?? [])
    .sort((a, b) => a.name.localeCompare(b.name));
}
