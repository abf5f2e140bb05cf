import { parseOrRefuse, unitCost as costRule } from '@point-sale/core/fields';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { vendorCodeKey, type ProductVendor } from '@point-sale/core/purchasing/listings';
import { costOfPack } from '@point-sale/core/purchasing/packs';
import { Refusal } from '@point-sale/core/refusal';
import { lostZeros } from '../../catalog/file/digits';
import { requirePermission, type Operator } from '../../operations/operator';
import { writeInSlices } from '../../operations/write';
import type { Table } from '../../spreadsheet/table';
import { inTurns, type Progress } from '../../spreadsheet/turns';
import { recordListings, termsAfter, type Terms } from '../listings';
import { readProductVendors } from '../product-vendors';
import { readVendorBook, requireVendor } from '../purchases';
import { readPriceColumns, type ChosenColumns, type PriceColumns } from './columns';
import { readMatcher, type Candidate } from './matching';
import { readPriceRows, type PriceRow } from './rows';

/** What importing one row would do. */
export type PlannedPrice = { id: string; row: PriceRow } & (
  | { outcome: 'unknown' }
  | { outcome: 'error'; fault: NonNullable<PriceRow['fault']> }
  | {
      outcome: 'new' | 'changed' | 'unchanged';
      product: Candidate;
      before: Terms | null;
      after: Terms;
      /** Only what the file says, so that an edit made since the preview stands. */
      stated: Partial<Terms>;
    }
);

/** Whether a pack's cost is nearer, as a ratio, to what one unit is known to cost than to what the pack would. */
function looksLikeOneUnit({ packSize, packCost }: Terms, before: Terms | null, { unitCost }: Candidate) {
  const known = before?.packCost ? costOfPack({ ...before, packCost: before.packCost }) : (unitCost ?? 0);
  return packSize > 2 * ONE_UNIT && (packCost ?? 0) < known * Math.sqrt(packSize / ONE_UNIT);
}

function planPrice(row: PriceRow, product: Candidate, before: ProductVendor | null, columns: PriceColumns) {
  const { packSize, unitCost } = row;
  const code = lostZeros(vendorCodeKey(row.code ?? ''), before?.code ?? '') ? undefined : row.code;
  const size = packSize ?? before?.packSize ?? ONE_UNIT;
  const packCost =
    row.packCost ??
    (unitCost && parseOrRefuse(costRule, costOfPack({ packSize: ONE_UNIT, packCost: unitCost }, size)));
  const stated = { code, packSize, packCost };
  const after = termsAfter(before, stated);
  if (row.packCost && columns.mayBePerUnit && looksLikeOneUnit(after, before, product)) {
    throw new Refusal(
      'ambiguous',
      'This looks like the cost of one unit, not of a pack. Choose its column under Cost per unit, or again under Cost per pack if it is right.',
    );
  }
  const isSame = (['code', 'packSize', 'packCost'] as const).every(
    (field) => before?.[field] === after[field],
  );
  return {
    outcome: !before ? 'new' : isSame ? 'unchanged' : 'changed',
    product,
    before,
    after,
    stated,
  } as const;
}

export type PriceListPreview = Awaited<ReturnType<typeof previewPriceList>>;

/** It has no rows while its columns have a question. A price list adds no products, and changes no shelf price. */
export async function previewPriceList(
  operator: Operator,
  { vendorId, table, chosen = {} }: { vendorId: string; table: Table; chosen?: ChosenColumns },
  onProgress?: Progress,
) {
  const { db } = operator.till;
  const context = { ...(await requirePermission(operator, 'purchase')), db };
  const { currency } = context.business;
  const vendor = await requireVendor(db, vendorId);
  const vendorIds = (await readVendorBook(db)).idsOf(vendor.id);
  const columns = readPriceColumns(table, currency, chosen);
  const planned: PlannedPrice[] = [];
  const rowOfProduct = new Map<string, number>();

  async function plan(rows: PriceRow[]) {
    const matches = rows.map(await readMatcher(context, vendorIds, rows));
    const knownOf = await readProductVendors(
      db,
      matches.flat().map(({ id }) => id),
    );
    function outcomeOf(row: PriceRow, [product, another]: Candidate[] = []) {
      // A wrong cost does not matter in a row that is left out anyway. A wrong code may be why it is.
      if (!product && !/code|sku/.test(row.fault?.field ?? '')) return { outcome: 'unknown' } as const;
      if (row.fault) return { outcome: 'error', fault: row.fault } as const;
      if (!product || another)
        throw new Refusal('ambiguous', 'Several products match this row. Give it a barcode.');
      const number = rowOfProduct.get(product.id);
      if (number)
        throw new Refusal('repeated', 'Row {{number}} is also {{name}}.', { number, name: product.name });
      rowOfProduct.set(product.id, row.number);
      const before = knownOf(product.id).vendors.find((other) => other.vendorId === vendor.id) ?? null;
      return planPrice(row, product, before, columns);
    }
    for (const [index, row] of rows.entries()) {
      const id = String(row.number);
      try {
        planned.push({ id, row, ...outcomeOf(row, matches[index]) });
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        planned.push({ id, row, outcome: 'error', fault: { refusal } });
      }
    }
  }
  if (!columns.question) {
    const rows = await readPriceRows(table, columns, currency, (done) => onProgress?.(done / 2));
    await inTurns(rows, plan, (done) => onProgress?.((1 + done) / 2));
  }
  return { ...columns, planned };
}

export const pricesToSave = (planned: readonly PlannedPrice[]) =>
  planned.flatMap((plan) =>
    plan.outcome === 'new' || plan.outcome === 'changed'
      ? { ...plan.stated, productId: plan.product.id }
      : [],
  );

/** Saves in slices that give way to the till. One that is cut short is finished by importing the file again. */
export async function applyPriceList(
  operator: Operator,
  { vendorId, planned }: { vendorId: string; planned: readonly PlannedPrice[] },
  onProgress?: Progress,
): Promise<number> {
  const prices = pricesToSave(planned);
  let saved = 0;
  await writeInSlices(operator, prices, async (writer, slice) => {
    const vendor = await requireVendor(writer.db, vendorId);
    await recordListings(
      writer,
      slice.map((price) => ({ ...price, vendorId: vendor.id })),
    );
    saved += slice.length;
    onProgress?.(saved / prices.length);
  });
  return saved;
}
