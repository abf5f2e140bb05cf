import { listCategories } from '@point-sale/till/catalog/categories';
import { useTillQuery } from '@/hooks/useTillQuery';

/** The id of the category that a list is narrowed to, or null once that category has been deleted. */
export function useLiveCategory(chosenId?: string | null): string | null {
  const { data: categories } = useTillQuery(listCategories);
  return categories?.find(({ id }) => id === chosenId)?.id ?? null;
}
