import { productsOfLines } from '@point-sale/core/log/kind';
import { mergeEdits } from '@point-sale/core/log/merge';
import { saleSubject } from '@point-sale/core/log/subjects';
import { costOfQuantity } from '@point-sale/core/money/arithmetic';
import { Refusal } from '@point-sale/core/refusal';
import { approverOf, missingApproval } from '@point-sale/core/sales/approval';
import type { Cart } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import { saleHistory } from '@point-sale/core/sales/refunds';
import { cashStepFor, settleInFull, type Tender } from '@point-sale/core/sales/settlement';
import { requireOwnProducts } from '../catalog/own-products';
import { inDrawer } from '../drawer/move-cash';
import { hasChange, readSubject } from '../log/changes';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';
import { readUnitCosts } from '../stock/costs';
import { afterCounts } from '../stock/ordering';
import { letterheadOf } from './letterhead';
import { requireTodaysRates } from './offers';
import { storedCart } from './open-cart';

/** Saves the cart exactly as it was shown, and returns the sale. Selling one cart again does nothing. */
export const sell = (operator: Operator, cart: Cart, tenders: readonly Tender[], shownCashStep?: number) =>
  write(operator, async (writer) => {
    const { db, settings } = writer;
    if (await hasChange(db, cart.id)) return saleHistory(await readSubject(db, saleSubject(cart.id)));
    if (!writer.can('approve') && missingApproval(cart, settings.maxCashierDiscountPct)) {
      throw new Refusal('needsApproval', 'A manager must approve this sale.');
    }
    await requireTodaysRates(writer, cart);
    const priced = priceCart(cart);
    const cashStep = cashStepFor(priced.total, shownCashStep ?? settings.cashStep);
    const taken = tenders.map(({ takenBy, ...tender }) =>
      takenBy === operator.userId ? tender : { ...tender, takenBy },
    );
    const productIds = productsOfLines(cart);
    await requireOwnProducts(writer, productIds);
    const unitCosts = await readUnitCosts(db, productIds);
    const lines = priced.lines.map((line) => {
      const unitCost = unitCosts.get(line.productId ?? '') ?? 0;
      return { ...line, unitCost, cost: costOfQuantity(unitCost, line.qty, operator.till.currencyDigits) };
    });
    const sale = {
      ...priced,
      ...settleInFull(priced.total, taken, cashStep),
      lines,
      cashStep,
      number: await writer.nextNumber(),
      day: writer.day,
      ...inDrawer(writer),
      letterhead: letterheadOf(writer),
      exemption: cart.exemption,
      discountLimit: settings.maxCashierDiscountPct,
    };
    await storedCart(operator.storeId).clear(db);
    const after = await afterCounts(db, productIds, writer.now);
    const approverId = approverOf(cart, settings.maxCashierDiscountPct);
    writer.record('sale', sale, { id: cart.id, after, approverId });
    return saleHistory(mergeEdits(writer.changes));
  });
