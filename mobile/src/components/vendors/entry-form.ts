import { waysToPay } from '@point-sale/core/drawer/cash';
import * as field from '@point-sale/core/fields';
import { sumBy } from '@point-sale/core/money/arithmetic';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { vendorEntry, type VendorEntryType } from '@point-sale/core/purchasing/ledger-schemas';
import type { Operator } from '@point-sale/till/operations/operator';
import { listAwaitingCredit } from '@point-sale/till/purchasing/awaiting';
import { listBills } from '@point-sale/till/purchasing/bills';
import { readVendor } from '@point-sale/till/purchasing/vendors';
import { topics } from '@point-sale/till/syncing/status';
import { z } from 'zod';
import type { ZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';

const { day, reference, note } = vendorEntry.shape;

export const entrySchema = (formats: NumberFormats, type: VendorEntryType) =>
  z.object({
    ...{ day, reference, note },
    method: z.enum(waysToPay).nullable(),
    amount: typedNumber(formats, 'money', type === 'opening' ? field.signedAmount : field.positiveAmount),
    rateId: field.id.nullable(),
    tax: typedNumber(formats, 'money', field.amount, null),
    billIds: z.array(field.id),
    returnIds: z.array(field.id),
  });
type Schema = ReturnType<typeof entrySchema>;
export type EntryForm = ZodForm<z.input<Schema>, z.output<Schema>>;

/** A vendor's account, with what an entry could name. */
export async function openAccount(operator: Operator, vendorId: string) {
  const vendor = await readVendor(operator, vendorId);
  const { bills } = await listBills(operator, vendorId);
  return vendor && { vendor, bills, returns: await listAwaitingCredit(operator, { vendorId }) };
}
openAccount.reads = topics('purchasing');
export type Account = NonNullable<Awaited<ReturnType<typeof openAccount>>>;

export const openOn = ({ bills }: Account, ids: readonly string[]) =>
  sumBy(bills, ({ id, open }) => (ids.includes(id) ? open : 0));

export const creditedBy = ({ returns }: Account, ids: readonly string[]) =>
  sumBy(returns, ({ id, total }) => (ids.includes(id) ? total : 0));
