import { listCategories } from '@point-sale/till/catalog/categories';
import { useEffect } from 'react';
import { useTillQuery } from '@/hooks/useTillQuery';

/** The categories that a list can be narrowed to. `onDeleted` must let go of the chosen one, or the list stays empty. */
export function useCategoryChoices(chosenId: string | null | undefined, onDeleted: () => void) {
  const { data: categories } = useTillQuery(listCategories);
  useEffect(() => {
    if (chosenId && categories?.every(({ id }) => id !== chosenId)) onDeleted();
  }, [categories, chosenId, onDeleted]);
  return categories ?? [];
}
