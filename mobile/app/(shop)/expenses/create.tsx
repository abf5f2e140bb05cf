import { ExpenseEditor } from '@/components/expenses/ExpenseEditor';

export default function NewExpense() {
  return <ExpenseEditor />;
}
