import { expense as expenseSchema, type Expense } from '@point-sale/core/expenses/schemas';
import { taxIncludedIn } from '@point-sale/core/expenses/tax';
import * as field from '@point-sale/core/fields';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { deleteExpense, listExpenseCategories, saveExpense } from '@point-sale/till/expenses/expenses';
import { listRates } from '@point-sale/till/tax/rates';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DayField, FieldRow, NumberField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { PhotoField } from '@/components/photos/PhotoField';
import { goBack } from '@/components/shared/Screen';
import { IconButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Select } from '@/components/ui/Select';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { typedNumber, useZodForm } from '@/hooks/useZodForm';
import { confirm, notify } from '@/stores/feedback';

const USUAL_CATEGORIES = ['Rent', 'Utilities', 'Wages', 'Supplies', 'Transport', 'Repairs'];

export function ExpenseEditor({ expense }: { expense?: Expense }) {
  const { t } = useTranslation();
  const { operator, formats, day: today } = useShop();
  const [id] = useState(() => expense?.id ?? operator.till.newId());
  const used = useTillQuery(listExpenseCategories).data ?? [];
  const current = useTillQuery(listRates).data ?? [];

  const { day, category, note, photo, rate } = expenseSchema.shape;
  const amount = typedNumber(formats, 'money', field.positiveAmount);
  const schema = z.object({
    day,
    category,
    note,
    photo,
    rate,
    amount,
    tax: typedNumber(formats, 'money', field.amount, 0),
  });
  const typed = (value = 0) => (value === 0 ? '' : formats.editable('money', value));
  const blank = { day: today, category: '', note: '', photo: null, rate: null };
  const form = useZodForm(
    schema,
    { ...blank, ...expense, amount: typed(expense?.amount), tax: typed(expense?.tax) },
    async (values) => {
      await saveExpense(operator, { ...values, id });
      notify(t('Expense saved.'));
      goBack('/expenses');
    },
  );
  const [chosenCategory, chosenRate] = useWatch({ control: form.control, name: ['category', 'rate'] });

  function proposeTax(amountText: string, taxRate: AppliedRate | null = null) {
    const paid = amount.safeParse(amountText);
    if (taxRate && paid.success)
      form.setValue('tax', typed(taxIncludedIn(paid.data, taxRate)), { shouldDirty: true });
  }
  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        if (name === 'amount' || name === 'rate') proposeTax(values.amount, values.rate);
      },
    }),
  );

  const remove = useAction(async () => {
    const question = {
      title: t('Delete this expense?'),
      message: t('It leaves the list and the tax report.'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('Delete'), danger: true }))) return;
    // Its edits no longer need a question before leaving.
    form.reset(form.getValues());
    await deleteExpense(operator, id);
    goBack('/expenses');
  });

  // The rate that the expense stored stays on offer, whatever has become of it since.
  const rates = [
    ...(expense?.rate ? [expense.rate] : []),
    ...current.filter((one) => one.id !== expense?.rate?.id),
  ].filter((one) => ratePct(one) > 0);
  const categories = [...new Set([...used, ...USUAL_CATEGORIES.map((name) => t(name))])];
  return (
    <FormScreen
      form={form}
      title={expense ? t('Edit expense') : t('New expense')}
      back="/expenses"
      actions={expense && <IconButton icon="trash-2" label={t('Delete expense')} onPress={remove.run} />}
    >
      <FieldRow>
        <NumberField
          form={form}
          name="amount"
          label={t('Amount')}
          trailing={formats.currency}
          className="grow basis-40"
        />
        <DayField form={form} name="day" label={t('Date')} latest={today} className="grow basis-40" />
      </FieldRow>
      <TextField form={form} name="category" label={t('Category')} />
      <ChipGroup
        scroll
        label={t('Usual categories')}
        options={categories.map((name) => ({ value: name, label: name }))}
        value={chosenCategory}
        onChange={(name) => form.setValue('category', name, { shouldDirty: true, shouldValidate: true })}
      />
      <FieldRow>
        {rates.length > 0 && (
          <Select<string | null>
            label={t('Tax rate')}
            options={[
              { value: null, label: t('None') },
              ...rates.map((one) => ({
                value: one.id,
                label: one.name,
                hint: formats.percent(ratePct(one)),
              })),
            ]}
            value={chosenRate?.id ?? null}
            onChange={(rateId) => {
              form.setValue('tax', '');
              form.setValue('rate', rates.find((one) => one.id === rateId) ?? null, { shouldDirty: true });
            }}
            className="grow basis-40"
          />
        )}
        <NumberField
          form={form}
          name="tax"
          label={t('Tax included')}
          hint={t('As on the receipt, if you can reclaim it.')}
          trailing={formats.currency}
          className="grow basis-40"
        />
      </FieldRow>
      <TextField form={form} name="note" label={t('Note')} multiline />
      <PhotoField form={form} name="photo" label={t('Receipt photo')} />
    </FormScreen>
  );
}
