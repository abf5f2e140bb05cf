import { readExpense } from '@point-sale/till/expenses/expenses';
import { useLocalSearchParams } from 'expo-router';
import { DeletedExpense } from '@/components/expenses/DeletedExpense';
import { ExpenseEditor } from '@/components/expenses/ExpenseEditor';
import { Loaded } from '@/components/shared/Loaded';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function EditExpense() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTillQuery(readExpense, id, { evenIfDeleted: true })}>
      {(expense) =>
        expense.archived ? (
          <DeletedExpense expense={expense} />
        ) : (
          <ExpenseEditor key={expense.id} expense={expense} />
        )
      }
    </Loaded>
  );
}
