import { isDefinition, type Change } from './changes';

export const saleSubject = (saleId: string) => `sale:${saleId}`;
export const purchaseSubject = (purchaseId: string) => `purchase:${purchaseId}`;

/**
 * Changes with one subject are read together: a definition's versions, a sale with its refunds and
 * voids, an order with all that followed it. Everything shown is derived from such a group.
 */
export function subjectOf(change: Change): string {
  switch (change.kind) {
    case 'refund':
    case 'saleVoid':
      return saleSubject(change.data.saleId);
    case 'order':
      return purchaseSubject(change.data.id);
    case 'orderLine':
    case 'orderSent':
    case 'orderCancelled':
      return purchaseSubject(change.data.orderId);
    case 'delivery':
    case 'vendorReturn':
    case 'vendorEntry':
    case 'reversal':
    case 'ledgerDigest':
      return purchaseSubject(change.data.purchaseId);
    default:
      return `${change.kind}:${isDefinition(change) ? change.data.id : change.id}`;
  }
}

/** The fact that this one undoes, which the server must have first. */
export function targetOf(change: Change): string | null {
  switch (change.kind) {
    case 'refund':
    case 'saleVoid':
      return change.data.saleId;
    case 'vendorReturn':
      return change.data.deliveryId;
    case 'reversal':
      return change.data.targetId;
    default:
      return null;
  }
}
