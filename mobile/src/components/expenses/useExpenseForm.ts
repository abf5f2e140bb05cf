import { expense as rules, type Expense, type TypedTaxes } from '@point-sale/core/expenses/schemas';
import { typedTaxesOf } from '@point-sale/core/expenses/tax';
import { LIMITS } from '@point-sale/core/limits';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { saveExpense } from '@point-sale/till/expenses/expenses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { goBack } from '@/components/shared/Screen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { typedNumber } from '@/lib/typed-numbers';
import { notify } from '@/stores/feedback';

function formSchema(formats: NumberFormats) {
  const { day, category, note, photo, rate, amount, tax } = rules.shape;
  return z.object({
    day,
    category,
    note,
    photo,
    rate,
    fromDrawer: z.boolean(),
    amount: typedNumber(formats, 'money', amount),
    typedTaxes: z.array(typedNumber(formats, 'money', tax, null)),
  });
}

/** A text for every part that a rate can have, blank where the tax is worked out. */
export const taxTexts = (formats: NumberFormats, typed: TypedTaxes) =>
  Array.from({ length: LIMITS.partsPerRate }, (_, part) => typed[part] ?? null).map((tax) =>
    tax === null ? '' : formats.editable('money', tax),
  );

export type ExpenseForm = ReturnType<typeof useExpenseForm>;

export function useExpenseForm(expense?: Expense) {
  const { t } = useTranslation();
  const { operator, formats, day } = useShop();
  const [id] = useState(() => expense?.id ?? operator.till.newId());
  const record = {
    ...{ day, category: '', note: '', photo: null, rate: null, fromDrawer: false },
    ...expense,
    amount: expense ? formats.editable('money', expense.amount) : '',
    typedTaxes: taxTexts(formats, expense ? typedTaxesOf(expense) : []),
  };

  return useRecordForm(
    formSchema(formats),
    { record, isNew: !expense },
    async ({ rate, ...changed }, { values }) => {
      // Typed figures mean nothing apart from the rate that they were typed under.
      const tax = (rate !== undefined || changed.typedTaxes) && {
        rateId: values.rate?.id ?? null,
        typedTaxes: values.typedTaxes,
      };
      await saveExpense(operator, { ...changed, ...tax, id });
      notify(t('Expense saved.'));
      goBack('/expenses');
    },
  );
}
