import { expense as rules, type Expense } from '@point-sale/core/expenses/schemas';
import { taxIncludedIn } from '@point-sale/core/expenses/tax';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { saveExpense } from '@point-sale/till/expenses/expenses';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { goBack } from '@/components/shared/Screen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { typedNumber } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';

function formSchema(formats: NumberFormats) {
  const { day, category, note, photo, rate, amount, tax } = rules.shape;
  return z.object({
    day,
    category,
    note,
    photo,
    rate,
    amount: typedNumber(formats, 'money', amount),
    tax: typedNumber(formats, 'money', tax, 0),
  });
}

export type ExpenseForm = ReturnType<typeof useExpenseForm>;

/** Once a rate is chosen, it proposes the tax whenever the amount or the rate changes. */
export function useExpenseForm(expense?: Expense) {
  const { t } = useTranslation();
  const { operator, formats, day } = useShop();
  const [id] = useState(() => expense?.id ?? operator.till.newId());
  const schema = formSchema(formats);
  const typed = (value = 0) => (value === 0 ? '' : formats.editable('money', value));
  const blank = { day, category: '', note: '', photo: null, rate: null };

  const form = useRecordForm(
    schema,
    {
      record: { ...blank, ...expense, amount: typed(expense?.amount), tax: typed(expense?.tax) },
      isNew: !expense,
    },
    async (changed) => {
      await saveExpense(operator, { ...changed, id });
      notify(t('Expense saved.'));
      goBack('/expenses');
    },
  );
  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback: ({ name, values: { amount, rate } }) => {
        if (!rate || (name !== 'amount' && name !== 'rate')) return;
        const paid = schema.shape.amount.safeParse(amount);
        if (paid.success) form.setValue('tax', typed(taxIncludedIn(paid.data, rate)), { shouldDirty: true });
      },
    }),
  );
  return form;
}
