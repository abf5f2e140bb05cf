import { foldText } from '@point-sale/core/catalog/search';
import { Refusal } from '@point-sale/core/refusal';
import { needsReplacement } from '@point-sale/core/tax/archiving';
import { rateOnDay } from '@point-sale/core/tax/lookup';
import { taxPercentId, type AppliedRate, type TaxPart, type TaxRate } from '@point-sale/core/tax/schemas';
import type { Day } from '@point-sale/core/time/days';
import { topics } from '../log/news';
import { readRecord, readRecords } from '../log/records';
import { readWorkplace, type Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { readStoreRates } from './rate-book';
import { pickTaxes, readTaxList } from './taxes';
import { readRateUsage } from './usage';

/** Each part names its tax, which is added to the business's list if it is new. A lone one may leave that to the rate. */
async function recordPercent(writer: Writer, rate: TaxRate, given: TaxPart[], from = writer.day) {
  const { record, day } = writer;
  const parts = rate.kind === 'standard' ? await pickTaxes(writer, rate, given) : given;
  const rateId = rate.id;
  record('taxPercent', { id: taxPercentId(rateId, from), rateId, from, day, parts, withdrawn: false });
}

async function requireRate({ db }: Writer, id: string): Promise<TaxRate> {
  const rate = await readRecord(db, 'taxRate', id);
  if (!rate) throw new Refusal('noSuchRate', 'There is no such rate.');
  return rate;
}

/** Receipts, reports and the catalog's CSV tell rates apart by name. */
async function requireOwnName({ db }: Writer, rate: TaxRate) {
  const { taxRate: rates } = await readRecords(db, ['taxRate']);
  const isNamesake = (other: TaxRate) =>
    other.id !== rate.id && !other.archived && foldText(other.name) === foldText(rate.name.trim());
  if (!rate.archived && rates.some(isNamesake))
    throw new Refusal('nameTaken', 'There is already a rate with that name.').at('name');
}

export const createRate = (
  operator: Operator,
  { parts, isDefault, ...details }: Omit<AppliedRate, 'id'> & { isDefault?: boolean },
) =>
  write(operator, async (writer) => {
    const id = writer.newId();
    const rate = { ...details, id, archived: false, replacedById: null };
    // The percentage goes first, so that no tablet sees the rate without one.
    await recordPercent(writer, rate, parts);
    await requireOwnName(writer, rate);
    writer.record('taxRate', rate);
    if (isDefault) writer.edit('business', writer.business, { defaultRateId: id });
    return id;
  });

export const editRate = (
  operator: Operator,
  id: string,
  fields: Partial<Pick<TaxRate, 'name' | 'kind' | 'inclusive'>>,
) =>
  write(operator, async (writer) => {
    const rate = await requireRate(writer, id);
    const isRenamed = fields.name !== undefined && fields.name !== rate.name;
    const keepsTax = isRenamed && (await readTaxList(writer.db)).ofUnnamedPart.has(id);
    const formerName = rate.formerName ?? (keepsTax ? rate.name : undefined);
    await requireOwnName(writer, writer.edit('taxRate', rate, { ...fields, formerName }));
  });

/** Whatever names the rate follows the link to its replacement, so no product is edited. */
export const archiveRate = (operator: Operator, id: string, replacedById: string | null) =>
  write(operator, async (writer) => {
    const rate = await requireRate(writer, id);
    if (replacedById === null) {
      if ((await readRateUsage(writer.db, writer)).isInUse(id)) throw needsReplacement();
    } else if ((await requireRate(writer, replacedById)).archived) {
      throw new Refusal('invalid', 'Choose a rate that is not archived.').at('replacedById');
    }
    writer.edit('taxRate', rate, { archived: true, replacedById });
  });

/** From today unless a later day is given. It replaces a percentage for the same day. */
export const changePercent = (operator: Operator, change: { rateId: string; parts: TaxPart[]; from?: Day }) =>
  write(operator, async (writer) =>
    recordPercent(writer, await requireRate(writer, change.rateId), change.parts, change.from),
  );

export const withdrawPercent = (operator: Operator, percentId: string) =>
  write(operator, async ({ db, edit, day }) => {
    const percent = await readRecord(db, 'taxPercent', percentId);
    if (percent) edit('taxPercent', percent, { day, withdrawn: true });
  });

/** The rates that can be chosen, as they stand today. */
export async function listRates(operator: Operator): Promise<AppliedRate[]> {
  const workplace = await readWorkplace(operator);
  const { book } = await readStoreRates(operator.till.db, workplace);
  return [...book.rates.values()]
    .filter(({ archived }) => !archived)
    .flatMap(({ id }) => rateOnDay(book, id, workplace.day) ?? [])
    .sort((a, b) => a.name.localeCompare(b.name));
}
listRates.reads = topics();
