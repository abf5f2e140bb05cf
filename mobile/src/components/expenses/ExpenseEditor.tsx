import { reclaimsTax } from '@point-sale/core/business/schemas';
import { categoryKey, type Expense } from '@point-sale/core/expenses/schemas';
import { listExpenseCategories } from '@point-sale/till/expenses/categories';
import { deleteExpense } from '@point-sale/till/expenses/expenses';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TaxDayField } from '@/components/filing/TaxDayField';
import { FieldRow, NumberField, TextField, ToggleField, wideHalf } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { PhotoField } from '@/components/photos/PhotoField';
import { goBack } from '@/components/shared/Screen';
import { IconButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { confirm } from '@/stores/feedback';
import { ExpenseTaxFields } from './ExpenseTaxFields';
import { useExpenseForm, type ExpenseForm } from './useExpenseForm';

const USUAL_CATEGORIES = ['Rent', 'Utilities', 'Wages', 'Supplies', 'Transport', 'Repairs'];

function CategoryField({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const { data: used = [] } = useTillQuery(listExpenseCategories);
  const typed = useWatch({ control: form.control, name: 'category' });
  const names = [...used, ...USUAL_CATEGORIES.map((name) => t(name))];
  const asListed = (name: string) => names.find((other) => categoryKey(other) === categoryKey(name)) ?? name;
  const categories = [...new Set(names.map(asListed))];
  return (
    <View className="gap-2">
      <TextField form={form} name="category" label={t('Category')} />
      <ChipGroup
        scroll
        label={t('Usual categories')}
        options={categories.map((name) => ({ value: name, label: name }))}
        value={asListed(typed)}
        onChange={(name) => form.setValue('category', name, { shouldDirty: true, shouldValidate: true })}
      />
    </View>
  );
}

export function ExpenseEditor({ expense }: { expense?: Expense }) {
  const { t } = useTranslation();
  const { operator, business, formats, drawer, day: today } = useShop();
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
        <TaxDayField form={form} name="day" label={t('Date')} latest={today} className={wideHalf} />
      </FieldRow>
      <CategoryField form={form} />
      {drawer && !expense && <ToggleField form={form} name="fromDrawer" label={t('Paid with drawer cash')} />}
      {reclaimsTax(business) && <ExpenseTaxFields form={form} stored={expense} />}
      <TextField form={form} name="note" label={t('Note')} multiline />
      <PhotoField form={form} name="photo" label={t('Receipt photo')} />
    </FormScreen>
  );
}
