import { filingPeriod } from '@point-sale/core/filing/rhythm';
import { addDays } from '@point-sale/core/time/days';
import { saveBusiness } from '@point-sale/till/business/business';
import { saveExpense } from '@point-sale/till/expenses/expenses';
import { fileReturn } from '@point-sale/till/filing/file';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { editTax } from '@point-sale/till/tax/edit-taxes';
import { listTaxes } from '@point-sale/till/tax/taxes';

/** Files the last quarter. A bill from it then turns up, which gives the next return an adjustment. */
export async function seedFiling(owner: Operator): Promise<void> {
  const { day, business } = await readWorkplace(owner);
  const filingRhythm = { months: 3, firstMonth: Number(addDays(day, -31).slice(5, 7)) } as const;
  const through = addDays(filingPeriod(filingRhythm, day).from, -1);
  await saveBusiness(owner, { reclaimsTax: true, filingRhythm });
  for (const { id } of await listTaxes(owner)) await editTax(owner, id, { number: business.taxNumber });
  await fileReturn(owner, { through, reference: '0000 1234 5678' });

  const bill = { day: addDays(through, -9), category: 'Repairs', note: 'Found in the van', amount: 8400 };
  await saveExpense(owner, { ...bill, id: owner.till.newId(), rateId: business.defaultRateId });
}
