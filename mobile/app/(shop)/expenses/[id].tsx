import { readExpense } from '@point-sale/till/expenses/expenses';
import { useLocalSearchParams } from 'expo-router';
import { ExpenseEditor } from '@/components/expenses/ExpenseEditor';
import { Loaded } from '@/components/shared/Loaded';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function EditExpense() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTillQuery(readExpense, id)}>
      {(expense) => <ExpenseEditor key={expense.id} expense={expense} />}
    </Loaded>
  );
}
