import { saveProduct } from '@point-sale/till/catalog/products';
import { fileReturn } from '@point-sale/till/filing/file';
import { refundSale, voidSale } from '@point-sale/till/sales/undo';
import { countStock } from '@point-sale/till/stock/adjust';
import { changePercent, listRates } from '@point-sale/till/tax/rates';
import { ringUp } from '../harness/selling';
import { syncAll } from '../harness/shop';
import type { Step } from './case';
import { discountOf } from './discount';
import { playPurchasingStep } from './purchasing-steps';
import type { Stage } from './set-up';

/** Does what a user would, and returns the id of what that made. Throws the app's `Refusal`. */
export async function playStep(stage: Stage, step: Step): Promise<string | void> {
  const { tablets, formats, labels } = stage;
  const operator = tablets[step.on];
  const { parse } = formats;
  const id = operator.till.newId();

  switch (step.do) {
    case 'sell': {
      const lines = step.lines.map(({ product, qty, discount }) => ({
        productId: labels('product').idOf(product),
        qty: parse('quantity', qty),
        discount: discountOf(formats, discount),
      }));
      const exemption = step.exempt ? 'Exemption certificate' : null;
      return ringUp(operator, lines, { discount: discountOf(formats, step.discount), exemption });
    }
    case 'refund': {
      const lines = step.lines.map(({ line, qty }) => ({ line, qty: parse('quantity', qty) }));
      return refundSale(operator, {
        id,
        saleId: labels('sell').idOf(step.sale),
        lines,
        method: 'cash',
        reason: '',
      });
    }
    case 'void':
      return voidSale(operator, labels('sell').idOf(step.sale));
    case 'changeRate': {
      const rateId = labels('rate').idOf(step.rate);
      const name = (await listRates(operator)).find((rate) => rate.id === rateId)?.parts[0]?.name ?? '';
      const parts = [{ name, pct: parse('percent', step.ratePct) }];
      return changePercent(operator, { rateId, parts, from: step.from ?? undefined });
    }
    case 'edit':
      return saveProduct(operator, {
        id: labels('product').idOf(step.product),
        ...(step.price !== undefined && { salePrice: parse('money', step.price) }),
        ...(step.rate !== undefined && { taxRateId: labels('rate').optionalIdOf(step.rate) }),
        ...(step.reorderLevel !== undefined && { reorderLevel: parse('quantity', step.reorderLevel) }),
      });
    case 'count':
      return countStock(operator, {
        productId: labels('product').idOf(step.product),
        counted: parse('quantity', step.qty),
      });
    case 'file':
      return fileReturn(operator, { through: step.through });
    case 'sync':
      return syncAll(tablets.A, tablets.B);
    default:
      return playPurchasingStep(stage, step);
  }
}
