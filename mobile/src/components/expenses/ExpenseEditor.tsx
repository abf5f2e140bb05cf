import type { Expense } from '@point-sale/core/expenses/schemas';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { deleteExpense, listExpenseCategories } from '@point-sale/till/expenses/expenses';
import { listRates } from '@point-sale/till/tax/rates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayField, FieldRow, NumberField, TextField, wideHalf } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { PhotoField } from '@/components/photos/PhotoField';
import { goBack } from '@/components/shared/Screen';
import { useRateText } from '@/components/taxes/useRateText';
import { IconButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Select } from '@/components/ui/Select';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { confirm } from '@/stores/feedback';
import { useExpenseForm, type ExpenseForm } from './useExpenseForm';

const USUAL_CATEGORIES = ['Rent', 'Utilities', 'Wages', 'Supplies', 'Transport', 'Repairs'];

function CategoryField({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const { data: used = [] } = useTillQuery(listExpenseCategories);
  const categories = [...new Set([...used, ...USUAL_CATEGORIES.map((name) => t(name))])];
  return (
    <View className="gap-2">
      <TextField form={form} name="category" label={t('Category')} />
      <ChipGroup
        scroll
        label={t('Usual categories')}
        options={categories.map((name) => ({ value: name, label: name }))}
        value={useWatch({ control: form.control, name: 'category' })}
        onChange={(name) => form.setValue('category', name, { shouldDirty: true, shouldValidate: true })}
      />
    </View>
  );
}

/** The rate that the expense `stored` stays on offer, whatever has become of it since. */
function PaidRateField({ form, stored }: { form: ExpenseForm; stored?: AppliedRate | null }) {
  const { t } = useTranslation();
  const text = useRateText();
  const chosen = useWatch({ control: form.control, name: 'rate' });
  const { data: current = [] } = useTillQuery(listRates);
  const offered = stored ? [stored, ...current.filter(({ id }) => id !== stored.id)] : current;
  const rates = offered.filter((rate) => ratePct(rate) > 0);
  if (rates.length === 0) return null;
  return (
    <Select<string | null>
      label={t('Tax rate')}
      options={[
        { value: null, label: t('None') },
        ...rates.map((rate) => ({ value: rate.id, label: text.name(rate) })),
      ]}
      value={chosen?.id ?? null}
      onChange={(rateId) => {
        form.setValue('tax', '');
        form.setValue('rate', rates.find(({ id }) => id === rateId) ?? null, { shouldDirty: true });
      }}
      className={wideHalf}
    />
  );
}

export function ExpenseEditor({ expense }: { expense?: Expense }) {
  const { t } = useTranslation();
  const { operator, formats, day: today } = useShop();
  const form = useExpenseForm(expense);

  const remove = useAction(async (id: string) => {
    const question = {
      title: t('Delete this expense?'),
      message: t('It leaves the list and the tax report.'),
      confirmLabel: t('Delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    // Its edits no longer need a question before leaving.
    form.reset(form.getValues());
    await deleteExpense(operator, id);
    goBack('/expenses');
  });

  return (
    <FormScreen
      form={form}
      title={expense ? t('Edit expense') : t('New expense')}
      back="/expenses"
      actions={
        expense && (
          <IconButton icon="trash-2" label={t('Delete expense')} onPress={() => remove.run(expense.id)} />
        )
      }
    >
      <FieldRow>
        <NumberField
          form={form}
          name="amount"
          label={t('Amount')}
          trailing={formats.currency}
          className={wideHalf}
        />
        <DayField form={form} name="day" label={t('Date')} latest={today} className={wideHalf} />
      </FieldRow>
      <CategoryField form={form} />
      <FieldRow>
        <PaidRateField form={form} stored={expense?.rate} />
        <NumberField
          form={form}
          name="tax"
          label={t('Tax included')}
          hint={t('As on the receipt, if you can reclaim it.')}
          trailing={formats.currency}
          className={wideHalf}
        />
      </FieldRow>
      <TextField form={form} name="note" label={t('Note')} multiline />
      <PhotoField form={form} name="photo" label={t('Receipt photo')} />
    </FormScreen>
  );
}
