import { isPartOfName } from '@point-sale/core/sales/entry';
import { findByCode, listProducts, type ProductView } from '../catalog/product-queries';
import type { Operator } from '../operations/operator';

/** What Enter in the search box means: the product with that code, or else up to two with that in their name. */
export async function findForSale(operator: Operator, entry: string): Promise<ProductView[]> {
  const coded = await findByCode(operator, entry);
  if (coded) return [coded];
  const found = await listProducts(operator, { text: entry, limit: 2 });
  return found.some(({ name }) => isPartOfName(entry, name)) ? found : [];
}
