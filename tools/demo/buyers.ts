import { exemptionText } from '@point-sale/core/buyers/exemption';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { rememberBuyer } from '@point-sale/till/buyers/buyers';
import { issueTaxInvoice } from '@point-sale/till/buyers/tax-invoices';
import { listProducts } from '@point-sale/till/catalog/product-queries';
import type { Operator } from '@point-sale/till/operations/operator';
import { refundSale } from '@point-sale/till/sales/undo';
import { ringUp } from '../harness/selling';

const cafe = { name: 'Quayside Café Ltd', address: '4 The Quay\nHarbour Town', taxNumber: 'GB 000 0000 01' };
const charity = { name: 'Harbour Lifeboat Fund', certificate: 'CH-0001' };

/** A café's tax invoice with a credit note, and a charity's exempt sale. */
export async function seedBuyers(manager: Operator): Promise<void> {
  const lines = (await listProducts(manager))
    .filter(({ rate, stockState }) => rate?.kind === 'standard' && stockState === 'ok')
    .slice(0, 3)
    .map(({ id }) => ({ productId: id, qty: 2 * ONE_UNIT }));
  const saleId = await ringUp(manager, lines, { method: 'card' });
  await issueTaxInvoice(manager, saleId, cafe);
  const returned = [{ line: 0, qty: ONE_UNIT }];
  await refundSale(manager, { id: manager.till.newId(), saleId, lines: returned, reason: 'One too many' });

  await rememberBuyer(manager, charity);
  await ringUp(manager, lines.slice(-1), { method: 'card', exemption: exemptionText(charity) });
}
