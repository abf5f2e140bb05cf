import type { VendorEntry } from '@point-sale/core/purchasing/schemas';
import { Refusal } from '@point-sale/core/refusal';
import { hasChange } from '../log/changes';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { requireNotFuture, requireVendor } from './purchases';

type Essentials = Pick<VendorEntry, 'vendorId' | 'type' | 'amount'>;

export interface VendorEntryInput
  extends Essentials, Partial<Omit<VendorEntry, keyof Essentials | 'purchaseId'>> {
  /** Chosen when the form opens, so that a double tap makes one entry. */
  id: string;
}

async function requireNoOpeningBalance({ db }: Writer, vendorId: string) {
  const opening = await db
    .selectFrom('vendorLedger')
    .select('id')
    .where((row) => row.and({ vendorId, type: 'opening', state: 'standing' }))
    .executeTakeFirst();
  if (opening)
    throw new Refusal('openingExists', 'This vendor already has an opening balance. Reverse it first.');
}

export async function recordEntry(
  writer: Writer,
  { id, vendorId, type, amount, ...details }: VendorEntryInput,
) {
  const { day = writer.day, tax = 0, method = null, reference = '', note = '' } = details;
  requireNotFuture(day, writer.day);
  if (type === 'opening') await requireNoOpeningBalance(writer, vendorId);
  const entry = { vendorId, purchaseId: id, type, day, amount, tax, method, reference, note };
  return writer.record('vendorEntry', entry, { id });
}

/** A payment, a credit note, a charge, money refunded by the vendor, or an opening balance. */
export const addVendorEntry = (operator: Operator, input: VendorEntryInput) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    if (await hasChange(writer.db, input.id)) return input.id;
    await requireVendor(writer.db, input.vendorId);
    return recordEntry(writer, input);
  });
