import { addDays } from '@point-sale/core/time/days';
import { saveExpense } from '@point-sale/till/expenses/expenses';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';

/** `amount` is in major units, and comes round every `every` days, last `ago` days ago. */
const bills = [
  { category: 'Rent', note: 'Shop and storeroom', amount: 950, every: 30, ago: 5, taxed: false },
  { category: 'Utilities', note: 'Electricity', amount: 168, every: 30, ago: 12, taxed: true },
  { category: 'Utilities', note: 'Phone and broadband', amount: 42, every: 30, ago: 3, taxed: true },
  { category: 'Supplies', note: 'Till rolls and bags', amount: 27, every: 14, ago: 1, taxed: true },
  { category: 'Cleaning', note: 'Windows and floor', amount: 35, every: 7, ago: 2, taxed: false },
  { category: 'Repairs', note: 'Fridge door seal', amount: 84, every: 90, ago: 17, taxed: true },
];

/** The running costs of the operator's store over the last `days` days, taxed at the business's default rate. */
export async function seedExpenses(operator: Operator, days: number): Promise<void> {
  const { till } = operator;
  const { day: today, business } = await readWorkplace(operator);
  for (const { category, note, every, taxed, ...bill } of bills) {
    const amount = bill.amount * 10 ** till.currencyDigits;
    const rateId = taxed ? business.defaultRateId : null;
    for (let ago = bill.ago; ago < days; ago += every) {
      await saveExpense(operator, {
        id: till.newId(),
        day: addDays(today, -ago),
        category,
        note,
        amount,
        rateId,
      });
    }
  }
}
