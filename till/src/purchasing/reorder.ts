import { groupBy } from '@point-sale/core/collections';
import { LIMITS } from '@point-sale/core/limits';
import { unitsIn } from '@point-sale/core/purchasing/packs';
import { suggestedPacks } from '@point-sale/core/purchasing/reorder';
import { Refusal } from '@point-sale/core/refusal';
import { anyOf } from '../database/bulk';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';
import { recordOrder } from './orders';
import { readSupply, type Supply } from './supply';

export interface ReorderSuggestion extends Supply {
  productId: string;
  packs: number;
  units: number;
}

export function suggestReorder(supply: Supply): ReorderSuggestion {
  const { id: productId, reorderLevel, stockQty } = supply.product;
  const packs = suggestedPacks({ ...supply, reorderLevel, stockQty });
  return { ...supply, productId, packs, units: unitsIn({ packs }, supply.packSize) };
}

export const readReorderSuggestions = async (operator: Operator, productIds: readonly string[]) =>
  (await readSupply(operator, productIds)).map(suggestReorder);

/**
 * Makes one draft per vendor, and one with no vendor for products that were never delivered. A product
 * that is already on a draft stays there. Returns the ids of the drafts that hold the products.
 */
export async function reorderAll(operator: Operator, productIds: readonly string[]): Promise<string[]> {
  const suggestions = await readReorderSuggestions(operator, productIds);
  return write(operator, async (writer) => {
    // Read inside the write, so that a double tap finds the first tap's drafts.
    const drafted = await writer.db
      .selectFrom('awaitedLines')
      .select(['productId', 'orderId'])
      .where('productId', 'in', anyOf(suggestions.map(({ productId }) => productId)))
      .where('draft', '=', 1)
      .execute();
    const draftOf = new Map(drafted.map(({ productId, orderId }) => [productId, orderId]));
    const orderIds = new Set(draftOf.values());
    const wanted = suggestions.filter(({ productId }) => !draftOf.has(productId));
    for (const [vendorId, lines] of groupBy(wanted, ({ vendorId }) => vendorId)) {
      while (lines.length > 0) {
        orderIds.add(
          await recordOrder(writer, { vendorId, lines: lines.splice(0, LIMITS.linesPerDocument) }),
        );
      }
    }
    return [...orderIds];
  });
}

/** Returns the id of a draft that holds the product, to open at `/orders/[id]/edit`. */
export async function reorderProduct(operator: Operator, productId: string): Promise<string> {
  const [orderId] = await reorderAll(operator, [productId]);
  if (!orderId) throw new Refusal('invalid', 'This store has no such product.');
  return orderId;
}
